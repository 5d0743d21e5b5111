import type { Database } from './tables';

export async function findDeletedRevision(
  database: Database,
  deviceId: string,
): Promise<number | undefined> {
  const tombstone = await database
    .selectFrom('device_tombstones')
    .select('revision')
    .where('id', '=', deviceId)
    .executeTakeFirst();
  return tombstone?.revision;
}

export async function saveTombstone(
  database: Database,
  deviceId: string,
  revision: number,
): Promise<void> {
  const row = { id: deviceId, revision, deleted_at: new Date() };
  await database
    .insertInto('device_tombstones')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteTombstonesBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('device_tombstones').where('deleted_at', '<', time).execute();
}
