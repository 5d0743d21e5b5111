import { atom } from 'jotai';
import { computeClockOffsetMs } from '../../services/http/serverTime';
import { readCachedFeed, writeCachedFeed } from '../../services/quakes/feedCache';
import { fetchFeed } from '../../services/quakes/fetchFeed';
import { EMPTY_FEED_STORE, mergeQuakes } from '../../services/quakes/mergeQuakes';
import type { FeedFamily, FeedId, FeedResponse, FeedStores } from '../../types/feed';
import { clockOffsetMsAtom, nowAtom } from './deviceAtoms';
import { servicesAtom } from './servicesAtom';
import { updateSwarmsAtom } from './swarmAtoms';

/** The live quakes of each feed family. */
export const feedStoresAtom = atom<FeedStores>({
  all: EMPTY_FEED_STORE,
  '2.5': EMPTY_FEED_STORE,
  significant: EMPTY_FEED_STORE,
});

/** Changes only with the `all` family, which the monitoring feed belongs to. */
export const allFeedStoreAtom = atom((get) => get(feedStoresAtom).all);

/** The polled feeds whose last completed request failed. */
export const failedFeedsAtom = atom<FeedId[]>([]);

const mergeResponseAtom = atom(null, (get, set, family: FeedFamily, response: FeedResponse) => {
  set(feedStoresAtom, (stores) => ({ ...stores, [family]: mergeQuakes(stores[family], response) }));
  set(nowAtom, Date.now());
  if (family === 'all') set(updateSwarmsAtom, get(allFeedStoreAtom));
});

/** Merges the cached response of each of `feedIds`. */
export const restoreFeedsAtom = atom(null, async (get, set, feedIds: FeedId[]) => {
  for (const feedId of feedIds) {
    const response = await readCachedFeed(get(servicesAtom).fileStore, feedId);
    if (response) set(mergeResponseAtom, feedId.family, response);
  }
});

/** Fetches, merges and caches one feed. Resolves to the response's `generated` time. */
export const refreshFeedAtom = atom(null, async (get, set, feedId: FeedId): Promise<number> => {
  const { fetch, config, fileStore } = get(servicesAtom);
  const response = await fetchFeed(fetch, config.usgsUrl, feedId);
  set(clockOffsetMsAtom, computeClockOffsetMs(response.serverTime, Date.now()));
  set(mergeResponseAtom, feedId.family, response);
  // With storage full the previous cache stays intact, and live data must still be displayed.
  await writeCachedFeed(fileStore, feedId, response).catch(() => undefined);
  return response.generated;
});
