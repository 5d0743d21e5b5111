import { sql, type ColumnType } from 'kysely';
import type { FdsnPage } from '../../../src/services/quakes/fetchFdsnPages';
import type { Quake } from '../../../src/types/quake';
import type { Database } from './tables';

/** `catalog_files` has one row. */
const FILE_ID = 1;

export interface CatalogTables {
  catalog_pages: {
    start_time: Date;
    end_time: Date;
    /** Whether the page was old enough, when it was fetched, for USGS to have reviewed it. */
    is_final: boolean;
    quakes: ColumnType<Quake[], string, never>;
  };
  catalog_files: {
    id: number;
    etag: string;
    uncompressed_length: number;
    gzip_content: Buffer;
    published_at: Date;
  };
}

export interface CatalogFile {
  etag: string;
  uncompressedLength: number;
  gzipContent: Buffer;
}

export async function insertCatalogPage(
  database: Database,
  page: FdsnPage & { isFinal: boolean },
): Promise<void> {
  await database
    .insertInto('catalog_pages')
    .values({
      start_time: new Date(page.startTime),
      end_time: new Date(page.endTime),
      is_final: page.isFinal,
      quakes: JSON.stringify(page.quakes),
    })
    .execute();
}

export async function deleteProvisionalPages(database: Database): Promise<void> {
  await database.deleteFrom('catalog_pages').where('is_final', '=', false).execute();
}

/** Returns the end times of the stored pages, oldest first. */
export async function listPageEndTimes(database: Database): Promise<Date[]> {
  const rows = await database
    .selectFrom('catalog_pages')
    .select('end_time')
    .orderBy('end_time')
    .execute();
  return rows.map((row) => row.end_time);
}

export async function readPageQuakes(database: Database, endTime: Date): Promise<Quake[]> {
  const { quakes } = await database
    .selectFrom('catalog_pages')
    .select('quakes')
    .where('end_time', '=', endTime)
    .executeTakeFirstOrThrow();
  return quakes;
}

export async function publishCatalogFile(database: Database, file: CatalogFile): Promise<void> {
  const row = {
    id: FILE_ID,
    etag: file.etag,
    uncompressed_length: file.uncompressedLength,
    gzip_content: file.gzipContent,
    published_at: sql<Date>`now()`,
  };
  await database
    .insertInto('catalog_files')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** Describes the published file without reading its content. */
export function findCatalogVersion(
  database: Database,
): Promise<{ etag: string; publishedAt: Date } | undefined> {
  return database
    .selectFrom('catalog_files')
    .select(['etag', 'published_at as publishedAt'])
    .executeTakeFirst();
}

export function readCatalogFile(database: Database): Promise<CatalogFile> {
  return database
    .selectFrom('catalog_files')
    .select(['etag', 'uncompressed_length as uncompressedLength', 'gzip_content as gzipContent'])
    .executeTakeFirstOrThrow();
}
