import { range } from 'd3-array';
import { line } from 'd3-shape';
import { sampleElevationM } from './elevationGrid';
import { ISLAND_TERRAIN } from './islandTerrain';

const ISLAND_CENTER = { lat: 19.6, lon: -155.45 };
const KM_PER_DEGREE = { lat: 111, lon: 105 };
const ISLAND_RADIUS_KM = 78;
const ROW_SPACING_KM = 4;
const VERTICAL_EXAGGERATION = 6;

/**
 * Returns west-to-east profiles of the land as SVG paths, northernmost first, seen from the south.
 * Units are km from the island's center; north-south distances are scaled by `foreshortening`.
 */
export function createRidgelines(foreshortening: number): string[] {
  return range(ISLAND_RADIUS_KM, -ISLAND_RADIUS_KM, -ROW_SPACING_KM).flatMap((northKm) => {
    const getElevationKm = (eastKm: number): number =>
      sampleElevationM(ISLAND_TERRAIN, {
        lat: ISLAND_CENTER.lat + northKm / KM_PER_DEGREE.lat,
        lon: ISLAND_CENTER.lon + eastKm / KM_PER_DEGREE.lon,
      }) / 1000;
    const createPath = line<number>()
      .defined((eastKm) => getElevationKm(eastKm) > 0)
      .x((eastKm) => eastKm)
      .y((eastKm) => -northKm * foreshortening - getElevationKm(eastKm) * VERTICAL_EXAGGERATION);
    return createPath(range(-ISLAND_RADIUS_KM, ISLAND_RADIUS_KM)) ?? [];
  });
}
