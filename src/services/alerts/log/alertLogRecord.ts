import { z } from 'zod';
import type { AlertEvent } from '../../../types/alertEvent';
import type { RecordStore } from '../../../types/storage';
import { defineListRecord } from '../../storage/defineListRecord';
import { ALERT_LOOKBACK_MS } from '../triggers/alertSources';
import { alertEventSchema } from './alertEventSchema';

/** Entries beyond this count are kept only while the evaluator needs them. */
const HISTORY_ENTRY_COUNT = 200;
/** About 1.4 MB; Android cannot read a stored value over 2 MB. */
export const MAX_LOG_ENTRY_COUNT = 3000;

export interface AlertLogEntry {
  event: AlertEvent;
  /** Whether the server knows that the app has this event. */
  isSynced: boolean;
}

/** In descending order of `firedAt`. */
export const alertLogRecord = defineListRecord<AlertLogEntry>(
  'alertLog',
  1,
  z.object({ event: alertEventSchema, isSynced: z.boolean() }),
);

export function getLoggedEvents(recordStore: RecordStore): AlertEvent[] {
  return recordStore.getRecord(alertLogRecord).map(({ event }) => event);
}

export function getEventsBySyncState(
  recordStore: RecordStore,
  { isSynced }: Pick<AlertLogEntry, 'isSynced'>,
): AlertEvent[] {
  return recordStore
    .getRecord(alertLogRecord)
    .filter((entry) => entry.isSynced === isSynced)
    .map(({ event }) => event);
}

/** Adds the events whose ids are not in the log yet, and prunes it. */
export async function logEvents(recordStore: RecordStore, events: AlertEvent[]): Promise<void> {
  await recordStore.updateRecord(alertLogRecord, (entries) => {
    const loggedIds = new Set(entries.map(({ event }) => event.id));
    const newEvents = events.filter(({ id }) => !loggedIds.has(id));
    if (newEvents.length === 0) return entries;
    const minFiredAt = Date.now() - ALERT_LOOKBACK_MS;
    return [...newEvents.map((event) => ({ event, isSynced: false })), ...entries]
      .sort((first, second) => second.event.firedAt - first.event.firedAt)
      .filter(({ event }, index) => index < HISTORY_ENTRY_COUNT || event.firedAt >= minFiredAt)
      .slice(0, MAX_LOG_ENTRY_COUNT);
  });
}

/** Applies `changes` to the entries of `events`. */
export async function updateLogEntries(
  recordStore: RecordStore,
  events: AlertEvent[],
  changes: Partial<AlertLogEntry>,
): Promise<void> {
  if (events.length === 0) return;
  const eventIds = new Set(events.map(({ id }) => id));
  await recordStore.updateRecord(alertLogRecord, (entries) =>
    entries.map((entry) => (eventIds.has(entry.event.id) ? { ...entry, ...changes } : entry)),
  );
}
