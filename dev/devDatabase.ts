import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://olai:olai@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Locates the cluster. Development and tests never write to the database that it names. */
const ADMIN_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

const SETUP_INSTRUCTIONS = `Start PostgreSQL and create the development login:
  sudo -u postgres psql -c "create role olai login createdb password 'olai'"
or set DATABASE_URL to a login that may create databases.`;

async function runAsAdmin(task: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: ADMIN_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: Error) => {
    const address = `${client.host}:${client.port}`;
    throw new Error(
      `PostgreSQL at ${address} is unavailable (${cause.message}).\n${SETUP_INSTRUCTIONS}`,
    );
  });
  await task(client).finally(() => client.end());
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runAsAdmin(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(databaseName)}`);
  });
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  return url.href;
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runAsAdmin((client) =>
    client.query(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`),
  );
}
