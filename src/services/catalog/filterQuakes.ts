import { bisectLeft, bisectRight } from 'd3-array';
import type { QuakeCatalog } from '../../types/catalog';
import type { RegionId, SearchCriteria, TimeWindow } from '../../types/filter';
import { findSeismicArea, type SeismicAreaId } from '../geometry/findSeismicArea';
import { matchVolcanoNames } from '../geometry/matchVolcanoNames';
import { getMinEncodedMagnitude, NULL_MAGNITUDE } from '../quakes/magnitude';
import { getRegionIndexes } from './getRegionIndexes';
import { matchPlaceNames } from './matchPlaceNames';

interface FilterCriteria extends Partial<SearchCriteria> {
  region: RegionId;
  timeWindow: TimeWindow;
}

function applySearch(
  { magnitudes, lats, lons, depthsKm, text }: QuakeCatalog,
  candidateIndexes: Uint32Array,
  { minMag, placeTerms }: SearchCriteria,
): Uint32Array {
  const minMagnitude = minMag === null ? NULL_MAGNITUDE : getMinEncodedMagnitude(minMag);
  const placeMatches = placeTerms.length > 0 ? matchPlaceNames(text.placeName, placeTerms) : null;
  const placeCodes = text.placeName.codes;
  // USGS place text names only towns, so a volcano's name matches by area.
  const areaIds: SeismicAreaId[] = matchVolcanoNames(placeTerms);
  const hasAreas = areaIds.length > 0;
  const quakeIndexes = new Uint32Array(candidateIndexes.length);
  let matchCount = 0;
  for (let position = 0, end = candidateIndexes.length; position < end; position++) {
    const index = candidateIndexes[position];
    const isPlaceMatch =
      placeMatches === null ||
      placeMatches[placeCodes[index]] === 1 ||
      (hasAreas &&
        areaIds.includes(findSeismicArea({ lat: lats[index], lon: lons[index] }, depthsKm[index])));
    if (isPlaceMatch && magnitudes[index] >= minMagnitude) quakeIndexes[matchCount++] = index;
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
