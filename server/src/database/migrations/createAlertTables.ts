import { sql, type Migration } from 'kysely';

export const createAlertTables: Migration = {
  async up(database) {
    await sql`
      create table devices (
        id text collate "C" primary key,
        revision integer not null,
        platform text not null,
        token text,
        token_registered_at timestamptz not null,
        token_disabled_at timestamptz,
        push_failed_at timestamptz,
        profile json not null,
        topics text[] not null,
        needs_evaluation boolean not null,
        seen_at timestamptz not null
      );
      create index on devices (token);
      create index on devices (id) where needs_evaluation;

      create table alert_events (
        device_id text collate "C" not null references devices on delete cascade,
        id text collate "C" not null,
        event json not null,
        is_acknowledged boolean not null,
        recorded_at timestamptz not null default now(),
        primary key (device_id, id)
      );

      create table push_deliveries (
        id bigint generated always as identity primary key,
        device_id text collate "C" not null,
        event_id text collate "C" not null,
        notification json not null,
        attempt_count integer not null default 0,
        next_attempt_at timestamptz not null default now(),
        unique (device_id, event_id),
        foreign key (device_id, event_id) references alert_events on delete cascade
      );
      create index on push_deliveries (next_attempt_at);

      create table alert_monitors (
        id integer primary key,
        snapshot json not null,
        current_sources text[] not null,
        checked_at timestamptz not null
      );
    `.execute(database);
  },
};
