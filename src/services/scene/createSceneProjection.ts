import type { Point } from '../../types/geometry';
import type { Hypocenter, OrbitCamera, SceneSpace, SceneViewport, Vector } from '../../types/scene';
import { getCameraAxes } from './orbitCamera';
import { getScenePosition } from './scenePositions';

export interface SceneProjection {
  cameraPosition: Vector;
  /** Returns the position in dp, or null behind the camera. */
  projectPosition(position: Vector): Point | null;
  /** Also returns null on the far side of the globe. */
  projectHypocenter(hypocenter: Hypocenter, depthExaggeration: number): Point | null;
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

/** The renderer's perspective projection without three, for labels, picking and thumbnails. */
export function createSceneProjection(
  space: SceneSpace,
  camera: OrbitCamera,
  { center, focalLength }: SceneViewport,
): SceneProjection {
  const { right, up, backward } = getCameraAxes(camera);
  const cameraPosition: Vector = [
    camera.targetX + backward[0] * camera.distance,
    camera.targetY + backward[1] * camera.distance,
    camera.targetZ + backward[2] * camera.distance,
  ];

  function projectPosition(position: Vector): Point | null {
    const offset: Vector = [
      position[0] - cameraPosition[0],
      position[1] - cameraPosition[1],
      position[2] - cameraPosition[2],
    ];
    const viewDepth = -computeDotProduct(offset, backward);
    if (viewDepth <= 0) return null;
    return {
      x: center.x + (computeDotProduct(offset, right) * focalLength) / viewDepth,
      y: center.y - (computeDotProduct(offset, up) * focalLength) / viewDepth,
    };
  }

  function isEpicenterBeyondHorizon(position: Vector): boolean {
    const radius = Math.sqrt(computeDotProduct(position, position));
    return computeDotProduct(position, cameraPosition) < radius;
  }

  function projectHypocenter(hypocenter: Hypocenter, depthExaggeration: number): Point | null {
    const position = getScenePosition(space.id, hypocenter, depthExaggeration);
    if (space.id === 'globe' && isEpicenterBeyondHorizon(position)) return null;
    return projectPosition(position);
  }

  return { cameraPosition, projectPosition, projectHypocenter };
}
