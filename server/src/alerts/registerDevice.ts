import { createHash } from 'node:crypto';
import type { DeviceRequest, DeviceResponse } from '../../../src/services/alerts/deviceApi';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/services/time/durations';
import type { AlertSource } from '../../../src/types/alertEvent';
import type { ServerContext } from '../createServerContext';
import {
  deleteDevice,
  findDevice,
  lockDeviceId,
  removeTokenFromOthers,
  saveDevice,
  type DeviceRow,
  type NewDeviceRow,
} from '../database/deviceRepository';
import {
  findMonitorSnapshot,
  findMonitorStatus,
  type MonitorStatus,
} from '../database/monitorRepository';
import type { Database } from '../database/tables';
import { findDeletedRevision, saveTombstone } from '../database/tombstoneRepository';
import { exchangeEvents } from './exchangeEvents';
import { listProfileTopics } from './topics';

const MAX_CYCLE_AGE_MS = 5 * MINUTE_MS;
/** How long the app notifies for itself after a failed push, unless another succeeds. */
const PUSH_FAILURE_TIMEOUT_MS = HOUR_MS;
/** A server misconfiguration also disables tokens, so they are tried again. */
const DISABLED_TOKEN_TIMEOUT_MS = DAY_MS;

export function getDeviceId(installationId: string): string {
  return createHash('sha256').update(installationId).digest('base64url');
}

function isWithin(time: Date | null | undefined, maxAgeMs: number): boolean {
  return !!time && Date.now() - time.getTime() < maxAgeMs;
}

export function createDeviceRow(request: DeviceRequest, storedRow?: DeviceRow): NewDeviceRow {
  const { installationId, revision, platform, token, rules, homePoint, units, timeZone } = request;
  const profile = { rules, homePoint, units, timeZone };
  const isSameToken = storedRow?.token === token;
  const isDisabled =
    isSameToken && isWithin(storedRow.token_disabled_at, DISABLED_TOKEN_TIMEOUT_MS);
  const isUnchanged =
    isSameToken && storedRow.revision === revision && storedRow.token_disabled_at === null;
  return {
    id: getDeviceId(installationId),
    revision,
    platform,
    token,
    token_registered_at: isSameToken ? storedRow.token_registered_at : new Date(),
    token_disabled_at: isDisabled ? storedRow.token_disabled_at : null,
    push_failed_at: storedRow?.push_failed_at ?? null,
    profile: JSON.stringify(profile),
    topics: listProfileTopics(profile),
    needs_evaluation: !isUnchanged || storedRow.needs_evaluation,
    seen_at: new Date(),
  };
}

/** The server claims a source only if it has current data and expects a push to arrive. */
function listMonitoredSources(
  { pushSenders }: ServerContext,
  device: NewDeviceRow,
  monitor: MonitorStatus | undefined,
): AlertSource[] {
  const canPush =
    pushSenders[device.platform] !== undefined &&
    device.token_disabled_at === null &&
    !isWithin(device.push_failed_at, PUSH_FAILURE_TIMEOUT_MS);
  if (!canPush || !monitor || !isWithin(monitor.checkedAt, MAX_CYCLE_AGE_MS)) return [];
  return monitor.currentSources;
}

/** True for a delayed request, and for one from a second phone that restored the same backup. */
async function hasRevisionConflict(
  transaction: Database,
  { installationId, revision, token }: DeviceRequest,
  storedRow: DeviceRow | undefined,
): Promise<boolean> {
  if (!storedRow) {
    const deletedRevision = await findDeletedRevision(transaction, getDeviceId(installationId));
    return deletedRevision !== undefined && revision < deletedRevision;
  }
  if (revision !== storedRow.revision) return revision < storedRow.revision;
  return storedRow.token !== null && storedRow.token !== token;
}

/** Stores or deletes the device. Resolves to null, changing nothing, on a revision conflict. */
export async function registerDevice(
  context: ServerContext,
  request: DeviceRequest,
): Promise<DeviceResponse | null> {
  const { database } = context;
  const deviceId = getDeviceId(request.installationId);
  const isDeletion = request.rules.length === 0;
  const monitor = await findMonitorStatus(database);
  const checkedAt = monitor?.checkedAt.getTime() ?? null;

  const response: DeviceResponse | null = await database
    .transaction()
    .execute(async (transaction) => {
      await lockDeviceId(transaction, deviceId);
      const storedRow = await findDevice(transaction, deviceId);
      if (await hasRevisionConflict(transaction, request, storedRow)) return null;
      if (isDeletion) {
        const events = await exchangeEvents(transaction, deviceId, []);
        await deleteDevice(transaction, deviceId);
        await saveTombstone(transaction, deviceId, request.revision);
        return { monitoredSources: [], checkedAt, events };
      }
      const row = createDeviceRow(request, storedRow);
      await saveDevice(transaction, row);
      const events = await exchangeEvents(transaction, deviceId, request.events);
      return { monitoredSources: listMonitoredSources(context, row, monitor), checkedAt, events };
    });
  if (response === null || isDeletion) return response;

  // Outside the transaction, because locking two devices could deadlock with a monitoring cycle.
  await removeTokenFromOthers(database, request.token, deviceId);
  const hasSwarmRule = request.rules.some(({ type }) => type === 'swarm');
  if (!hasSwarmRule || !response.monitoredSources.includes('quakes')) return response;
  return { ...response, swarmTracking: (await findMonitorSnapshot(database))?.swarmTracking };
}
