import { randomUUID } from 'node:crypto';
import { runMonitoringCycle } from '../../server/src/alerts/runMonitoringCycle';
import { findMonitorSnapshot, saveMonitorCycle } from '../../server/src/database/monitorRepository';
import { deliverPushes } from '../../server/src/push/deliverPushes';
import {
  DEVICES_PATH,
  type DeviceRequest,
  type DeviceResponse,
} from '../../src/services/alerts/deviceApi';
import { MINUTE_MS } from '../../src/services/time/durations';
import type { Quake } from '../../src/types/quake';
import { createQuake } from '../factories/createQuake';
import type { TestServer } from './createTestServer';

/** Leaves `server` without devices or quakes, and monitoring since a minute ago. */
export async function resetMonitoring({ context, providers }: TestServer): Promise<void> {
  providers.faults.clear();
  providers.usgs.hasBackgroundQuakes = false;
  providers.usgs.clearAddedQuakes();
  await context.database.deleteFrom('devices').execute();
  await context.database.deleteFrom('alert_monitors').execute();
  await runMonitoringCycle(context);
  const snapshot = await findMonitorSnapshot(context.database);
  if (!snapshot) throw new Error('runMonitoringCycle saved no snapshot');
  const startedAt = Date.now() - MINUTE_MS;
  await saveMonitorCycle(context.database, { ...snapshot, startedAt }, ['quakes']);
}

export async function postDevice(
  { app }: TestServer,
  body: DeviceRequest,
): Promise<DeviceResponse> {
  const response = await app.inject({ method: 'POST', url: DEVICES_PATH, body });
  if (response.statusCode !== 200) throw new Error(`POST ${DEVICES_PATH} failed: ${response.body}`);
  return response.json();
}

/** Defaults to an M3.4 at Kīlauea's summit, now. */
export function publishQuake({ providers }: TestServer, overrides: Partial<Quake> = {}): Quake {
  const quake = createQuake({ id: randomUUID(), mag: 3.4, time: Date.now(), ...overrides });
  providers.usgs.addQuakes([quake]);
  return quake;
}

/** Runs the monitoring job and then the delivery job. */
export async function runAlertJobs({ context }: Pick<TestServer, 'context'>): Promise<void> {
  await runMonitoringCycle(context);
  await deliverPushes(context);
}

/** Ends every lease and retry delay. */
export async function makeDeliveriesDue({ context }: TestServer): Promise<void> {
  await context.database
    .updateTable('push_deliveries')
    .set({ next_attempt_at: new Date(0) })
    .execute();
}
