import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { pino, type Logger } from 'pino';
import type { ServerConfig } from './config';
import type { Database } from './database/tables';
import { createPushSenders } from './push/createPushSenders';
import type { PushSenders } from './push/PushSender';

const CONNECTION_TIMEOUT_MS = 5000;
const MAX_CONNECTION_COUNT = 25;

/** The dependencies of routes and jobs. */
export interface ServerContext {
  config: ServerConfig;
  logger: Logger;
  pool: Pool;
  database: Database;
  pushSenders: PushSenders;
}

export function createServerContext(config: ServerConfig): ServerContext {
  const logger = pino({ level: config.LOG_LEVEL });
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
  });
  // Without these listeners, a PostgreSQL restart would terminate the process.
  const logConnectionError = (error: Error): void =>
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return { config, logger, pool, database, pushSenders: createPushSenders(config) };
}

export async function closeServerContext({ pool }: ServerContext): Promise<void> {
  await pool.end();
}
