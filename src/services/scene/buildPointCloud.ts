import type { TimeWindow } from '../../types/filter';
import type { BoundingBox } from '../../types/geometry';
import type { PointCloud, PointStates, QuakeColumns } from '../../types/scene';
import { HOUR_MS } from '../time/durations';
import { binIntoVoxels } from './binIntoVoxels';
import { computeDrawOrder } from './computeDrawOrder';
import { countByTimeStep } from './timeSteps';

// A worklet captures other worklets when it is defined, so each one follows those that it calls.

export const MAX_UNGROUPED_COUNT = 5000;

type DrawableQuakes = { drawnIndexes: Uint32Array } & Pick<
  PointCloud,
  'outsideCount' | 'unknownDepthCount' | 'maxDepthKm' | 'strongestQuakeIndex'
>;

function selectDrawableQuakes(
  { lats, lons, depthsKm, magnitudes }: QuakeColumns,
  quakeIndexes: Uint32Array,
  { minLat, maxLat, minLon, maxLon }: BoundingBox,
): DrawableQuakes {
  'worklet';
  const totalCount = quakeIndexes.length;
  const drawnIndexes = new Uint32Array(totalCount);
  let drawnCount = 0;
  let outsideCount = 0;
  let maxDepthKm = -Infinity;
  let strongestQuakeIndex: number | null = null;

  for (let position = 0; position < totalCount; position++) {
    const quakeIndex = quakeIndexes[position];
    const lat = lats[quakeIndex];
    const lon = lons[quakeIndex];
    const depthKm = depthsKm[quakeIndex];
    if (lat < minLat || lat > maxLat || lon < minLon || lon > maxLon) {
      outsideCount++;
      continue;
    }
    if (Number.isNaN(depthKm)) continue;
    drawnIndexes[drawnCount++] = quakeIndex;
    if (depthKm > maxDepthKm) maxDepthKm = depthKm;
    if (strongestQuakeIndex === null || magnitudes[quakeIndex] >= magnitudes[strongestQuakeIndex]) {
      strongestQuakeIndex = quakeIndex;
    }
  }

  return {
    drawnIndexes: drawnIndexes.slice(0, drawnCount),
    outsideCount,
    unknownDepthCount: totalCount - drawnCount - outsideCount,
    maxDepthKm,
    strongestQuakeIndex,
  };
}

/** Spans the quakes, and at least an hour so that the time steps differ. */
function getTimeWindow(times: Float64Array, quakeIndexes: Uint32Array): TimeWindow {
  'worklet';
  if (quakeIndexes.length === 0) return { start: 0, end: HOUR_MS };
  const end = times[quakeIndexes[quakeIndexes.length - 1]];
  return { start: Math.min(times[quakeIndexes[0]], end - HOUR_MS), end };
}

function createQuakePoints(quakeIndexes: Uint32Array, cumulativeCounts: Uint32Array): PointStates {
  'worklet';
  const startSteps = new Float32Array(quakeIndexes.length);
  for (let timeStep = 1; timeStep < cumulativeCounts.length; timeStep++) {
    startSteps.fill(timeStep, cumulativeCounts[timeStep - 1], cumulativeCounts[timeStep]);
  }
  return {
    quakeIndexes,
    quakeCounts: new Float32Array(quakeIndexes.length).fill(1),
    startSteps,
    endSteps: new Float32Array(quakeIndexes.length).fill(cumulativeCounts.length),
  };
}

/** Builds the vertex attributes for the quakes inside `bbox` whose depth is known. */
export function buildPointCloud(
  columns: QuakeColumns,
  quakeIndexes: Uint32Array,
  bbox: BoundingBox,
): PointCloud {
  'worklet';
  const { drawnIndexes, outsideCount, unknownDepthCount, maxDepthKm, strongestQuakeIndex } =
    selectDrawableQuakes(columns, quakeIndexes, bbox);
  const timeWindow = getTimeWindow(columns.times, drawnIndexes);
  const cumulativeCounts = countByTimeStep(columns.times, drawnIndexes, timeWindow);
  const isGrouped = drawnIndexes.length > MAX_UNGROUPED_COUNT;
  const points = isGrouped
    ? binIntoVoxels(columns, drawnIndexes, cumulativeCounts)
    : createQuakePoints(drawnIndexes, cumulativeCounts);

  const pointCount = points.quakeIndexes.length;
  const hypocenters = new Float32Array(pointCount * 3);
  const magnitudes = new Float32Array(pointCount);
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    const quakeIndex = points.quakeIndexes[pointIndex];
    hypocenters[pointIndex * 3] = columns.lons[quakeIndex];
    hypocenters[pointIndex * 3 + 1] = columns.lats[quakeIndex];
    hypocenters[pointIndex * 3 + 2] = columns.depthsKm[quakeIndex];
    magnitudes[pointIndex] = columns.magnitudes[quakeIndex];
  }

  return {
    ...points,
    hypocenters,
    magnitudes,
    drawOrder: computeDrawOrder(magnitudes),
    isGrouped,
    timeWindow,
    cumulativeCounts,
    drawnCount: drawnIndexes.length,
    outsideCount,
    unknownDepthCount,
    maxDepthKm,
    strongestQuakeIndex,
  };
}
