import { DAY_MS } from '../../../src/services/time/durations';
import { runMonitoringCycle } from '../alerts/runMonitoringCycle';
import type { ServerContext } from '../createServerContext';
import { deleteEventsBefore } from '../database/alertEventRepository';
import { deleteInactiveDevices } from '../database/deviceRepository';
import { deleteTombstonesBefore } from '../database/tombstoneRepository';
import { deliverPushes } from '../push/deliverPushes';
import type { JobDefinition } from './JobDefinition';
import { fetchNoticesJob, TILT_JOBS } from './observatoryJobs';

// The app's Privacy page states these periods.
const EVENT_RETENTION_MS = 30 * DAY_MS;
const DEVICE_RETENTION_MS = 365 * DAY_MS;
const TOKENLESS_DEVICE_RETENTION_MS = 30 * DAY_MS;
const TOMBSTONE_RETENTION_MS = DAY_MS;

export async function pruneAlertData({ database }: ServerContext): Promise<void> {
  const now = Date.now();
  await deleteEventsBefore(database, new Date(now - EVENT_RETENTION_MS));
  await deleteTombstonesBefore(database, new Date(now - TOMBSTONE_RETENTION_MS));
  await deleteInactiveDevices(database, {
    seenBefore: new Date(now - DEVICE_RETENTION_MS),
    seenWithoutTokenBefore: new Date(now - TOKENLESS_DEVICE_RETENTION_MS),
  });
}

const monitorAlertsJob: JobDefinition = {
  name: 'monitorAlerts',
  schedule: '* * * * *',
  runsAfter: [fetchNoticesJob.name, TILT_JOBS.twoDay.name, TILT_JOBS.week.name],
  async runJob(context) {
    await runMonitoringCycle(context);
  },
};

export const ALERT_JOBS: JobDefinition[] = [
  monitorAlertsJob,
  {
    name: 'deliverPushes',
    // The schedule sends the retries.
    schedule: '* * * * *',
    runsAfter: [monitorAlertsJob.name],
    runJob: (context, _payload, helpers) => deliverPushes(context, helpers.abortSignal),
  },
  { name: 'pruneAlertData', schedule: '41 12 * * *', runJob: pruneAlertData },
];
