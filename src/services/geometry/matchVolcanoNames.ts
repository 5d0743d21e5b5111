import type { VolcanoId } from '../../types/volcano';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import { VOLCANOES } from './volcanoes';

const MIN_PREFIX_LENGTH = 3;
const SEARCH_NAMES = [
  ...Object.values(VOLCANOES),
  { ...VOLCANOES.kamaehuakanaloa, name: 'Lōʻihi' },
].map(({ id, name }) => ({ id, searchText: normalizeSearchText(name).replace(' ', '') }));

/** Returns the volcanoes whose current or former name starts with the normalized `terms`. */
export function matchVolcanoNames(terms: string[]): VolcanoId[] {
  const prefix = terms.join('');
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return SEARCH_NAMES.filter(({ searchText }) => searchText.startsWith(prefix)).map(({ id }) => id);
}
