import cors from '@fastify/cors';
import { createApp } from '../server/src/app';
import { parseConfig, type Environment } from '../server/src/config';
import { createServerContext } from '../server/src/createServerContext';
import { migrateDatabase } from '../server/src/database/migrateDatabase';
import { startServer, type RunningServer } from '../server/src/startServer';
import { ensureDatabase } from './devDatabase';
import { clearObservatoryData } from './providers/hvo/clearObservatoryData';

/** Starts the production server on a development database, with CORS for the browser entry. */
export async function startDevServer(
  databaseName: string,
  environment: Environment,
): Promise<RunningServer> {
  const DATABASE_URL = await ensureDatabase(databaseName);
  const context = createServerContext(
    parseConfig({ LOG_LEVEL: 'warn', ...environment, DATABASE_URL }),
  );
  await migrateDatabase(context);
  await clearObservatoryData(context.database);
  const app = createApp(context);
  app.register(cors, { methods: '*', exposedHeaders: '*' });
  return startServer(context, app);
}
