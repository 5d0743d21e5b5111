import { MAX_SYNC_EVENT_COUNT } from '../../../src/services/alerts/deviceApi';
import { MAX_LOG_ENTRY_COUNT } from '../../../src/services/alerts/log/alertLogRecord';
import { isRepeatedEvent } from '../../../src/services/alerts/log/compareAlertEvents';
import type { AlertEvent } from '../../../src/types/alertEvent';
import {
  deleteEvents,
  listUnacknowledgedEvents,
  saveEvents,
  truncateLog,
} from '../database/alertEventRepository';
import { cancelDeliveries } from '../database/deliveryRepository';
import type { Database } from '../database/tables';

/** Stores the app's events, and withdraws the queued pushes that would repeat one of them. */
async function acknowledgeEvents(
  transaction: Database,
  deviceId: string,
  appEvents: AlertEvent[],
): Promise<void> {
  const deviceEventById = new Map(appEvents.map((event) => [event.id, { deviceId, event }]));
  await saveEvents(transaction, [...deviceEventById.values()], { isAcknowledged: true });
  await cancelDeliveries(transaction, deviceId, appEvents);

  const rows = await listUnacknowledgedEvents(transaction, deviceId, MAX_SYNC_EVENT_COUNT);
  const repeatedEvents = rows
    .filter(({ event, isPending }) => isPending && isRepeatedEvent(event, appEvents))
    .map(({ event }) => event);
  await deleteEvents(transaction, deviceId, repeatedEvents);
  await truncateLog(transaction, deviceId, MAX_LOG_ENTRY_COUNT);
}

/**
 * Merges `appEvents` into the device's log, and returns the events that the app lacks. An event
 * whose push is still queued is withheld, so that the app can notify if that push is failing.
 */
export async function exchangeEvents(
  transaction: Database,
  deviceId: string,
  appEvents: AlertEvent[],
): Promise<AlertEvent[]> {
  if (appEvents.length > 0) await acknowledgeEvents(transaction, deviceId, appEvents);
  const rows = await listUnacknowledgedEvents(transaction, deviceId, MAX_SYNC_EVENT_COUNT);
  return rows.filter(({ isPending }) => !isPending).map(({ event }) => event);
}
