import { sql, type Generated, type Selectable, type Updateable } from 'kysely';
import type { Database } from './tables';

interface ProviderStateTable {
  name: string;
  revision: Generated<number>;
  data: unknown;
  fetched_at: Date | null;
  last_error: string | null;
  failed_at: Date | null;
}

export interface ProviderStateTables {
  provider_states: ProviderStateTable;
}

/** The last valid data of one provider resource. */
export interface ProviderCopy<Data> {
  data: Data;
  fetchedAt: number;
}

async function upsertState(
  database: Database,
  name: string,
  changes: Updateable<ProviderStateTable>,
): Promise<void> {
  await database
    .insertInto('provider_states')
    .values({ ...changes, name })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ ...changes, revision: sql`provider_states.revision + 1` }),
    )
    .execute();
}

export function saveProviderCopy(database: Database, name: string, data: unknown): Promise<void> {
  return upsertState(database, name, { data: JSON.stringify(data), fetched_at: new Date() });
}

export function saveProviderError(database: Database, name: string, error: string): Promise<void> {
  return upsertState(database, name, { last_error: error, failed_at: new Date() });
}

export async function readProviderCopy<Data>(
  database: Database,
  name: string,
): Promise<ProviderCopy<Data> | null> {
  const row = await database
    .selectFrom('provider_states')
    .select(['data', 'fetched_at'])
    .where('name', '=', name)
    .executeTakeFirst();
  // Each name has one writer, which validated the data before storing it.
  return row?.fetched_at ? { data: row.data as Data, fetchedAt: row.fetched_at.getTime() } : null;
}

export type ProviderState = Omit<Selectable<ProviderStateTable>, 'data' | 'revision'>;

export function listProviderStates(database: Database): Promise<ProviderState[]> {
  return database
    .selectFrom('provider_states')
    .select(['name', 'fetched_at', 'last_error', 'failed_at'])
    .orderBy('name')
    .execute();
}

/** Returns a number that increases whenever any instance stores provider data. */
export async function readDataRevision(database: Database): Promise<number> {
  const { revision } = await database
    .selectFrom('provider_states')
    .select(({ fn }) => fn.sum('revision').as('revision'))
    .executeTakeFirstOrThrow();
  return Number(revision);
}
