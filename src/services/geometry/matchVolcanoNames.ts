import type { VolcanoId } from '../../types/volcano';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import { VOLCANO_IDS, VOLCANOES } from './volcanoes';

const MIN_PREFIX_LENGTH = 3;
const FORMER_NAMES: Partial<Record<VolcanoId, string>> = { kamaehuakanaloa: 'Lōʻihi' };

/** Returns the volcanoes whose current or former name starts with the normalized `terms`. */
export function matchVolcanoNames(terms: string[]): VolcanoId[] {
  const prefix = terms.join('');
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return VOLCANO_IDS.filter((id) =>
    [VOLCANOES[id].name, FORMER_NAMES[id] ?? ''].some((name) =>
      normalizeSearchText(name).replace(' ', '').startsWith(prefix),
    ),
  );
}
