import type { Coordinates } from '../../types/geometry';
import type { Quake } from '../../types/quake';
import type { Hypocenter, SceneSpace, SceneSpaceId, Vector } from '../../types/scene';
import { isInBoundingBox } from '../geometry/boundingBox';
import { EARTH_RADIUS_KM, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/greatCircle';

// rendering/pointShaders.ts applies the same two mappings on the GPU.

/** The center of the smallest circle around the coastline. */
export const ISLAND_ORIGIN: Coordinates = { lat: 19.6, lon: -155.56 };
export const KM_PER_LON_DEGREE = KM_PER_DEGREE * Math.cos(ISLAND_ORIGIN.lat * RADIANS_PER_DEGREE);

/** Applies to heights and depths alike. */
export const ISLAND_EXAGGERATION = 3;

/** x is east, y is up from sea level and z is south. */
export function getIslandPosition({ lat, lon, depthKm }: Hypocenter): Vector {
  return [
    (lon - ISLAND_ORIGIN.lon) * KM_PER_LON_DEGREE,
    -depthKm * ISLAND_EXAGGERATION,
    (ISLAND_ORIGIN.lat - lat) * KM_PER_DEGREE,
  ];
}

/**
 * y points to the North Pole and z to 0° N, 0° E. The true radius is raised to the power
 * `depthExaggeration`, which multiplies shallow depths by that factor, preserves depth order and
 * never reaches the center.
 */
export function getGlobePosition(
  { lat, lon, depthKm }: Hypocenter,
  depthExaggeration: number,
): Vector {
  const radius = (1 - depthKm / EARTH_RADIUS_KM) ** depthExaggeration;
  const axisDistance = radius * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    axisDistance * Math.sin(lon * RADIANS_PER_DEGREE),
    radius * Math.sin(lat * RADIANS_PER_DEGREE),
    axisDistance * Math.cos(lon * RADIANS_PER_DEGREE),
  ];
}

/** `depthExaggeration` applies to the globe; the island's is constant. */
export function getScenePosition(
  spaceId: SceneSpaceId,
  hypocenter: Hypocenter,
  depthExaggeration: number,
): Vector {
  return spaceId === 'globe'
    ? getGlobePosition(hypocenter, depthExaggeration)
    : getIslandPosition(hypocenter);
}

export function isQuakeDrawable(quake: Quake, space: SceneSpace): quake is Quake & Hypocenter {
  return quake.depthKm !== null && isInBoundingBox(quake, space.bbox);
}
