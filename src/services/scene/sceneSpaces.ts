import terrainBbox from '../../../assets/geography/relief-bbox.json';
import type { SceneSpace } from '../../types/scene';
import { REGIONS } from '../geometry/regions';

export const ISLAND_SPACE: SceneSpace = {
  id: 'island',
  bbox: terrainBbox,
  frameSize: { width: 184, height: 204 },
  // From the south-southeast, where Kīlauea, its south flank and Pāhala do not hide each other.
  openingCamera: {
    azimuthDegrees: 20,
    elevationDegrees: 21,
    distance: 700,
    targetX: 0,
    targetY: -50,
    targetZ: 0,
  },
  minDistance: 90,
  maxDistance: 1200,
  maxPanDistance: 130,
};

export const GLOBE_DEPTH_EXAGGERATION = { min: 1, initial: 4, max: 20 };

export const GLOBE_SPACE: SceneSpace = {
  id: 'globe',
  bbox: REGIONS.world.bbox,
  frameSize: { width: 2.16, height: 2.3 },
  // Azimuth and elevation are the longitude and latitude below the camera: the central Pacific.
  openingCamera: {
    azimuthDegrees: -178,
    elevationDegrees: 16,
    distance: 10,
    targetX: 0,
    targetY: 0,
    targetZ: 0,
  },
  // Exceeds maxPanDistance by more than the atmosphere's radius, so the camera stays outside.
  minDistance: 2.1,
  maxDistance: 15,
  maxPanDistance: 0.8,
};
