import type { QuakeSelection } from '../types/catalog';
import { dataStateAtom } from './atoms/dataStatusAtoms';
import { quakeSelectionAtom } from './atoms/selectionAtoms';
import { useVisibleAtomValue } from './useVisibleAtomValue';

export type SelectionState = 'loading' | 'error' | 'empty' | 'ready';

/** `selection` is empty unless `state` is `ready`, and keeps its identity until its rows change. */
export function useQuakeSelection(): { selection: QuakeSelection; state: SelectionState } {
  const selection = useVisibleAtomValue(quakeSelectionAtom);
  const dataState = useVisibleAtomValue(dataStateAtom);
  const isEmpty = dataState === 'ready' && selection.quakeIndexes.length === 0;
  return { selection, state: isEmpty ? 'empty' : dataState };
}
