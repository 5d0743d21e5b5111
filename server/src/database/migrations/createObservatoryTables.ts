import { sql, type Migration } from 'kysely';

export const createObservatoryTables: Migration = {
  async up({ schema }) {
    await schema
      .createTable('provider_states')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('revision', 'integer', (column) => column.notNull().defaultTo(1))
      .addColumn('data', 'jsonb')
      .addColumn('fetched_at', 'timestamptz')
      .addColumn('last_error', 'text')
      .addColumn('failed_at', 'timestamptz')
      .execute();
    await schema
      .createTable('notices')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('volcano', 'text', (column) => column.notNull())
      .addColumn('phase', 'text', (column) => column.notNull())
      .addColumn('published_at', 'timestamptz', (column) => column.notNull())
      .addColumn('summary', 'jsonb', (column) => column.notNull())
      .addColumn('body', 'jsonb', (column) => column.notNull())
      .execute();
    await schema
      .createTable('images')
      .addColumn('filename', 'text', (column) => column.primaryKey())
      .addColumn('content_type', 'text', (column) => column.notNull())
      .addColumn('hash', 'text', (column) => column.notNull())
      .addColumn('bytes', 'bytea', (column) => column.notNull())
      .execute();
    await schema
      .createTable('feedback')
      .addColumn('id', 'uuid', (column) => column.primaryKey())
      .addColumn('category', 'text', (column) => column.notNull())
      .addColumn('message', 'text', (column) => column.notNull())
      .addColumn('received_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
      .execute();
  },
};
