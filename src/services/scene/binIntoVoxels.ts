import type { PointStates, QuakeColumns } from '../../types/scene';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/greatCircle';

export const VOXEL_WIDTH_KM = 2;
export const VOXEL_DEPTH_KM = 1;

const ROWS_PER_DEGREE = KM_PER_DEGREE / VOXEL_WIDTH_KM;
/** Exceeds the number of voxels around the equator. */
const GRID_SIZE = 2 ** 15;
/** Makes every grid index positive, so that `| 0` rounds down without a function call. */
const GRID_OFFSET = GRID_SIZE / 2;

function getColumnsPerDegree(row: number): number {
  'worklet';
  return ROWS_PER_DEGREE * Math.cos(((row - GRID_OFFSET) / ROWS_PER_DEGREE) * RADIANS_PER_DEGREE);
}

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
  const quakeCounts = new Float32Array(quakeIndexes.length);
  const startSteps = new Float32Array(quakeIndexes.length);
  const endSteps = new Float32Array(quakeIndexes.length).fill(stepCount);
  const columnsPerDegreeByRow = new Float64Array(GRID_SIZE);

  // A hash table with linear probing, from voxel to latest point. Without a JIT compiler, a Map
  // takes most of the running time. It is at most half full, and cell 0 marks an empty slot.
  const slotMask = (1 << Math.ceil(Math.log2(2 * quakeIndexes.length + 1))) - 1;
  const slotCells = new Int32Array(slotMask + 1);
  const slotLayers = new Int32Array(slotMask + 1);
  const slotPointIndexes = new Int32Array(slotMask + 1);

  let pointCount = 0;
  let position = 0;
  for (let timeStep = 0; timeStep < stepCount; timeStep++) {
    const firstPointIndex = pointCount;
    for (const end = cumulativeCounts[timeStep]; position < end; position++) {
      const quakeIndex = quakeIndexes[position];
      const row = (lats[quakeIndex] * ROWS_PER_DEGREE + GRID_OFFSET) | 0;
      const columnsPerDegree = (columnsPerDegreeByRow[row] ||= getColumnsPerDegree(row));
      const column = (lons[quakeIndex] * columnsPerDegree + GRID_OFFSET) | 0;
      const layer = (depthsKm[quakeIndex] / VOXEL_DEPTH_KM + GRID_OFFSET) | 0;
      const cell = row * GRID_SIZE + column;

      let slot = ((row * 30_011) ^ (column * 19_373) ^ (layer * 8191)) & slotMask;
      while ((slotCells[slot] !== cell || slotLayers[slot] !== layer) && slotCells[slot] !== 0) {
        slot = (slot + 1) & slotMask;
      }

      if (slotCells[slot] === 0) {
        slotCells[slot] = cell;
        slotLayers[slot] = layer;
        slotPointIndexes[slot] = pointCount;
        strongestIndexes[pointCount] = quakeIndex;
        quakeCounts[pointCount++] = 1;
        continue;
      }
      const latestIndex = slotPointIndexes[slot];
      let pointIndex = latestIndex;
      if (latestIndex < firstPointIndex) {
        pointIndex = pointCount++;
        slotPointIndexes[slot] = pointIndex;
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
    quakeCounts: quakeCounts.slice(0, pointCount),
    startSteps: startSteps.slice(0, pointCount),
    endSteps: endSteps.slice(0, pointCount),
  };
}
