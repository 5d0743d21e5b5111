import {
  ALERT_SOURCES,
  getFeedTime,
  readNoticeSource,
  readQuakeSource,
  readTiltSource,
  type SourceReading,
} from '../../../src/services/alerts/triggers/alertSources';
import {
  EMPTY_SWARM_TRACKING,
  trackSwarms,
} from '../../../src/services/alerts/triggers/trackSwarms';
import { fetchFeed } from '../../../src/services/quakes/fetchFeed';
import { EMPTY_FEED_STORE, mergeQuakes } from '../../../src/services/quakes/mergeQuakes';
import { MONITORING_FEED } from '../../../src/services/quakes/pollingPlan';
import type { AlertSource, AlertTrigger, SwarmTracking } from '../../../src/types/alertEvent';
import type { FeedStore } from '../../../src/types/feed';
import type { ServerContext } from '../createServerContext';
import type { MonitorSnapshot } from '../database/alertTables';
import { findMonitorSnapshot, saveMonitorCycle } from '../database/monitorRepository';
import { readProviderCopy } from '../database/providerStateRepository';
import type { Database } from '../database/tables';
import { refreshProviderCopy } from '../providers/refreshProviderCopy';
import { readStatusReport } from '../reports/readStatusReport';
import { readTiltReport } from '../reports/readTiltReport';
import { recordAlerts } from './recordAlerts';
import { getTriggerTopic } from './topics';

const FEED_PROVIDER_NAME = 'quakes';

function createFirstSnapshot(): MonitorSnapshot {
  return {
    startedAt: Date.now(),
    swarmTracking: EMPTY_SWARM_TRACKING,
    triggerKeys: [],
  };
}

/** The key changes whenever `trigger` changes in a way that can make another rule match. */
function getTriggerKey(trigger: AlertTrigger): string {
  switch (trigger.kind) {
    case 'quake':
      return JSON.stringify(trigger.quake, ['id', 'time', 'mag', 'lat', 'lon', 'depthKm']);
    case 'swarm':
      return JSON.stringify(trigger.swarm, ['id', 'centroidLat', 'centroidLon']);
    case 'tilt':
      return JSON.stringify(trigger.changes.slice(-1));
    case 'notice':
      return JSON.stringify([trigger.notice.id, trigger.ruleTypes]);
  }
}

async function readFeedStore(database: Database): Promise<FeedStore> {
  const copy = await readProviderCopy<FeedStore>(database, FEED_PROVIDER_NAME);
  return copy?.data ?? EMPTY_FEED_STORE;
}

/** Returns the previous quakes if USGS fails, so that the other sources are still evaluated. */
async function refreshFeedStore(context: ServerContext): Promise<FeedStore> {
  const { config, database } = context;
  await refreshProviderCopy(context, FEED_PROVIDER_NAME, async () => {
    const response = await fetchFeed(fetch, config.USGS_URL, MONITORING_FEED);
    return mergeQuakes(await readFeedStore(database), response);
  });
  return readFeedStore(database);
}

async function readSources(
  context: ServerContext,
  feedStore: FeedStore,
  swarmTracking: SwarmTracking,
): Promise<Record<AlertSource, SourceReading>> {
  const now = Date.now();
  return {
    quakes: readQuakeSource(feedStore, swarmTracking, now),
    tilt: readTiltSource(await readTiltReport(context), now),
    notices: readNoticeSource(await readStatusReport(context), now),
  };
}

/**
 * Evaluates new triggers for their subscribers, and every trigger for devices that have changed.
 * Returns the number of device evaluations. The snapshot is saved last, so the next cycle repeats
 * an interrupted one.
 */
export async function runMonitoringCycle(context: ServerContext): Promise<number> {
  const { database } = context;
  const snapshot = (await findMonitorSnapshot(database)) ?? createFirstSnapshot();
  const feedStore = await refreshFeedStore(context);
  const swarmTracking = trackSwarms(
    snapshot.swarmTracking,
    feedStore.quakes,
    getFeedTime(feedStore),
  );
  const readings = await readSources(context, feedStore, swarmTracking);
  const triggers = ALERT_SOURCES.flatMap((source) => readings[source].triggers);
  const evaluatedKeys = new Set(snapshot.triggerKeys);
  const newTriggers = triggers.filter((trigger) => !evaluatedKeys.has(getTriggerKey(trigger)));

  const { startedAt } = snapshot;
  let evaluationCount = 0;
  if (newTriggers.length > 0) {
    const filter = { topics: [...new Set(newTriggers.map(getTriggerTopic))] };
    evaluationCount += await recordAlerts(database, { filter, triggers: newTriggers, startedAt });
  }
  evaluationCount += await recordAlerts(database, {
    filter: 'needsEvaluation',
    triggers,
    startedAt,
  });

  const currentSources = ALERT_SOURCES.filter((source) => !readings[source].isStale);
  const triggerKeys = triggers.map(getTriggerKey);
  await saveMonitorCycle(database, { startedAt, swarmTracking, triggerKeys }, currentSources);
  return evaluationCount;
}
