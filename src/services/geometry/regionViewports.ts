import type { RegionId } from '../../types/filter';
import type { BoundingBox } from '../../types/geometry';

const ISLAND_VIEWPORT: BoundingBox = {
  minLat: 18.8,
  maxLat: 20.36,
  minLon: -156.14,
  maxLon: -154.73,
};

/** The area that a map displays for each region. The world is centered on the Pacific. */
export const REGION_VIEWPORTS: Record<RegionId, BoundingBox> = {
  bigIsland: ISLAND_VIEWPORT,
  bigIslandLoihi: ISLAND_VIEWPORT,
  hawaii: { minLat: 18.5, maxLat: 22.5, minLon: -160.6, maxLon: -154.4 },
  // Longitudes wrap, so this spans 360 degrees and is cut in the Atlantic.
  world: { minLat: -62, maxLat: 80, minLon: -385, maxLon: -25 },
};
