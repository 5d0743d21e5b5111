import type { TextColumn } from '../../types/catalog';
import type { SlicedTask } from '../../types/slicedTask';
import { formatPlaceName } from '../formatting/formatPlaceName';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import { decodeValue, getDictionarySize } from './textColumn';

const SLICE_NAME_COUNT = 500;

const searchTextCache = new WeakMap<TextColumn, string[]>();

function createSearchText(name: string): string {
  // The displayed spelling makes `P?hala` match "pahala".
  return normalizeSearchText(name.includes('?') ? `${name} ${formatPlaceName(name)}` : name);
}

/**
 * Returns the search text of each dictionary code of `placeNames`. Progress is cached, so a task
 * continues where an earlier or a concurrent one stopped.
 */
export function* indexPlaceNames(placeNames: TextColumn): SlicedTask<string[]> {
  const searchTexts = searchTextCache.get(placeNames) ?? [];
  searchTextCache.set(placeNames, searchTexts);
  while (searchTexts.length < getDictionarySize(placeNames)) {
    searchTexts.push(createSearchText(decodeValue(placeNames, searchTexts.length)));
    if (searchTexts.length % SLICE_NAME_COUNT === 0) yield;
  }
  return searchTexts;
}
