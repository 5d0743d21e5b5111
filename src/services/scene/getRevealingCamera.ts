import type { Hypocenter, OrbitCamera, SceneFrame } from '../../types/scene';
import { createSceneProjection } from './createSceneProjection';
import { rotateCamera } from './orbitCamera';
import { getIslandPosition } from './scenePositions';

/** A quake is in clear view within this fraction of the scene's frame from its center. */
const CLEAR_VIEW_RATIO = 0.4;

/** Returns a camera that centers `hypocenter`, or null if it is already in clear view. */
export function getRevealingCamera(
  { space, camera, viewport, appearance }: Omit<SceneFrame, 'units' | 'pointCloud'>,
  hypocenter: Hypocenter,
): OrbitCamera | null {
  const { openingCamera, frameSize } = space;
  const { center, focalLength } = viewport;
  const projection = createSceneProjection(space, camera, viewport);
  const point = projection.projectHypocenter(hypocenter, appearance.depthExaggeration);
  const radiusDp = (CLEAR_VIEW_RATIO * frameSize.width * focalLength) / openingCamera.distance;
  if (point && Math.hypot(point.x - center.x, point.y - center.y) <= radiusDp) return null;

  if (space.id === 'globe') {
    const equatorCamera = { ...openingCamera, azimuthDegrees: hypocenter.lon, elevationDegrees: 0 };
    return rotateCamera(equatorCamera, { azimuthDegrees: 0, elevationDegrees: hypocenter.lat });
  }
  const [targetX, targetY, targetZ] = getIslandPosition(hypocenter);
  return { ...camera, targetX, targetY, targetZ };
}
