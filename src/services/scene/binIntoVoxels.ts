import type { PointStates, QuakeColumns } from '../../types/scene';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/greatCircle';

export const VOXEL_WIDTH_KM = 2;
/** `binIntoVoxels` uses the whole kilometers of a depth as its layer. */
export const VOXEL_DEPTH_KM = 1;

const ROWS_PER_DEGREE = KM_PER_DEGREE / VOXEL_WIDTH_KM;
// These offsets make every grid index positive, so that `| 0` rounds down without a function call.
const EQUATOR_ROW = Math.ceil(90 * ROWS_PER_DEGREE) + 1;
/** Applies to columns and layers. A column fits in 15 bits. */
const GRID_OFFSET = 2 ** 14;
/** Skips the adjacent slots that a cell's layers occupy. An odd stride reaches every slot. */
const PROBE_STRIDE = 257;

function getColumnsPerDegree(row: number): number {
  'worklet';
  return ROWS_PER_DEGREE * Math.cos(((row - EQUATOR_ROW) / ROWS_PER_DEGREE) * RADIANS_PER_DEGREE);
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
  const quakeCounts = new Int32Array(quakeIndexes.length).fill(1);
  const startSteps = new Float32Array(quakeIndexes.length);
  const endSteps = new Float32Array(quakeIndexes.length).fill(stepCount);
  const columnsPerDegreeByRow = new Float64Array(2 * EQUATOR_ROW);
  // An interpreter reads a local faster than a module constant.
  const rowsPerDegree = ROWS_PER_DEGREE;
  const equatorRow = EQUATOR_ROW;
  const gridOffset = GRID_OFFSET;
  // Distinguishes 1,024 km of depth; a catalog spans at most 810 km.
  const layerBitCount = 10;
  const layerMask = (1 << layerBitCount) - 1;

  // A hash table with linear probing, from voxel to latest point. Without a JIT compiler, a Map
  // takes most of the running time. It is at most half full, and cell 0 marks an empty slot.
  const slotMask = (1 << Math.ceil(Math.log2(2 * quakeIndexes.length + 1))) - 1;
  const slotCells = new Int32Array(slotMask + 1);
  // An entry holds the point index above the layer's bits, which saves a cache miss per quake.
  const slotEntries = new Int32Array(slotMask + 1);

  let pointCount = 0;
  let position = 0;
  for (let timeStep = 0; timeStep < stepCount; timeStep++) {
    const firstPointIndex = pointCount;
    for (const end = cumulativeCounts[timeStep]; position < end; position++) {
      const quakeIndex = quakeIndexes[position];
      const row = (lats[quakeIndex] * rowsPerDegree + equatorRow) | 0;
      const columnsPerDegree = (columnsPerDegreeByRow[row] ||= getColumnsPerDegree(row));
      const column = (lons[quakeIndex] * columnsPerDegree + gridOffset) | 0;
      const layer = (depthsKm[quakeIndex] + gridOffset) & layerMask;
      const cell = (row << 15) | column;

      let slot = (row * 30_011 + column * 19_373 + layer) & slotMask;
      let slotCell = slotCells[slot];
      while (slotCell !== 0 && (slotCell !== cell || (slotEntries[slot] & layerMask) !== layer)) {
        slot = (slot + PROBE_STRIDE) & slotMask;
        slotCell = slotCells[slot];
      }

      if (slotCell === 0) {
        slotCells[slot] = cell;
        slotEntries[slot] = (pointCount << layerBitCount) | layer;
        strongestIndexes[pointCount++] = quakeIndex;
        continue;
      }
      const latestIndex = slotEntries[slot] >>> layerBitCount;
      let pointIndex = latestIndex;
      if (latestIndex < firstPointIndex) {
        pointIndex = pointCount++;
        slotEntries[slot] = (pointIndex << layerBitCount) | layer;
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
    startSteps: startSteps.slice(0, pointCount),
    endSteps: endSteps.slice(0, pointCount),
  };
}
