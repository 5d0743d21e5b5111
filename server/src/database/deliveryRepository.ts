import { sql } from 'kysely';
import type { AlertEvent } from '../../../src/types/alertEvent';
import type { EventNotification, PushPlatform } from '../../../src/types/push';
import type { Database } from './tables';

export interface NewDelivery {
  deviceId: string;
  notification: EventNotification;
}

export interface Delivery extends NewDelivery {
  id: string;
  /** Includes the attempt for which the delivery is claimed. */
  attemptCount: number;
  platform: PushPlatform;
  /** The device's current token, or null if it has no usable one. */
  token: string | null;
}

export async function enqueueDeliveries(
  transaction: Database,
  deliveries: NewDelivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  await sql`
    insert into push_deliveries (device_id, event_id, notification)
    select * from unnest(
      ${deliveries.map(({ deviceId }) => deviceId)}::text[],
      ${deliveries.map(({ notification }) => notification.event.id)}::text[],
      ${deliveries.map(({ notification }) => JSON.stringify(notification))}::json[]
    )
  `.execute(transaction);
}

/**
 * Claims due deliveries by postponing them for `leaseMs`. If this process dies, they become due
 * again then, whereas a graphile-worker job would stay locked for four hours.
 */
export async function claimDeliveries(
  database: Database,
  { limit, leaseMs }: { limit: number; leaseMs: number },
): Promise<Delivery[]> {
  const { rows } = await sql<Delivery>`
    update push_deliveries
    set attempt_count = attempt_count + 1,
      next_attempt_at = now() + ${leaseMs} * interval '1 millisecond'
    from devices
    where devices.id = device_id and push_deliveries.id = any(array(
      select id from push_deliveries where next_attempt_at <= now()
      order by next_attempt_at limit ${limit} for update skip locked
    ))
    returning push_deliveries.id, device_id as "deviceId", notification, platform,
      attempt_count as "attemptCount", case when token_disabled_at is null then token end as token
  `.execute(database);
  return rows;
}

export async function postponeDeliveries(
  database: Database,
  ids: string[],
  delayMs: number,
): Promise<void> {
  await sql`
    update push_deliveries set next_attempt_at = now() + ${delayMs} * interval '1 millisecond'
    where id = any(${ids})
  `.execute(database);
}

export async function deleteDeliveries(database: Database, ids: string[]): Promise<void> {
  await sql`delete from push_deliveries where id = any(${ids})`.execute(database);
}

export async function cancelDeliveries(
  database: Database,
  deviceId: string,
  events: AlertEvent[],
): Promise<void> {
  await sql`
    delete from push_deliveries
    where device_id = ${deviceId} and event_id = any(${events.map(({ id }) => id)})
  `.execute(database);
}
