import type { AlertProfile } from '../../../types/alertRule';
import type { PushToken } from '../../../types/push';
import type { AppServices } from '../../../types/services';
import { HttpError } from '../../http/fetchResponse';
import { postJson } from '../../http/postJson';
import {
  deviceResponseSchema,
  DEVICES_PATH,
  MAX_SYNC_EVENT_COUNT,
  type DeviceRequest,
  type DeviceResponse,
} from '../deviceApi';
import { getEventsBySyncState, logEvents, updateLogEntries } from '../log/alertLogRecord';
import { registrationRecord, swarmTrackingRecord, type Registration } from './monitoringRecords';

/** Leaves a background task, which iOS limits to about 30 s, time to evaluate locally. */
const SYNC_TIMEOUT_MS = 8000;

async function createRegistration(
  { recordStore, pushGateway, createUuid }: AppServices,
  profile: AlertProfile,
  { platform, token }: PushToken,
): Promise<Registration> {
  const previous = recordStore.getRecord(registrationRecord);
  const profileJson = JSON.stringify(profile);
  if (previous?.token === token && previous.profileJson === profileJson) return previous;
  const installationId = previous?.installationId ?? createUuid();
  const revision = (previous?.revision ?? 0) + 1;
  const deviceId = previous?.deviceId ?? (await pushGateway.getDeviceId());
  return { installationId, revision, platform, token, deviceId, profileJson, isConfirmed: false };
}

async function postDevice(services: AppServices, request: DeviceRequest): Promise<DeviceResponse> {
  const { fetch, config } = services;
  try {
    const url = config.serverUrl + DEVICES_PATH;
    const response = await postJson(fetch, url, request, SYNC_TIMEOUT_MS);
    return deviceResponseSchema.parse(await response.json());
  } catch (error) {
    // The server has a later revision, so this record came from a backup and needs a new id.
    if (error instanceof HttpError && error.status === 409) await saveRegistration(services, null);
    throw error;
  }
}

async function saveRegistration(
  { recordStore }: AppServices,
  registration: Registration | null,
): Promise<void> {
  await recordStore.updateRecord(registrationRecord, () => registration);
}

/** Discards a registration that a backup copied from another phone, which may still be using it. */
export async function discardCopiedRegistration(services: AppServices): Promise<void> {
  const registeredDeviceId = services.recordStore.getRecord(registrationRecord)?.deviceId;
  if (!registeredDeviceId) return;
  const deviceId = await services.pushGateway.getDeviceId();
  if (deviceId !== null && deviceId !== registeredDeviceId) await saveRegistration(services, null);
}

/**
 * Sends `profile` and exchanges alert logs with the server. A profile without rules deletes the
 * device there. Rejects unless the server confirms.
 */
export async function syncDevice(
  services: AppServices,
  profile: AlertProfile,
  pushToken: PushToken,
): Promise<DeviceResponse> {
  const { recordStore } = services;
  const isDeletion = profile.rules.length === 0;
  if (isDeletion || recordStore.getRecord(registrationRecord) === null) {
    // The server's log is empty for a new installation id, and after an unconfirmed deletion too.
    const syncedEvents = getEventsBySyncState(recordStore, { isSynced: true });
    await updateLogEntries(recordStore, syncedEvents, { isSynced: false });
  }
  const registration = await createRegistration(services, profile, pushToken);
  // Stored before the request, because the server can accept one whose response is lost.
  await saveRegistration(services, registration);

  const { installationId, revision, platform, token } = registration;
  const unsyncedEvents = getEventsBySyncState(recordStore, { isSynced: false });
  const events = isDeletion ? [] : unsyncedEvents.slice(0, MAX_SYNC_EVENT_COUNT);
  const request = { installationId, revision, platform, token, ...profile, events };
  const response = await postDevice(services, request);

  await updateLogEntries(recordStore, events, { isSynced: true });
  await logEvents(recordStore, response.events);
  const { swarmTracking } = response;
  if (swarmTracking) await recordStore.updateRecord(swarmTrackingRecord, () => swarmTracking);
  if (isDeletion) await saveRegistration(services, null);
  else if (!registration.isConfirmed) {
    await saveRegistration(services, { ...registration, isConfirmed: true });
  }
  return response;
}
