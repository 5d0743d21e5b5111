import type { Database } from '../../../server/src/database/tables';

/** Deletes the copies that an earlier run's mock supplied, which a new mock would contradict. */
export async function clearObservatoryData(database: Database): Promise<void> {
  await database.deleteFrom('notices').execute();
  await database.deleteFrom('provider_states').execute();
}
