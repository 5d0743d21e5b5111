import type { AlertCriteria } from '../../../types/alertRule';
import type { FeedStore } from '../../../types/feed';
import type { Coordinates } from '../../../types/geometry';
import { getContinuousCoverage } from '../../quakes/feedWindows';
import { DAY_MS } from '../../time/durations';
import { isQuakeMatch } from './isQuakeMatch';

/** Counts the matches in the whole days that `store` covers without a gap; null if it is empty. */
export function countPastMatches(
  criteria: AlertCriteria,
  homePoint: Coordinates | null,
  store: FeedStore,
): { matchCount: number; dayCount: number } | null {
  const coverage = getContinuousCoverage(store.windows);
  if (coverage === null) return null;
  const dayCount = Math.floor((coverage.generated - coverage.start) / DAY_MS);
  const startTime = coverage.generated - dayCount * DAY_MS;
  const matches = store.quakes.filter(
    (quake) => quake.time >= startTime && isQuakeMatch(quake, criteria, homePoint),
  );
  return { matchCount: matches.length, dayCount };
}
