import type { LiveSourceId } from '../../types/dataSource';
import type { FeedId, FeedStores, FeedWindow } from '../../types/feed';
import type { RelativeRangeId } from '../../types/filter';
import { MINUTE_MS } from '../time/durations';
import { getContinuousCoverage } from './feedWindows';
import { SOURCE_FAMILIES } from './liveSources';
import { RANGE_DURATIONS_MS } from './timeRanges';

const MAX_CURRENT_AGE_MS = 7 * MINUTE_MS;

interface StatusInput {
  stores: FeedStores;
  sourceId: LiveSourceId;
  range: RelativeRangeId;
  failedFeeds: FeedId[];
  isOnline: boolean;
  now: number;
}

export type DataStatus =
  | { state: 'loading' | 'error' }
  | {
      state: 'ready';
      /** When USGS generated the data. */
      generated: number;
      /** `updating` data is old or partial, and no request for it has failed. */
      freshness: 'current' | 'updating' | 'unreachable';
      /** Where the continuous data starts, if it covers only a part of the range. */
      partialStart: number | null;
    };

/** Describes how completely and how recently `stores` cover `range` of a live source. */
export function getDataStatus(input: StatusInput): DataStatus {
  const { stores, sourceId, range, failedFeeds, isOnline, now } = input;
  const families = SOURCE_FAMILIES[sourceId];
  const spansRange = (window: FeedWindow | null): boolean =>
    window !== null && window.generated - window.start >= RANGE_DURATIONS_MS[range];
  const coverages = families.map((family) => getContinuousCoverage(stores[family].windows));
  const isPartial = !coverages.every(spansRange);
  // The day feed alone keeps complete data current, so a longer feed's failure is then harmless.
  const isUnreachable =
    !isOnline ||
    failedFeeds.some(
      ({ family, period }) => families.includes(family) && (isPartial || period === 'day'),
    );

  if (!coverages.every((coverage) => coverage !== null)) {
    return { state: isUnreachable ? 'error' : 'loading' };
  }
  const hasRangeFeed = families.every((family) => stores[family].windows.some(spansRange));
  if (!hasRangeFeed && !isUnreachable) return { state: 'loading' };

  const generated = Math.min(...coverages.map((coverage) => coverage.generated));
  const partialStart = isPartial ? Math.max(...coverages.map((coverage) => coverage.start)) : null;
  if (isUnreachable) return { state: 'ready', generated, freshness: 'unreachable', partialStart };
  const isCurrent = !isPartial && now - generated <= MAX_CURRENT_AGE_MS;
  return { state: 'ready', generated, freshness: isCurrent ? 'current' : 'updating', partialStart };
}

export function isDataUnreachable(status: DataStatus): boolean {
  return status.state === 'ready' ? status.freshness === 'unreachable' : status.state === 'error';
}

/**
 * Returns the end of a live time window: now, or the data's own time while it is not current, since
 * a window that has moved past cached data would read as "no earthquakes".
 */
export function getLiveAnchorTime(status: DataStatus, now: number): number {
  if (status.state !== 'ready') return now;
  return status.freshness === 'current' ? Math.max(now, status.generated) : status.generated;
}
