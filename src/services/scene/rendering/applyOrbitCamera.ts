import type { Camera } from 'three';
import type { SceneFrame } from '../../../types/scene';
import { createSceneProjection } from '../createSceneProjection';

/** The clipping planes as multiples of the camera's distance. No layer uses the depth buffer. */
const NEAR_RATIO = 0.02;
const FAR_RATIO = 50;

/** Gives `threeCamera` the pose of the frame's camera and the off-center frustum of its viewport. */
export function applyOrbitCamera(
  threeCamera: Camera,
  { space, camera, viewport }: Pick<SceneFrame, 'space' | 'camera' | 'viewport'>,
): void {
  const { width, height, center, focalLength } = viewport;
  const nearDistance = camera.distance * NEAR_RATIO;
  const unitsPerDp = nearDistance / focalLength;
  threeCamera.position.fromArray(createSceneProjection(space, camera, viewport).cameraPosition);
  threeCamera.lookAt(camera.targetX, camera.targetY, camera.targetZ);
  threeCamera.projectionMatrix.makePerspective(
    -center.x * unitsPerDp,
    (width - center.x) * unitsPerDp,
    center.y * unitsPerDp,
    (center.y - height) * unitsPerDp,
    nearDistance,
    camera.distance * FAR_RATIO,
  );
}
