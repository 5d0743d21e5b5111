import { atom } from 'jotai';
import { isInRegion } from '../../services/geometry/regions';
import { detectSwarms } from '../../services/quakes/detectSwarms';
import { writeCachedFeed } from '../../services/quakes/feedCache';
import { fetchFeed } from '../../services/quakes/fetchFeed';
import { EMPTY_FEED_STORE, mergeQuakes } from '../../services/quakes/mergeQuakes';
import type { FeedId, FeedStores } from '../../types/feed';
import type { Swarm } from '../../types/quake';
import { nowAtom } from './deviceAtoms';
import { servicesAtom } from './servicesAtom';

const storesAtom = atom<FeedStores>({
  all: EMPTY_FEED_STORE,
  '2.5': EMPTY_FEED_STORE,
  significant: EMPTY_FEED_STORE,
});

/** The swarms in Hawaii as of the newest `all` feed. */
export const swarmsAtom = atom<Swarm[]>([]);

/** The live quakes of each feed family. Writing it also updates `swarmsAtom`. */
export const feedStoresAtom = atom(
  (get) => get(storesAtom),
  (get, set, stores: FeedStores) => {
    const hasNewQuakes = stores.all !== get(storesAtom).all;
    set(storesAtom, stores);
    set(nowAtom, Date.now());
    if (!hasNewQuakes) return;
    const hawaiiQuakes = stores.all.quakes.filter((quake) => isInRegion(quake, 'hawaii'));
    set(swarmsAtom, (swarms) => detectSwarms(hawaiiQuakes, get(nowAtom), swarms));
  },
);

/** Changes only with the `all` family, which the monitoring feed belongs to. */
export const allFeedStoreAtom = atom((get) => get(storesAtom).all);

/** Whether the last request for a feed of the live source failed. */
export const hasFeedFailedAtom = atom(false);

/** Fetches, merges and caches one feed. Resolves to the response's `generated` time. */
export const refreshFeedAtom = atom(null, async (get, set, feedId: FeedId): Promise<number> => {
  const { fetch, config, fileStore } = get(servicesAtom);
  const response = await fetchFeed(fetch, config.usgsUrl, feedId);
  const stores = get(feedStoresAtom);
  const mergedStore = mergeQuakes(stores[feedId.family], response);
  set(feedStoresAtom, { ...stores, [feedId.family]: mergedStore });
  // With storage full the previous cache stays intact, and live data must still be displayed.
  await writeCachedFeed(fileStore, feedId.family, mergedStore).catch(() => undefined);
  return response.generated;
});
