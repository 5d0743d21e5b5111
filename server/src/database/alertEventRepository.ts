import { rollup } from 'd3-array';
import { sql } from 'kysely';
import type { AlertEvent } from '../../../src/types/alertEvent';
import type { Database } from './tables';

export interface DeviceEvent {
  deviceId: string;
  event: AlertEvent;
}

/** Inserts or replaces `deviceEvents`, whose ids must be distinct per device. */
export async function saveEvents(
  database: Database,
  deviceEvents: DeviceEvent[],
  { isAcknowledged }: { isAcknowledged: boolean },
): Promise<void> {
  if (deviceEvents.length === 0) return;
  await sql`
    insert into alert_events (device_id, id, event, is_acknowledged)
    select *, ${isAcknowledged}::boolean from unnest(
      ${deviceEvents.map(({ deviceId }) => deviceId)}::text[],
      ${deviceEvents.map(({ event }) => event.id)}::text[],
      ${deviceEvents.map(({ event }) => JSON.stringify(event))}::json[]
    )
    on conflict (device_id, id)
    do update set event = excluded.event, is_acknowledged = excluded.is_acknowledged
  `.execute(database);
}

/** Returns the events of each of `deviceIds` that has any since `since`. */
export async function readLogs(
  database: Database,
  deviceIds: string[],
  since: Date,
): Promise<Map<string, AlertEvent[]>> {
  const { rows } = await sql<DeviceEvent>`
    select device_id as "deviceId", event from alert_events
    where device_id = any(${deviceIds}) and recorded_at >= ${since}
  `.execute(database);
  return rollup(
    rows,
    (deviceRows) => deviceRows.map(({ event }) => event),
    ({ deviceId }) => deviceId,
  );
}

/** Newest first. An event is pending while its push is still queued. */
export function listUnacknowledgedEvents(
  database: Database,
  deviceId: string,
  limit: number,
): Promise<{ event: AlertEvent; isPending: boolean }[]> {
  const isPending = sql<boolean>`exists (
    select from push_deliveries where device_id = ${deviceId} and event_id = alert_events.id
  )`;
  return database
    .selectFrom('alert_events')
    .select(['event', isPending.as('isPending')])
    .where('device_id', '=', deviceId)
    .where('is_acknowledged', '=', false)
    .orderBy('recorded_at', 'desc')
    .limit(limit)
    .execute();
}

/** Leaves an acknowledged event unchanged, because its push evidently arrived. */
export async function markEventFailed(
  database: Database,
  { deviceId, event }: DeviceEvent,
): Promise<void> {
  await database
    .updateTable('alert_events')
    .set({ event: JSON.stringify({ ...event, delivery: 'failed' }) })
    .where('device_id', '=', deviceId)
    .where('id', '=', event.id)
    .where('is_acknowledged', '=', false)
    .execute();
}

/** Also deletes their deliveries. */
export async function deleteEvents(
  database: Database,
  deviceId: string,
  events: AlertEvent[],
): Promise<void> {
  await sql`
    delete from alert_events
    where device_id = ${deviceId} and id = any(${events.map(({ id }) => id)})
  `.execute(database);
}

export async function truncateLog(
  database: Database,
  deviceId: string,
  maxEventCount: number,
): Promise<void> {
  await sql`
    delete from alert_events where device_id = ${deviceId} and id in (
      select id from alert_events where device_id = ${deviceId}
      order by recorded_at desc offset ${maxEventCount}
    )
  `.execute(database);
}

export async function deleteEventsBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('alert_events').where('recorded_at', '<', time).execute();
}
