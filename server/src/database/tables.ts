import type { Kysely } from 'kysely';

/** Each repository declares the row types of its own tables. */
type Tables = object;

export type Database = Kysely<Tables>;
