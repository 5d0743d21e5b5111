import { useQueries, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import { useContext, useEffect } from 'react';
import { findGeneratedTime } from '../../services/quakes/feedWindows';
import {
  listSourceFeeds,
  MONITORING_FEED,
  POLL_INTERVALS_MS,
} from '../../services/quakes/pollingPlan';
import type { FeedId } from '../../types/feed';
import type { AppStore } from '../atoms/createAppStore';
import { failedFeedsAtom, feedStoresAtom, refreshFeedAtom } from '../atoms/feedAtoms';
import { liveRangeAtom, liveSourceIdAtom } from '../atoms/sourceAtoms';
import { ScreenVisibilityContext } from '../useVisibleAtomValue';

/** Unlike `isError`, this stays true while a query without data is being fetched again. */
function hasFailed(state: { errorUpdatedAt: number; dataUpdatedAt: number }): boolean {
  return state.errorUpdatedAt > state.dataUpdatedAt;
}

/** A query's data is the `generated` time of its response; the quakes go to `feedStoresAtom`. */
function createFeedQuery(store: AppStore, feedId: FeedId): UseQueryOptions<number> {
  const { family, period } = feedId;
  const pollIntervalMs = POLL_INTERVALS_MS[period];
  // A cached week or month counts as fetched, so that a relaunch does not download it again.
  const cachedTime =
    period === 'day'
      ? undefined
      : findGeneratedTime(store.get(feedStoresAtom)[family].windows, period);
  return {
    queryKey: ['feed', period, family],
    queryFn: () => store.set(refreshFeedAtom, feedId),
    initialData: cachedTime,
    initialDataUpdatedAt: cachedTime,
    staleTime: period === 'day' ? 0 : pollIntervalMs,
    refetchInterval: ({ state }) =>
      hasFailed(state)
        ? Math.min(pollIntervalMs, state.errorUpdateCount ** 2 * POLL_INTERVALS_MS.day)
        : pollIntervalMs,
  };
}

/** Polls the feeds of the live source, and the monitoring feed, while the app is in the foreground. */
export function useFeedPolling(): void {
  const store = useStore();
  const sourceId = useAtomValue(liveSourceIdAtom);
  const sourceFeeds = listSourceFeeds(sourceId, useAtomValue(liveRangeAtom));
  const feeds = sourceId === 'all' ? sourceFeeds : [...sourceFeeds, MONITORING_FEED];

  const failedFeeds = useQueries({
    queries: feeds.map((feedId) => createFeedQuery(store, feedId)),
    combine: (results) => feeds.filter((_, index) => results[index] && hasFailed(results[index])),
  });

  useEffect(() => store.set(failedFeedsAtom, failedFeeds), [failedFeeds, store]);
}

/** Polls one more feed while the calling screen is visible. */
export function useFeedQuery(feedId: FeedId): { hasFailed: boolean } {
  const subscribed = useContext(ScreenVisibilityContext);
  const result = useQuery({ ...createFeedQuery(useStore(), feedId), subscribed });
  return { hasFailed: hasFailed(result) };
}

/** The returned function refetches the day feeds, and any longer feed that is due or has failed. */
export function useRefreshFeeds(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries(
      { queryKey: ['feed'], type: 'active', stale: true },
      { cancelRefetch: false },
    );
}
