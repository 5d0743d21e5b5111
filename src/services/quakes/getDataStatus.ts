import type { LiveSourceId } from '../../types/dataSource';
import type { FeedStores } from '../../types/feed';
import type { RelativeRangeId } from '../../types/filter';
import { getContinuousCoverage } from './feedWindows';
import { SOURCE_FAMILIES } from './liveSources';
import { RANGE_DURATIONS_MS } from './timeRanges';

interface StatusInput {
  stores: FeedStores;
  sourceId: LiveSourceId;
  range: RelativeRangeId;
  isUnreachable: boolean;
  now: number;
}

export type DataStatus =
  | { state: 'loading' | 'error' }
  | {
      state: 'ready';
      /** When USGS generated the data. */
      generated: number;
      /** The data cannot be refreshed, or is older than the whole range. */
      isStale: boolean;
      /** Where the data starts, if it covers only a part of the range. */
      partialStart: number | null;
    };

/** Describes how completely and how recently `stores` cover `range` of a live source. */
export function getDataStatus(input: StatusInput): DataStatus {
  const { stores, sourceId, range, isUnreachable, now } = input;
  const durationMs = RANGE_DURATIONS_MS[range];
  const coverages = SOURCE_FAMILIES[sourceId].map((family) =>
    getContinuousCoverage(stores[family].windows),
  );
  if (!coverages.every((coverage) => coverage !== null)) {
    return { state: isUnreachable ? 'error' : 'loading' };
  }

  const isPartial = coverages.some(({ start, generated }) => generated - start < durationMs);
  if (isPartial && !isUnreachable) return { state: 'loading' };

  const generated = Math.min(...coverages.map((coverage) => coverage.generated));
  return {
    state: 'ready',
    generated,
    isStale: isUnreachable || now - generated > durationMs,
    partialStart: isPartial ? Math.max(...coverages.map((coverage) => coverage.start)) : null,
  };
}

/**
 * Returns the end of a live time window: now, or the data's own time while it is stale, since a
 * window that has moved past cached data would read as "no earthquakes".
 */
export function getLiveAnchorTime(status: DataStatus, now: number): number {
  if (status.state !== 'ready') return now;
  return status.isStale ? status.generated : Math.max(now, status.generated);
}
