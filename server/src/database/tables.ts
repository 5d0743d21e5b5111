import type { Kysely } from 'kysely';
import type { AlertTables } from './alertTables';
import type { CatalogTables } from './catalogRepository';
import type { FeedbackTables } from './feedbackRepository';
import type { ImageTables } from './imageRepository';
import type { NoticeTables } from './noticeRepository';
import type { ProviderStateTables } from './providerStateRepository';

/** Each repository declares the row types of its own tables. */
type Tables = AlertTables &
  FeedbackTables &
  ImageTables &
  NoticeTables &
  ProviderStateTables &
  CatalogTables;

export type Database = Kysely<Tables>;
