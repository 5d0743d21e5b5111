import { useStore } from 'jotai';
import { useLayoutEffect } from 'react';
import {
  filterAtom,
  historicViewAtom,
  liveViewAtom,
  restoredRegionAtom,
} from '../../hooks/atoms/sourceAtoms';

/** Sets the region to Worldwide on mount, and restores the previous region on unmount. */
export function useWorldwideRegion(): void {
  const store = useStore();

  useLayoutEffect(() => {
    // The source can change meanwhile, and the live and historic sources have separate filters.
    const liveRegion = store.get(liveViewAtom).region;
    const historicView = store.get(historicViewAtom);
    store.set(restoredRegionAtom, liveRegion);
    store.set(filterAtom, { region: 'world' });

    return () => {
      store.set(liveViewAtom, (liveView) => ({ ...liveView, region: liveRegion }));
      store.set(restoredRegionAtom, null);
      if (historicView && historicView.catalog === store.get(historicViewAtom)?.catalog) {
        store.set(filterAtom, { region: historicView.filter.region });
      }
    };
  }, [store]);
}
