import type { Region, RegionId } from '../../types/filter';
import type { BoundingBox, Coordinates } from '../../types/geometry';
import { isInBoundingBox } from './boundingBox';

const BIG_ISLAND_BBOX: BoundingBox = { minLat: 18.6, maxLat: 20.5, minLon: -156.4, maxLon: -154.5 };

export const SEAMOUNT_BBOX: BoundingBox = {
  minLat: 18.6,
  maxLat: 19.05,
  minLon: -155.4,
  maxLon: -155.1,
};

/** In ascending size; each region contains the previous one. */
export const REGION_IDS = ['bigIsland', 'bigIslandLoihi', 'hawaii', 'world'] as const;

export const REGIONS: Record<RegionId, Region> = {
  bigIsland: {
    id: 'bigIsland',
    label: 'Big Island',
    shortLabel: 'Big Island',
    bbox: BIG_ISLAND_BBOX,
    excludedBbox: SEAMOUNT_BBOX,
  },
  bigIslandLoihi: {
    id: 'bigIslandLoihi',
    label: 'Big Island + Kamaʻehuakanaloa',
    shortLabel: 'Big Island +',
    bbox: BIG_ISLAND_BBOX,
  },
  hawaii: {
    id: 'hawaii',
    label: 'All of Hawaiʻi',
    shortLabel: 'Hawaiʻi',
    bbox: { minLat: 18.5, maxLat: 22.5, minLon: -161, maxLon: -154 },
  },
  world: {
    id: 'world',
    label: 'Worldwide',
    shortLabel: 'Worldwide',
    bbox: { minLat: -90, maxLat: 90, minLon: -180, maxLon: 180 },
  },
};

export function isInRegion(coordinates: Coordinates, regionId: RegionId): boolean {
  const { bbox, excludedBbox } = REGIONS[regionId];
  if (excludedBbox && isInBoundingBox(coordinates, excludedBbox)) return false;
  return isInBoundingBox(coordinates, bbox);
}
