import type { Migration } from 'kysely';

export const createCatalogTables: Migration = {
  async up({ schema }) {
    await schema
      .createTable('catalog_pages')
      .addColumn('end_time', 'timestamptz', (column) => column.primaryKey())
      .addColumn('start_time', 'timestamptz', (column) => column.notNull())
      .addColumn('is_final', 'boolean', (column) => column.notNull())
      .addColumn('quakes', 'json', (column) => column.notNull())
      .execute();
    await schema
      .createTable('catalog_files')
      .addColumn('id', 'integer', (column) => column.primaryKey())
      .addColumn('etag', 'text', (column) => column.notNull())
      .addColumn('uncompressed_length', 'integer', (column) => column.notNull())
      .addColumn('gzip_content', 'bytea', (column) => column.notNull())
      .addColumn('published_at', 'timestamptz', (column) => column.notNull())
      .execute();
  },
};
