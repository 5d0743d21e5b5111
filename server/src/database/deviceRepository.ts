import { sql, type Insertable, type Selectable, type SqlBool } from 'kysely';
import type { AlertTables } from './alertTables';
import type { Database } from './tables';

export type DeviceRow = Selectable<AlertTables['devices']>;

export type NewDeviceRow = Insertable<AlertTables['devices']>;

/** Selects the subscribers of any of `topics`, or the devices that need a full evaluation. */
export type DeviceFilter = { topics: string[] } | 'needsEvaluation';

/** Serializes the requests of one device, even while it has no row to lock. */
export async function lockDeviceId(transaction: Database, id: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(transaction);
}

/** Inside a transaction, this also locks the device. */
export function findDevice(database: Database, id: string): Promise<DeviceRow | undefined> {
  return database
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export async function saveDevice(database: Database, row: NewDeviceRow): Promise<void> {
  await database
    .insertInto('devices')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** Also deletes the device's events and deliveries. */
export async function deleteDevice(database: Database, id: string): Promise<void> {
  await database.deleteFrom('devices').where('id', '=', id).execute();
}

/** A reinstalled app can get the token of its previous installation, whose rules must stop. */
export async function removeTokenFromOthers(
  database: Database,
  token: string,
  ownerId: string,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({ token: null })
    .where('token', '=', token)
    .where('id', '!=', ownerId)
    .execute();
}

/** Locks and returns the next `limit` devices after `afterId` that have a usable token. */
export function lockDevices(
  transaction: Database,
  filter: DeviceFilter,
  { afterId, limit }: { afterId: string; limit: number },
): Promise<Pick<DeviceRow, 'id' | 'profile'>[]> {
  const condition =
    filter === 'needsEvaluation'
      ? sql<SqlBool>`needs_evaluation`
      : sql<SqlBool>`topics && ${filter.topics}`;
  return transaction
    .selectFrom('devices')
    .select(['id', 'profile'])
    .where(condition)
    .where('id', '>', afterId)
    .where('token', 'is not', null)
    .where('token_disabled_at', 'is', null)
    .orderBy('id')
    .limit(limit)
    .forUpdate()
    .execute();
}

export async function markDevicesEvaluated(transaction: Database, ids: string[]): Promise<void> {
  await sql`update devices set needs_evaluation = false where id = any(${ids})`.execute(
    transaction,
  );
}

/** `failedAt` is null after a success. Locks in id order, as `lockDevices` does, to avoid deadlock. */
export async function setPushFailureTime(
  database: Database,
  ids: string[],
  failedAt: Date | null,
): Promise<void> {
  await sql`
    update devices set push_failed_at = ${failedAt}
    where id = any(array(
      select id from devices
      where id = any(${ids}) and push_failed_at is distinct from ${failedAt}
      order by id for update
    ))
  `.execute(database);
}

/** Keeps a token that was registered after the push service invalidated it. */
export async function deleteToken(
  database: Database,
  token: string,
  invalidatedAt: Date,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({ token: null })
    .where('token', '=', token)
    .where('token_registered_at', '<=', invalidatedAt)
    .execute();
}

export async function disableToken(database: Database, token: string): Promise<void> {
  await database
    .updateTable('devices')
    .set({ token_disabled_at: new Date() })
    .where('token', '=', token)
    .execute();
}

export async function deleteInactiveDevices(
  database: Database,
  { seenBefore, seenWithoutTokenBefore }: { seenBefore: Date; seenWithoutTokenBefore: Date },
): Promise<void> {
  await sql`
    delete from devices
    where seen_at < ${seenBefore} or (token is null and seen_at < ${seenWithoutTokenBefore})
  `.execute(database);
}
