import { cross, range, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Coordinates } from '../../types/geometry';
import type { ProfileSample } from '../../types/section';
import { sampleElevationM } from '../geometry/elevationGrid';
import { ISLAND_TERRAIN } from '../geometry/islandTerrain';
import type { LineProjection } from './createLineProjection';

const SEGMENT_COUNT = 80;

const SMOOTHING_STEPS_DEGREES = [-0.07, 0, 0.07];
const SMOOTHING_OFFSETS = cross(SMOOTHING_STEPS_DEGREES, SMOOTHING_STEPS_DEGREES);

// The plate flexes under the island's load, so each boundary is interpolated by regional elevation
// between its depths under the deep seafloor, the south coast, Kīlauea and Mauna Loa.
const REGIONAL_ELEVATIONS_M = [-5000, -300, 1100, 3400];
const getCrustTopKm = scaleLinear(REGIONAL_ELEVATIONS_M, [5.5, 8, 9.5, 13]).clamp(true);
const getMohoKm = scaleLinear(REGIONAL_ELEVATIONS_M, [10.5, 12.5, 14, 19]).clamp(true);

function computeRegionalElevationM({ lat, lon }: Coordinates): number {
  const totalM = sum(SMOOTHING_OFFSETS, ([latOffset, lonOffset]) =>
    sampleElevationM(ISLAND_TERRAIN, { lat: lat + latOffset, lon: lon + lonOffset }),
  );
  return totalM / SMOOTHING_OFFSETS.length;
}

/** Returns evenly spaced samples from the start of the line to its end. */
export function sampleProfile({ lengthKm, unprojectOffset }: LineProjection): ProfileSample[] {
  return range(SEGMENT_COUNT + 1).map((sampleIndex) => {
    const alongKm = (sampleIndex / SEGMENT_COUNT) * lengthKm;
    const coordinates = unprojectOffset({ alongKm, acrossKm: 0 });
    const surfaceKm = -sampleElevationM(ISLAND_TERRAIN, coordinates) / 1000;
    const regionalElevationM = computeRegionalElevationM(coordinates);
    return {
      alongKm,
      surfaceKm,
      crustTopKm: Math.max(surfaceKm, getCrustTopKm(regionalElevationM)),
      mohoKm: getMohoKm(regionalElevationM),
    };
  });
}
