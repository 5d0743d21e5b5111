import { useFonts } from 'expo-font';
import { atom, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { listAllFeeds } from '../services/quakes/pollingPlan';
import { liveViewRecord } from '../services/storage/liveViewRecord';
import { FONT_ASSETS } from '../styles/fontAssets';
import type { FeedId } from '../types/feed';
import { restoreFeedsAtom } from './atoms/feedAtoms';
import { restoreHistoricViewAtom } from './atoms/historicAtoms';
import { servicesAtom } from './atoms/servicesAtom';
import { liveViewAtom } from './atoms/sourceAtoms';

/** How long after launch the cached feeds that the first screen does not need are read. */
const DEFERRED_RESTORE_DELAY_MS = 1500;

const restoreStateAtom = atom(null, async (get, set) => {
  const { recordStore } = get(servicesAtom);
  await recordStore.loadRecords();
  const liveView = recordStore.getRecord(liveViewRecord);
  set(liveViewAtom, { ...liveView, query: '' });

  const isDeferred = ({ period }: FeedId): boolean => liveView.range === 'h24' && period !== 'day';
  const feeds = listAllFeeds();
  await set(
    restoreFeedsAtom,
    feeds.filter((feedId) => !isDeferred(feedId)),
  );
  await set(restoreHistoricViewAtom);
  setTimeout(() => set(restoreFeedsAtom, feeds.filter(isDeferred)), DEFERRED_RESTORE_DELAY_MS);
});

/** Loads the fonts and the stored state. Returns whether the first screen can render. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const restoreState = useSetAtom(restoreStateAtom);

  useEffect(() => {
    void restoreState().finally(() => setIsStateRestored(true));
  }, [restoreState]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}
