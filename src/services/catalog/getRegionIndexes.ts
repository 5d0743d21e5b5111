import type { QuakeCatalog } from '../../types/catalog';
import type { RegionId } from '../../types/filter';
import { isInRegion, REGIONS } from '../geometry/regions';

const indexCache = new WeakMap<QuakeCatalog, Partial<Record<RegionId, Uint32Array>>>();

function computeRegionIndexes(
  { count, lats, lons }: QuakeCatalog,
  regionId: RegionId,
): Uint32Array {
  const { bbox, excludedBbox } = REGIONS[regionId];
  const { minLat, maxLat, minLon, maxLon } = bbox;
  // A call per row would double the run time, so only rows south of this use `isInRegion`.
  const innerMinLat = excludedBbox?.maxLat ?? minLat;
  const quakeIndexes = new Uint32Array(count);
  let matchCount = 0;
  for (let index = 0; index < count; index++) {
    const lon = lons[index];
    if (lon < minLon || lon > maxLon) continue;
    const lat = lats[index];
    if (lat > innerMinLat ? lat <= maxLat : isInRegion({ lat, lon }, regionId)) {
      quakeIndexes[matchCount++] = index;
    }
  }
  return quakeIndexes.subarray(0, matchCount);
}

/** Returns the ascending indexes of the rows in a region. Cached, so a range change scans nothing. */
export function getRegionIndexes(catalog: QuakeCatalog, regionId: RegionId): Uint32Array {
  const indexesByRegion = indexCache.get(catalog) ?? {};
  indexCache.set(catalog, indexesByRegion);
  indexesByRegion[regionId] ??= computeRegionIndexes(catalog, regionId);
  return indexesByRegion[regionId];
}
