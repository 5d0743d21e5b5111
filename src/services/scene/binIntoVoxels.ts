import type { PointStates, QuakeColumns } from '../../types/scene';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/greatCircle';

export const VOXEL_WIDTH_KM = 2;
export const VOXEL_DEPTH_KM = 1;

const ROWS_PER_DEGREE = KM_PER_DEGREE / VOXEL_WIDTH_KM;
const RADIANS_PER_ROW = RADIANS_PER_DEGREE / ROWS_PER_DEGREE;
/** Exceeds the number of voxels around the equator, so that every voxel has its own key. */
const KEY_RADIX = 2 ** 15;

/**
 * Bins quakes into a worldwide voxel grid. A voxel gets a new point at each time step in which it
 * gains quakes, so the GPU can show its count and strongest quake at any step without a rebuild.
 * `cumulativeCounts` is the result of `countByTimeStep` for `quakeIndexes`.
 */
export function binIntoVoxels(
  { lats, lons, depthsKm, magnitudes }: QuakeColumns,
  quakeIndexes: Uint32Array,
  cumulativeCounts: Uint32Array,
): PointStates {
  'worklet';
  const stepCount = cumulativeCounts.length;
  const strongestIndexes = new Uint32Array(quakeIndexes.length);
  const quakeCounts = new Uint32Array(quakeIndexes.length);
  const startSteps = new Uint16Array(quakeIndexes.length);
  const endSteps = new Uint16Array(quakeIndexes.length).fill(stepCount);
  const latestPointIndexes = new Map<number, number>();
  let pointCount = 0;
  let position = 0;

  for (let timeStep = 0; timeStep < stepCount; timeStep++) {
    const firstPointIndex = pointCount;
    for (const end = cumulativeCounts[timeStep]; position < end; position++) {
      const quakeIndex = quakeIndexes[position];
      const row = Math.floor(lats[quakeIndex] * ROWS_PER_DEGREE);
      const column = Math.floor(
        lons[quakeIndex] * ROWS_PER_DEGREE * Math.cos(row * RADIANS_PER_ROW),
      );
      const layer = Math.floor(depthsKm[quakeIndex] / VOXEL_DEPTH_KM);
      const voxelKey = (layer * KEY_RADIX + row) * KEY_RADIX + column;
      const latestIndex = latestPointIndexes.get(voxelKey);

      if (latestIndex === undefined) {
        latestPointIndexes.set(voxelKey, pointCount);
        strongestIndexes[pointCount] = quakeIndex;
        quakeCounts[pointCount++] = 1;
        continue;
      }
      let pointIndex = latestIndex;
      if (latestIndex < firstPointIndex) {
        pointIndex = pointCount++;
        latestPointIndexes.set(voxelKey, pointIndex);
        endSteps[latestIndex] = timeStep;
      }
      const strongestIndex = strongestIndexes[latestIndex];
      strongestIndexes[pointIndex] =
        magnitudes[quakeIndex] >= magnitudes[strongestIndex] ? quakeIndex : strongestIndex;
      quakeCounts[pointIndex] = quakeCounts[latestIndex] + 1;
    }
    startSteps.fill(timeStep, firstPointIndex, pointCount);
  }

  return {
    quakeIndexes: strongestIndexes.slice(0, pointCount),
    quakeCounts: new Float32Array(quakeCounts.subarray(0, pointCount)),
    startSteps: new Float32Array(startSteps.subarray(0, pointCount)),
    endSteps: new Float32Array(endSteps.subarray(0, pointCount)),
  };
}
