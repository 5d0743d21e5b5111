import { max } from 'd3-array';
import type { AlertEvent, AlertSource, AlertTrigger } from '../../../types/alertEvent';
import type { AlertProfile } from '../../../types/alertRule';
import type { FeedStore } from '../../../types/feed';
import type { PushRegistration } from '../../../types/push';
import type { AppServices } from '../../../types/services';
import type { RecordStore } from '../../../types/storage';
import { EMPTY_FEED_STORE } from '../../quakes/mergeQuakes';
import type { DeviceResponse } from '../deviceApi';
import { evaluateAlertRules } from '../evaluation/evaluateAlertRules';
import { getLoggedEvents, logEvents, updateLogEntries } from '../log/alertLogRecord';
import { listRuleSources, type SourceReading } from '../triggers/alertSources';
import { getAlertProfile } from './getAlertProfile';
import { lastCheckRecord, registrationRecord } from './monitoringRecords';
import { readLocalSource } from './readLocalSource';
import { discardCopiedRegistration, syncDevice } from './syncDevice';

interface CheckOptions {
  /** The live `all` feed, if the caller has it. It is fetched again unless it is current. */
  feedStore?: FeedStore;
  /** Skips the check if it is aborted before the check starts. */
  signal?: AbortSignal;
}

/**
 * Resolves to null if there is no token or the server does not confirm. Without permission no push
 * can be displayed, so the server is asked to delete the device.
 */
async function syncWithServer(
  services: AppServices,
  profile: AlertProfile,
  push: PushRegistration,
): Promise<DeviceResponse | null> {
  const isGranted = push.status === 'granted';
  const lastSentToken = services.recordStore.getRecord(registrationRecord);
  const pushToken = (isGranted ? push.pushToken : null) ?? lastSentToken;
  if (pushToken === null) return null;
  const sentProfile = isGranted ? profile : { ...profile, rules: [], homePoint: null };
  return syncDevice(services, sentProfile, pushToken).catch(() => null);
}

async function stopMonitoring(services: AppServices, emptyProfile: AlertProfile): Promise<void> {
  const { recordStore } = services;
  await syncWithServer(services, emptyProfile, { status: 'granted', pushToken: null });
  const hasSyncFailed = recordStore.getRecord(registrationRecord) !== null;
  const { defaultValue } = lastCheckRecord;
  await recordStore.updateRecord(lastCheckRecord, () =>
    hasSyncFailed ? { ...defaultValue, hasSyncFailed } : defaultValue,
  );
}

/** Logs before it notifies, so that a failed write cannot repeat a notification on each check. */
async function notifyLocally(
  services: AppServices,
  triggers: AlertTrigger[],
): Promise<AlertEvent[]> {
  const { recordStore, pushGateway } = services;
  const { events, notifications } = evaluateAlertRules({
    // Read again, because the user can edit a rule during the requests.
    profile: getAlertProfile(services),
    triggers,
    log: getLoggedEvents(recordStore),
    now: Date.now(),
  });
  await logEvents(recordStore, events);
  for (const notification of notifications) {
    await pushGateway.schedule(notification).catch(() => {
      const { event } = notification;
      return updateLogEntries(recordStore, [event], { event: { ...event, delivery: 'failed' } });
    });
  }
  return events;
}

/** Notifies as soon as `source` is read, so that another source's timeout delays no alert. */
async function checkSource(
  services: AppServices,
  source: AlertSource,
  feedStore: FeedStore,
): Promise<SourceReading & { events: AlertEvent[] }> {
  const reading = await readLocalSource(services, source, feedStore);
  return { ...reading, events: await notifyLocally(services, reading.triggers) };
}

async function runCheck(services: AppServices, feedStore: FeedStore): Promise<void> {
  const { recordStore, pushGateway } = services;
  await recordStore.loadRecords();
  await discardCopiedRegistration(services);
  const profile = getAlertProfile(services);
  if (profile.rules.length === 0) return stopMonitoring(services, profile);

  const push = await pushGateway.register({ shouldPrompt: false });
  // These show what the server has pushed, even if it is unreachable now.
  await logEvents(recordStore, await pushGateway.listDisplayedEvents());
  const server = await syncWithServer(services, profile, push);

  const sources = listRuleSources(profile.rules);
  const appSources = sources.filter((source) => !server?.monitoredSources.includes(source));
  const readings = await Promise.all(
    appSources.map((source) => checkSource(services, source, feedStore)),
  );

  const staleSources = appSources.filter((_, index) => readings[index].isStale);
  const localSources = appSources.filter((_, index) => !readings[index].isStale);
  const serverCheckedAt = appSources.length < sources.length ? server?.checkedAt : null;
  const localCheckedAt = max(readings, ({ isStale, fetchedAt }) => (isStale ? null : fetchedAt));
  await recordStore.updateRecord(lastCheckRecord, (previous) => ({
    checkedAt: localCheckedAt ?? serverCheckedAt ?? previous.checkedAt,
    isPermissionDenied: push.status === 'denied',
    hasSyncFailed: server === null,
    localSources,
    staleSources,
  }));
  // Reports the new events at once, so that a recovering server does not repeat them.
  if (readings.some(({ events }) => events.length > 0)) {
    await syncWithServer(services, getAlertProfile(services), push);
  }
}

const lastCheckByStore = new WeakMap<RecordStore, Promise<void>>();

/**
 * Synchronizes with the server, then evaluates the rules that the server does not monitor. The
 * foreground and the background task both call this, and their checks run one at a time.
 */
export function checkAlerts(
  services: AppServices,
  { feedStore = EMPTY_FEED_STORE, signal }: CheckOptions = {},
): Promise<void> {
  async function startCheck(): Promise<void> {
    if (!signal?.aborted) await runCheck(services, feedStore);
  }
  const lastCheck = lastCheckByStore.get(services.recordStore) ?? Promise.resolve();
  const check = lastCheck.then(startCheck, startCheck);
  lastCheckByStore.set(services.recordStore, check);
  return check;
}
