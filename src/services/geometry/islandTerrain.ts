import terrain from '../../../assets/geography/elevation.json';
import type { ElevationGrid } from './elevationGrid';

/** Resolves about 3.6 km: suitable for profiles and relief, but not for a point's elevation. */
export const ISLAND_TERRAIN: ElevationGrid = terrain;
