import { range } from 'd3-array';
import type { Vector } from '../../types/scene';
import type { Units } from '../../types/settings';
import { convertToKm } from '../formatting/formatDistance';
import { HAWAII_LAND } from '../geometry/coastlines';
import { RADIANS_PER_DEGREE } from '../geometry/greatCircle';
import { getIslandPosition, ISLAND_EXAGGERATION } from './scenePositions';

export const RING_RADIUS_KM = 86;

const RING_DEPTHS: Record<Units, number[]> = { km: [0, 20, 40], mi: [0, 12, 24] };
const RING_SEGMENT_DEGREES = 2;

interface DepthRing {
  label: string;
  /** In scene units. */
  y: number;
}

export function listDepthRings(units: Units): DepthRing[] {
  return RING_DEPTHS[units].map((depth) => ({
    label: depth === 0 ? 'Sea level' : `${depth} ${units}`,
    y: -convertToKm(depth, units) * ISLAND_EXAGGERATION,
  }));
}

/** `bearingDegrees` is clockwise from north, as seen from the island's origin. */
export function getRingPosition(bearingDegrees: number, y: number, radiusKm: number): Vector {
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  return [radiusKm * Math.sin(bearing), y, -radiusKm * Math.cos(bearing)];
}

/** Returns a closed polyline: its last position repeats the first. */
export function traceDepthRing({ y }: DepthRing): Vector[] {
  return range(0, 361, RING_SEGMENT_DEGREES).map((bearingDegrees) =>
    getRingPosition(bearingDegrees, y, RING_RADIUS_KM),
  );
}

export function traceIslandCoastline(): Vector[] {
  return HAWAII_LAND.coordinates[0][0].map(([lon, lat]) =>
    getIslandPosition({ lat, lon, depthKm: 0 }),
  );
}
