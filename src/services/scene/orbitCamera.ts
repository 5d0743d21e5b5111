import type { Point } from '../../types/geometry';
import type { OrbitCamera, SceneSpace, Vector } from '../../types/scene';
import { RADIANS_PER_DEGREE } from '../geometry/greatCircle';

// Gestures call these worklets on the UI thread. A worklet captures other worklets when it is
// defined, so each one follows those that it calls.

/** Short of 90, where the view direction would be parallel to the up axis. */
export const MAX_ELEVATION_DEGREES = 85;

const ISLAND_DEGREES_PER_DP = 0.35;
/** Limits the globe's rotation per dp beyond about 70° of latitude. */
const MIN_PARALLEL_RADIUS = 0.35;

interface CameraAxes {
  right: Vector;
  up: Vector;
  /** From the target toward the camera. */
  backward: Vector;
}

type Rotation = Pick<OrbitCamera, 'azimuthDegrees' | 'elevationDegrees'>;

export function getCameraAxes(camera: OrbitCamera): CameraAxes {
  'worklet';
  const azimuthSine = Math.sin(camera.azimuthDegrees * RADIANS_PER_DEGREE);
  const azimuthCosine = Math.cos(camera.azimuthDegrees * RADIANS_PER_DEGREE);
  const elevationSine = Math.sin(camera.elevationDegrees * RADIANS_PER_DEGREE);
  const elevationCosine = Math.cos(camera.elevationDegrees * RADIANS_PER_DEGREE);
  return {
    right: [azimuthCosine, 0, -azimuthSine],
    up: [-elevationSine * azimuthSine, elevationCosine, -elevationSine * azimuthCosine],
    backward: [elevationCosine * azimuthSine, elevationSine, elevationCosine * azimuthCosine],
  };
}

/**
 * Converts a drag in dp, or its velocity, to a rotation. The globe's surface follows the finger.
 * An upward drag tilts the island's surface toward the viewer.
 */
export function convertDragToRotation(
  drag: Point,
  camera: OrbitCamera,
  space: SceneSpace,
  focalLength: number,
): Rotation {
  'worklet';
  if (space.id === 'island') {
    return {
      azimuthDegrees: -drag.x * ISLAND_DEGREES_PER_DP,
      elevationDegrees: -drag.y * ISLAND_DEGREES_PER_DP,
    };
  }
  const degreesPerDp = (camera.distance - 1) / focalLength / RADIANS_PER_DEGREE;
  const parallelRadius = Math.cos(camera.elevationDegrees * RADIANS_PER_DEGREE);
  return {
    azimuthDegrees: (-drag.x * degreesPerDp) / Math.max(parallelRadius, MIN_PARALLEL_RADIUS),
    elevationDegrees: drag.y * degreesPerDp,
  };
}

export function rotateCamera(camera: OrbitCamera, rotation: Rotation): OrbitCamera {
  'worklet';
  const elevation = camera.elevationDegrees + rotation.elevationDegrees;
  return {
    ...camera,
    azimuthDegrees: camera.azimuthDegrees + rotation.azimuthDegrees,
    elevationDegrees: Math.min(MAX_ELEVATION_DEGREES, Math.max(-MAX_ELEVATION_DEGREES, elevation)),
  };
}

/** A `scale` above 1 moves the camera closer. */
export function zoomCamera(camera: OrbitCamera, scale: number, space: SceneSpace): OrbitCamera {
  'worklet';
  const distance = camera.distance / scale;
  return {
    ...camera,
    distance: Math.min(space.maxDistance, Math.max(space.minDistance, distance)),
  };
}

/** Moves the target parallel to the screen, so that the scene follows a `drag` in dp. */
export function panCamera(
  camera: OrbitCamera,
  drag: Point,
  space: SceneSpace,
  focalLength: number,
): OrbitCamera {
  'worklet';
  const { right, up } = getCameraAxes(camera);
  const { targetX, targetY, targetZ } = space.openingCamera;
  const unitsPerDp = camera.distance / focalLength;
  const offset = [camera.targetX - targetX, camera.targetY - targetY, camera.targetZ - targetZ].map(
    (component, axis) => component + (up[axis] * drag.y - right[axis] * drag.x) * unitsPerDp,
  );
  const limitRatio = Math.min(
    1,
    space.maxPanDistance / Math.hypot(offset[0], offset[1], offset[2]),
  );
  return {
    ...camera,
    targetX: targetX + offset[0] * limitRatio,
    targetY: targetY + offset[1] * limitRatio,
    targetZ: targetZ + offset[2] * limitRatio,
  };
}

/** Returns the angle equivalent to `angleDegrees` that is within 180° of `referenceDegrees`. */
export function getNearestAngle(angleDegrees: number, referenceDegrees: number): number {
  return angleDegrees + 360 * Math.round((referenceDegrees - angleDegrees) / 360);
}
