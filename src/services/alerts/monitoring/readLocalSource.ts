import type { AlertSource } from '../../../types/alertEvent';
import type { FeedStore } from '../../../types/feed';
import type { AppServices } from '../../../types/services';
import { fetchStatusReport, fetchTiltReport } from '../../observatory/fetchReports';
import { fetchFeed } from '../../quakes/fetchFeed';
import { mergeQuakes } from '../../quakes/mergeQuakes';
import { MONITORING_FEED, POLL_INTERVALS_MS } from '../../quakes/pollingPlan';
import {
  getFeedTime,
  readNoticeSource,
  readQuakeSource,
  readTiltSource,
  type SourceReading,
} from '../triggers/alertSources';
import { trackSwarms } from '../triggers/trackSwarms';
import { swarmTrackingRecord } from './monitoringRecords';

/** One poll interval, plus one for the USGS cache. */
const MAX_REUSED_FEED_AGE_MS = 2 * POLL_INTERVALS_MS.day;

async function refreshFeedStore(
  { fetch, config }: AppServices,
  feedStore: FeedStore,
): Promise<FeedStore> {
  if (Date.now() - getFeedTime(feedStore) < MAX_REUSED_FEED_AGE_MS) return feedStore;
  const response = await fetchFeed(fetch, config.usgsUrl, MONITORING_FEED).catch(() => null);
  return response ? mergeQuakes(feedStore, response) : feedStore;
}

async function readQuakes(services: AppServices, loadedFeed: FeedStore): Promise<SourceReading> {
  const feedStore = await refreshFeedStore(services, loadedFeed);
  const feedTime = getFeedTime(feedStore);
  const tracking = await services.recordStore.updateRecord(swarmTrackingRecord, (previous) =>
    feedTime > previous.trackedAt ? trackSwarms(previous, feedStore.quakes, feedTime) : previous,
  );
  return readQuakeSource(feedStore, tracking, Date.now());
}

/** Reads `source` for the app's own evaluation. An unreachable source is stale. */
export async function readLocalSource(
  services: AppServices,
  source: AlertSource,
  loadedFeed: FeedStore,
): Promise<SourceReading> {
  switch (source) {
    case 'quakes':
      return readQuakes(services, loadedFeed);
    case 'tilt':
      return readTiltSource(await fetchTiltReport(services).catch(() => null), Date.now());
    case 'notices':
      return readNoticeSource(await fetchStatusReport(services).catch(() => null), Date.now());
  }
}
