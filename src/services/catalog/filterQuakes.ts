import { bisectLeft, bisectRight } from 'd3-array';
import type { QuakeCatalog } from '../../types/catalog';
import type { RegionId, SearchCriteria, TimeWindow } from '../../types/filter';
import { getMinEncodedMagnitude, NULL_MAGNITUDE } from '../quakes/magnitude';
import { getRegionIndexes } from './getRegionIndexes';
import { matchPlaceNames } from './matchPlaceNames';

interface FilterCriteria extends Partial<SearchCriteria> {
  region: RegionId;
  timeWindow: TimeWindow;
}

function applySearch(
  { magnitudes, text }: QuakeCatalog,
  candidateIndexes: Uint32Array,
  { minMag, placeTerms }: SearchCriteria,
): Uint32Array {
  const minMagnitude = minMag === null ? NULL_MAGNITUDE : getMinEncodedMagnitude(minMag);
  const placeMatches = placeTerms.length > 0 ? matchPlaceNames(text.placeName, placeTerms) : null;
  const placeCodes = text.placeName.codes;
  const quakeIndexes = new Uint32Array(candidateIndexes.length);
  let matchCount = 0;
  for (let position = 0, end = candidateIndexes.length; position < end; position++) {
    const index = candidateIndexes[position];
    if (placeMatches !== null && !placeMatches[placeCodes[index]]) continue;
    if (magnitudes[index] >= minMagnitude) quakeIndexes[matchCount++] = index;
  }
  return quakeIndexes.slice(0, matchCount);
}

/** Returns the ascending indexes of the rows that meet every criterion. */
export function filterQuakes(catalog: QuakeCatalog, criteria: FilterCriteria): Uint32Array {
  const { region, timeWindow, minMag = null, placeTerms = [] } = criteria;
  const regionIndexes = getRegionIndexes(catalog, region);
  const quakeIndexes = regionIndexes.slice(
    bisectLeft(regionIndexes, bisectLeft(catalog.times, timeWindow.start)),
    bisectLeft(regionIndexes, bisectRight(catalog.times, timeWindow.end)),
  );
  const hasSearch = minMag !== null || placeTerms.length > 0;
  return hasSearch ? applySearch(catalog, quakeIndexes, { minMag, placeTerms }) : quakeIndexes;
}
