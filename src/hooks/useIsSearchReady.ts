import { atom } from 'jotai';
import { useCallback } from 'react';
import { indexPlaceNames } from '../services/catalog/indexPlaceNames';
import type { QuakeCatalog } from '../types/catalog';
import type { SlicedTask } from '../types/slicedTask';
import { historicViewAtom } from './atoms/sourceAtoms';
import { useSlicedResult } from './useSlicedResult';
import { useVisibleAtomValue } from './useVisibleAtomValue';

const historicCatalogAtom = atom((get) => get(historicViewAtom)?.catalog);

function* prepareSearch(catalog: QuakeCatalog | undefined): SlicedTask<true> {
  if (catalog) yield* indexPlaceNames(catalog.text.placeName);
  return true;
}

/** Indexes a historic source's place names in slices. Until that ends, a search would block. */
export function useIsSearchReady(): boolean {
  const catalog = useVisibleAtomValue(historicCatalogAtom);
  const createTask = useCallback(() => prepareSearch(catalog), [catalog]);
  return useSlicedResult(createTask) !== null;
}
