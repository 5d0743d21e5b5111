import { sql, type Migration } from 'kysely';

export const createDeviceTombstoneTable: Migration = {
  async up(database) {
    await sql`
      create table device_tombstones (
        id text collate "C" primary key,
        revision integer not null,
        deleted_at timestamptz not null
      );
    `.execute(database);
  },
};
