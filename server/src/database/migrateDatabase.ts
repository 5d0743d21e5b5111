import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, type Migration } from 'kysely';
import type { ServerContext } from '../createServerContext';
import { createAlertTables } from './migrations/createAlertTables';
import { createCatalogTables } from './migrations/createCatalogTables';
import { createDeviceTombstoneTable } from './migrations/createDeviceTombstoneTable';
import { createObservatoryTables } from './migrations/createObservatoryTables';

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-catalog': createCatalogTables,
  '002-observatory': createObservatoryTables,
  '003-alerts': createAlertTables,
  '004-device-tombstones': createDeviceTombstoneTable,
};

/** Both migrators take a database lock, so several instances can start at once. */
export async function migrateDatabase({ database, pool }: ServerContext): Promise<void> {
  await migrateJobQueue({ pgPool: pool });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
