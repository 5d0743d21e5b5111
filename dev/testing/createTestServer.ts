import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { createApp } from '../../server/src/app';
import { parseConfig, type Environment } from '../../server/src/config';
import {
  closeServerContext,
  createServerContext,
  type ServerContext,
} from '../../server/src/createServerContext';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { dropDatabase, ensureDatabase } from '../devDatabase';
import { startMockProviders, type MockProviders } from '../providers/startMockProviders';

export interface TestServer {
  context: ServerContext;
  /** Not listening; use `app.inject`. No job runs unless the caller runs it. */
  app: FastifyInstance;
  providers: MockProviders;
  destroyServer(): Promise<void>;
}

/** Builds the server on a new, migrated database and its own mock providers. */
export async function createTestServer(environment: Environment = {}): Promise<TestServer> {
  const databaseName = `olai_test_${randomUUID().replaceAll('-', '')}`;
  const DATABASE_URL = await ensureDatabase(databaseName);
  const providers = await startMockProviders();
  const context = createServerContext(
    parseConfig({
      ...providers.serverEnvironment,
      DATABASE_URL,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
      ...environment,
    }),
  );
  await migrateDatabase(context);
  const app = createApp(context);
  return {
    context,
    app,
    providers,
    async destroyServer() {
      await app.close();
      if (!context.pool.ending) await closeServerContext(context);
      await providers.stopProviders();
      await dropDatabase(databaseName);
    },
  };
}
