import hawaiiPolygons from '../../../assets/geography/hawaii-land.json';
import worldPolygons from '../../../assets/geography/world-land.json';
import { decodePolygons } from './polygonEncoding';

// Positions are [lon, lat]. Exterior rings are clockwise, as d3-geo requires.

/** The eight main islands, Hawaiʻi Island first. */
export const HAWAII_LAND = decodePolygons(hawaiiPolygons);

/** World land without Hawaii. Some rings cross the antimeridian. */
export const WORLD_LAND = decodePolygons(worldPolygons);
