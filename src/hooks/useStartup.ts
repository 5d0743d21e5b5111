import { useFonts } from 'expo-font';
import { atom, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { readCachedFeeds } from '../services/quakes/feedCache';
import { liveViewRecord } from '../services/storage/liveViewRecord';
import { FONT_ASSETS } from '../styles/fontAssets';
import { feedStoresAtom } from './atoms/feedAtoms';
import { restoreHistoricViewAtom } from './atoms/historicAtoms';
import { servicesAtom } from './atoms/servicesAtom';
import { liveViewAtom } from './atoms/sourceAtoms';

const restoreStateAtom = atom(null, async (get, set) => {
  const { recordStore, fileStore } = get(servicesAtom);
  const [cachedFeeds] = await Promise.all([readCachedFeeds(fileStore), recordStore.loadRecords()]);
  set(feedStoresAtom, cachedFeeds);
  set(liveViewAtom, { ...recordStore.getRecord(liveViewRecord), query: '' });
  await set(restoreHistoricViewAtom);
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
