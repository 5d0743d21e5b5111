import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import type { Quake } from '../types/quake';
import { selectedQuakeAtom } from './atoms/selectionAtoms';
import { useAppNavigation } from './useAppNavigation';

/** The returned function selects a quake of any source and opens Quake Detail. */
export function useOpenQuake(): (quake: Quake) => void {
  const navigation = useAppNavigation();
  const setSelectedQuake = useSetAtom(selectedQuakeAtom);
  return useCallback(
    (quake) => {
      setSelectedQuake(quake);
      navigation.navigate('QuakeDetail', { quakeId: quake.id });
    },
    [navigation, setSelectedQuake],
  );
}
