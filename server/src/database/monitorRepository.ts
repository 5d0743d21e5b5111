import type { AlertSource } from '../../../src/types/alertEvent';
import type { MonitorSnapshot } from './alertTables';
import type { Database } from './tables';

/** `alert_monitors` has one row. */
const MONITOR_ID = 1;

export interface MonitorStatus {
  /** The sources that were not stale in the last completed cycle. */
  currentSources: AlertSource[];
  checkedAt: Date;
}

export async function findMonitorSnapshot(
  database: Database,
): Promise<MonitorSnapshot | undefined> {
  const row = await database.selectFrom('alert_monitors').select('snapshot').executeTakeFirst();
  return row?.snapshot;
}

export function findMonitorStatus(database: Database): Promise<MonitorStatus | undefined> {
  return database
    .selectFrom('alert_monitors')
    .select(['current_sources as currentSources', 'checked_at as checkedAt'])
    .executeTakeFirst();
}

export async function saveMonitorCycle(
  database: Database,
  snapshot: MonitorSnapshot,
  currentSources: AlertSource[],
): Promise<void> {
  const row = {
    id: MONITOR_ID,
    snapshot: JSON.stringify(snapshot),
    current_sources: currentSources,
    checked_at: new Date(),
  };
  await database
    .insertInto('alert_monitors')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}
