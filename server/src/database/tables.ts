import type { Kysely } from 'kysely';
import type { CatalogTables } from './catalogRepository';

/** Each repository declares the row types of its own tables. */
type Tables = CatalogTables;

export type Database = Kysely<Tables>;
