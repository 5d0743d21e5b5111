import { bisectLeft, bisectRight } from 'd3-array';
import type { QuakeCatalog } from '../../types/catalog';
import type { RegionId, SearchCriteria, TimeWindow } from '../../types/filter';
import { isInBoundingBox } from '../geometry/boundingBox';
import { REGIONS } from '../geometry/regions';
import { getMinEncodedMagnitude } from '../quakes/magnitude';
import { matchPlaceNames } from './matchPlaceNames';

interface FilterCriteria extends Partial<SearchCriteria> {
  region: RegionId;
  timeWindow: TimeWindow;
}

/** Returns the ascending indexes of the rows that meet every criterion. */
export function filterQuakes(catalog: QuakeCatalog, criteria: FilterCriteria): Uint32Array {
  const { region, timeWindow, minMag = null, placeTerms = [] } = criteria;
  const { times, lats, lons, magnitudes, text } = catalog;
  const { bbox, excludedBbox } = REGIONS[region];
  const { minLat, maxLat, minLon, maxLon } = bbox;
  const excludedMaxLat = excludedBbox?.maxLat ?? -Infinity;
  const isBounded = region !== 'world';
  const minMagnitude = minMag === null ? null : getMinEncodedMagnitude(minMag);
  const placeMatches = placeTerms.length > 0 ? matchPlaceNames(text.placeName, placeTerms) : null;
  const placeCodes = text.placeName.codes;

  const startIndex = bisectLeft(times, timeWindow.start);
  const endIndex = bisectRight(times, timeWindow.end, startIndex);
  const quakeIndexes = new Uint32Array(endIndex - startIndex);
  let matchCount = 0;
  // The bounds test is inline because a call per row doubles the run time without a JIT.
  for (let index = startIndex; index < endIndex; index++) {
    if (minMagnitude !== null && magnitudes[index] < minMagnitude) continue;
    if (placeMatches !== null && !placeMatches[placeCodes[index]]) continue;
    if (isBounded) {
      const lat = lats[index];
      const lon = lons[index];
      if (lat < minLat || lat > maxLat || lon < minLon || lon > maxLon) continue;
      if (lat <= excludedMaxLat && excludedBbox && isInBoundingBox({ lat, lon }, excludedBbox)) {
        continue;
      }
    }
    quakeIndexes[matchCount++] = index;
  }
  return quakeIndexes.slice(0, matchCount);
}
