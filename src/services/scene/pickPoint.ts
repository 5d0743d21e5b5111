import type { Point } from '../../types/geometry';
import type { PointCloud, SceneAppearance } from '../../types/scene';
import type { SlicedTask } from '../../types/slicedTask';
import { processInSlices } from '../scheduling/slicedTasks';
import type { SceneProjection } from './createSceneProjection';

const TOUCH_RADIUS_DP = 22;
/** A finger covers many points of a cluster, so a stronger quake wins from farther away. */
const DP_PER_MAGNITUDE = 2;
const SLICE_POINT_COUNT = 2000;

/** Returns the index of the visible point that a tap at `tapPosition` selects, or null. */
export function* pickPoint(
  { hypocenters, magnitudes, startSteps, endSteps }: PointCloud,
  { timeStep, depthExaggeration }: SceneAppearance,
  projection: SceneProjection,
  tapPosition: Point,
): SlicedTask<number | null> {
  let pickedIndex: number | null = null;
  let minScore = Infinity;

  function searchSlice(start: number, end: number): void {
    for (let pointIndex = start; pointIndex < end; pointIndex++) {
      if (timeStep >= endSteps[pointIndex] || timeStep < startSteps[pointIndex]) continue;
      const hypocenter = {
        lon: hypocenters[pointIndex * 3],
        lat: hypocenters[pointIndex * 3 + 1],
        depthKm: hypocenters[pointIndex * 3 + 2],
      };
      const point = projection.projectHypocenter(hypocenter, depthExaggeration);
      if (point === null) continue;
      const distanceDp = Math.hypot(point.x - tapPosition.x, point.y - tapPosition.y);
      if (distanceDp > TOUCH_RADIUS_DP) continue;
      const score = distanceDp - (Math.max(0, magnitudes[pointIndex]) / 100) * DP_PER_MAGNITUDE;
      if (score <= minScore) {
        minScore = score;
        pickedIndex = pointIndex;
      }
    }
  }

  yield* processInSlices(magnitudes.length, searchSlice, SLICE_POINT_COUNT);
  return pickedIndex;
}
