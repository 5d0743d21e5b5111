import type { FeedStores } from '../../types/feed';
import type { Quake } from '../../types/quake';
import { MINUTE_MS } from '../time/durations';
import { deduplicateQuakes } from './deduplicateQuakes';
import { getRetentionStart } from './feedWindows';

/** How long after `updated` a record can still be missing from a cached feed. */
const MAX_FEED_LAG_MS = 5 * MINUTE_MS;

/** Returns the newest version, in any feed family, of the quake that has or had `quakeId`. */
export function findLiveQuake(stores: FeedStores, quakeId: string): Quake | undefined {
  const versions = Object.values(stores).flatMap(
    (store) => store.quakes.find((quake) => quake.ids.includes(quakeId)) ?? [],
  );
  return deduplicateQuakes(versions).at(0);
}

/** Returns whether a later `all` feed spans the time of `quake` and does not list it. */
export function isQuakeWithdrawn({ all }: FeedStores, quake: Quake): boolean {
  const isCovered = all.windows.some(
    (window) => window.generated > quake.updated + MAX_FEED_LAG_MS && window.start <= quake.time,
  );
  return (
    isCovered &&
    quake.time >= getRetentionStart(all.windows) &&
    !all.quakes.some((storedQuake) => storedQuake.ids.includes(quake.id))
  );
}
