import type { TextColumn } from '../../types/catalog';
import { formatPlaceName } from '../formatting/formatPlaceName';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import { decodeDictionary } from './textColumn';

const searchTextCache = new WeakMap<TextColumn, string[]>();

function getSearchTexts(placeNames: TextColumn): string[] {
  const cachedTexts = searchTextCache.get(placeNames);
  if (cachedTexts) return cachedTexts;
  // The displayed spelling makes `P?hala` match "pahala".
  const searchTexts = decodeDictionary(placeNames).map((name) =>
    normalizeSearchText(name.includes('?') ? `${name} ${formatPlaceName(name)}` : name),
  );
  searchTextCache.set(placeNames, searchTexts);
  return searchTexts;
}

/** Returns, for each dictionary code of `placeNames`, whether its name contains every term. */
export function matchPlaceNames(placeNames: TextColumn, placeTerms: string[]): boolean[] {
  return getSearchTexts(placeNames).map((text) => placeTerms.every((term) => text.includes(term)));
}
