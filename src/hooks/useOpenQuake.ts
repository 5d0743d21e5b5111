import { useStore } from 'jotai';
import { useCallback } from 'react';
import { isSameQuake } from '../services/quakes/isSameQuake';
import type { Quake } from '../types/quake';
import { selectedQuakeAtom } from './atoms/selectionAtoms';
import { useAppNavigation } from './useAppNavigation';
import { useIsInPane } from './useIsInPane';

/**
 * The returned function selects a quake of any source and opens Quake Detail. In a pane, the first
 * call only selects the quake, so that the user sees it highlighted in the other pane.
 */
export function useOpenQuake(): (quake: Quake) => void {
  const navigation = useAppNavigation();
  const store = useStore();
  const isInPane = useIsInPane();
  return useCallback(
    (quake) => {
      const wasSelected = isSameQuake(store.get(selectedQuakeAtom), quake);
      store.set(selectedQuakeAtom, quake);
      if (wasSelected || !isInPane) navigation.navigate('QuakeDetail', { quakeId: quake.id });
    },
    [navigation, store, isInPane],
  );
}
