import { geoOrthographic, geoPath } from 'd3-geo';
import { WORLD_LAND } from '../../geometry/coastlines';
import { createSceneProjection, type SceneProjection } from '../createSceneProjection';
import { GLOBE_SPACE } from '../sceneSpaces';
import { THUMBNAIL_SIZE } from './thumbnailProjection';

export const GLOBE_CENTER = { x: THUMBNAIL_SIZE.width / 2, y: THUMBNAIL_SIZE.height / 2 };
export const GLOBE_RADIUS = 102;

/** From this far the perspective matches d3's orthographic projection, which clips at the limb. */
const CAMERA_DISTANCE = 1000;

export function traceGlobeThumbnail(): { projection: SceneProjection; landPath: string } {
  const camera = { ...GLOBE_SPACE.openingCamera, distance: CAMERA_DISTANCE };
  const viewport = {
    ...THUMBNAIL_SIZE,
    center: GLOBE_CENTER,
    focalLength: GLOBE_RADIUS * CAMERA_DISTANCE,
  };
  const landProjection = geoOrthographic()
    .rotate([-camera.azimuthDegrees, -camera.elevationDegrees])
    .translate([GLOBE_CENTER.x, GLOBE_CENTER.y])
    .scale(GLOBE_RADIUS)
    .precision(0);
  return {
    projection: createSceneProjection(GLOBE_SPACE, camera, viewport),
    landPath: geoPath(landProjection).digits(1)(WORLD_LAND) ?? '',
  };
}
