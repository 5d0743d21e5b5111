import type { LiveSourceId } from '../../types/dataSource';
import type { FeedId, FeedPeriod } from '../../types/feed';
import type { RelativeRangeId } from '../../types/filter';
import { MINUTE_MS } from '../time/durations';
import { SOURCE_FAMILIES } from './liveSources';
import { FEED_FAMILIES, FEED_PERIODS } from './parseFeed';

/** Polled whatever the source is, for the pinned quake, swarms and alerts. */
export const MONITORING_FEED: FeedId = { family: 'all', period: 'day' };

/** The day feed carries every recent change, so the larger feeds are refetched rarely. */
export const POLL_INTERVALS_MS: Record<FeedPeriod, number> = {
  day: MINUTE_MS,
  week: 15 * MINUTE_MS,
  month: 15 * MINUTE_MS,
};

const RANGE_PERIODS: Record<RelativeRangeId, FeedPeriod[]> = {
  h24: ['day'],
  d7: ['day', 'week'],
  d30: ['day', 'month'],
};

/** Returns the feeds that keep `range` of a live source complete and current. */
export function listSourceFeeds(sourceId: LiveSourceId, range: RelativeRangeId): FeedId[] {
  return SOURCE_FAMILIES[sourceId].flatMap((family) =>
    RANGE_PERIODS[range].map((period) => ({ family, period })),
  );
}

/** Returns every feed that any source and range polls. */
export function listAllFeeds(): FeedId[] {
  return FEED_FAMILIES.flatMap((family) => FEED_PERIODS.map((period) => ({ family, period })));
}
