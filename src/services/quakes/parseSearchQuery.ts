import type { SearchCriteria } from '../../types/filter';
import { normalizeSearchText } from '../formatting/normalizeSearchText';

// Search matches place names, so a copied "5 km SSW of" is dropped instead of read as M5.
const PLACE_OFFSET_PATTERN = /\d+(\.\d+)? ?(km|mi)\b( [nsew]{1,3}\b)?( of\b)?|^near\b/;
const MAGNITUDE_PATTERN = /(?:^|\s)(?:m(?:ag(?:nitude)?)? ?)?(-?\d(?:[.,]\d*)?) ?\+?(?=\s|$)/;

/** Reads a place, a minimum magnitude (`3`, `m3`, `3.5+`), or both (`pahala 3`). */
export function parseSearchQuery(query: string): SearchCriteria {
  const text = normalizeSearchText(query).replace(PLACE_OFFSET_PATTERN, ' ');
  const magnitudeText = MAGNITUDE_PATTERN.exec(text)?.[1];
  return {
    minMag: magnitudeText === undefined ? null : Number(magnitudeText.replace(',', '.')),
    placeTerms: text
      .replace(MAGNITUDE_PATTERN, ' ')
      .split(/[\s,]+/)
      .filter((term) => term !== ''),
  };
}
