import type { QuakeCatalog } from '../../types/catalog';
import type { RelativeRangeId, TimeRange, TimeWindow } from '../../types/filter';
import { DAY_MS } from '../time/durations';

export const RELATIVE_RANGE_IDS = ['h24', 'd7', 'd30'] as const;

export const RANGE_DURATIONS_MS: Record<RelativeRangeId, number> = {
  h24: DAY_MS,
  d7: 7 * DAY_MS,
  d30: 30 * DAY_MS,
};

export function isRelativeRange(range: TimeRange): range is RelativeRangeId {
  return typeof range === 'string' && range !== 'all';
}

export function getRelativeWindow(range: RelativeRangeId, anchorTime: number): TimeWindow {
  return { start: anchorTime - RANGE_DURATIONS_MS[range], end: anchorTime };
}

/** Relative ranges count back from the newest event of `catalog`, which must not be empty. */
export function getHistoricWindow(range: TimeRange, catalog: QuakeCatalog): TimeWindow {
  const newestTime = catalog.times[catalog.count - 1];
  if (range === 'all') return { start: catalog.times[0], end: newestTime };
  return isRelativeRange(range) ? getRelativeWindow(range, newestTime) : range;
}
