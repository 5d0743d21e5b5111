import { evaluateAlertRules } from '../../../src/services/alerts/evaluation/evaluateAlertRules';
import { ALERT_LOOKBACK_MS } from '../../../src/services/alerts/triggers/alertSources';
import type { AlertTrigger } from '../../../src/types/alertEvent';
import type { AlertProfile } from '../../../src/types/alertRule';
import { readLogs, saveEvents, type DeviceEvent } from '../database/alertEventRepository';
import { enqueueDeliveries, type NewDelivery } from '../database/deliveryRepository';
import { lockDevices, markDevicesEvaluated, type DeviceFilter } from '../database/deviceRepository';
import type { Database } from '../database/tables';

const BATCH_DEVICE_COUNT = 1000;

interface EvaluationPass {
  filter: DeviceFilter;
  triggers: AlertTrigger[];
  /** Nothing that occurred earlier fires a rule. */
  startedAt: number;
}

function clampActivationTimes(profile: AlertProfile, minTime: number): AlertProfile {
  const rules = profile.rules.map((rule) => ({
    ...rule,
    activeSince: Math.max(rule.activeSince, minTime),
  }));
  return { ...profile, rules };
}

/** Returns the ids of the evaluated devices, in ascending order. */
async function recordBatch(
  transaction: Database,
  { filter, triggers, startedAt }: EvaluationPass,
  afterId: string,
): Promise<string[]> {
  const devices = await lockDevices(transaction, filter, { afterId, limit: BATCH_DEVICE_COUNT });
  if (devices.length === 0) return [];
  const deviceIds = devices.map(({ id }) => id);
  const now = Date.now();
  const logs = await readLogs(transaction, deviceIds, new Date(now - ALERT_LOOKBACK_MS));

  const deviceEvents: DeviceEvent[] = [];
  const deliveries: NewDelivery[] = [];
  for (const { id: deviceId, profile } of devices) {
    const { events, notifications } = evaluateAlertRules({
      profile: clampActivationTimes(profile, startedAt),
      triggers,
      log: logs.get(deviceId) ?? [],
      now,
    });
    deviceEvents.push(...events.map((event) => ({ deviceId, event })));
    deliveries.push(...notifications.map((notification) => ({ deviceId, notification })));
  }
  await saveEvents(transaction, deviceEvents, { isAcknowledged: false });
  await enqueueDeliveries(transaction, deliveries);
  if (filter === 'needsEvaluation') await markDevicesEvaluated(transaction, deviceIds);
  return deviceIds;
}

/**
 * Evaluates the devices of `pass.filter` and returns their number. Each batch logs its events and
 * queues their pushes in one transaction that locks its devices, so a repeated or concurrent pass
 * records nothing twice.
 */
export async function recordAlerts(database: Database, pass: EvaluationPass): Promise<number> {
  let deviceCount = 0;
  let afterId = '';
  for (;;) {
    const deviceIds = await database
      .transaction()
      .execute((transaction) => recordBatch(transaction, pass, afterId));
    if (deviceIds.length === 0) return deviceCount;
    deviceCount += deviceIds.length;
    afterId = deviceIds[deviceIds.length - 1];
  }
}
