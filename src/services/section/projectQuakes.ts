import type { QuakeSelection } from '../../types/catalog';
import type { SlicedTask } from '../../types/slicedTask';
import { computeBoundingBox } from '../geometry/boundingBox';
import { processInSlices } from '../scheduling/slicedTasks';
import { getSwathCorners } from './createLineProjection';
import type { SectionLayout } from './createSectionLayout';
import { createHypocenterGrid, type HypocenterGrid } from './hypocenterGrid';

/** Keeps a quake on the swath's edge inside its bounding box despite rounding. */
const BBOX_MARGIN_DEGREES = 1e-9;

export interface ProjectedQuakes {
  hypocenters: HypocenterGrid;
  /** The number of epicenters in each 1 dp column of the plot. */
  epicenterCounts: Uint32Array;
  /** Every quake in the swath, including those of the next two counts. */
  swathCount: number;
  unknownDepthCount: number;
  outOfRangeCount: number;
}

/**
 * Adds rows [start, end) of the selection to `result`. Hermes has no JIT compiler, so the loop reads
 * only locals and calls no function for a plotted quake; `| 0` truncates.
 */
function projectSlice(
  { catalog: { lats, lons, depthsKm, magnitudes }, quakeIndexes }: QuakeSelection,
  { line, projection, size: { width }, topKm, horizontalDpPerKm, verticalDpPerKm }: SectionLayout,
  [start, end]: [number, number],
  result: ProjectedQuakes,
): void {
  const { startLat, startLon, widthKm, maxDepthKm } = line;
  const { alongPerLat, alongPerLon, acrossPerLat, acrossPerLon } = projection.coefficients;
  const { epicenterCounts, hypocenters } = result;
  const { cellSide, columnCount, quakeCounts, strongestIndexes, occupiedCells } = hypocenters;
  const swathCorners = getSwathCorners(projection, widthKm);
  const { minLat, maxLat, minLon, maxLon } = computeBoundingBox(swathCorners, BBOX_MARGIN_DEGREES);
  const lineAcrossKm = startLat * acrossPerLat + startLon * acrossPerLon;
  const minAcrossKm = lineAcrossKm - widthKm / 2;
  const maxAcrossKm = lineAcrossKm + widthKm / 2;
  const xPerLat = alongPerLat * horizontalDpPerKm;
  const xPerLon = alongPerLon * horizontalDpPerKm;
  const startX = startLat * xPerLat + startLon * xPerLon;
  const rowsPerKm = verticalDpPerKm / cellSide;
  let { swathCount } = result;
  let { occupiedCount } = hypocenters;

  for (let position = start; position < end; position++) {
    const quakeIndex = quakeIndexes[position];
    // The bounding box rejects most quakes outside the swath without any arithmetic.
    const lon = lons[quakeIndex];
    if (lon < minLon || lon > maxLon) continue;
    const lat = lats[quakeIndex];
    if (lat < minLat || lat > maxLat) continue;
    const acrossKm = lat * acrossPerLat + lon * acrossPerLon;
    if (acrossKm < minAcrossKm || acrossKm > maxAcrossKm) continue;
    const x = lat * xPerLat + lon * xPerLon - startX;
    if (x < 0 || x > width) continue;

    swathCount += 1;
    epicenterCounts[x | 0] += 1;
    const depthKm = depthsKm[quakeIndex];
    if (!(depthKm >= topKm && depthKm <= maxDepthKm)) {
      result[Number.isNaN(depthKm) ? 'unknownDepthCount' : 'outOfRangeCount']++;
      continue;
    }

    const cellIndex = (((depthKm - topKm) * rowsPerKm) | 0) * columnCount + ((x / cellSide) | 0);
    const previousCount = quakeCounts[cellIndex];
    quakeCounts[cellIndex] = previousCount + 1;
    if (previousCount === 0) {
      occupiedCells[occupiedCount++] = cellIndex;
      strongestIndexes[cellIndex] = quakeIndex;
    } else if (magnitudes[quakeIndex] > magnitudes[strongestIndexes[cellIndex]]) {
      strongestIndexes[cellIndex] = quakeIndex;
    }
  }
  result.swathCount = swathCount;
  hypocenters.occupiedCount = occupiedCount;
}

/** Projects the quakes of the swath onto the plot and bins them, in one pass over the columns. */
export function* projectQuakes(
  selection: QuakeSelection,
  layout: SectionLayout,
): SlicedTask<ProjectedQuakes> {
  const result = {
    hypocenters: createHypocenterGrid(layout.size),
    epicenterCounts: new Uint32Array(Math.floor(layout.size.width) + 1),
    swathCount: 0,
    unknownDepthCount: 0,
    outOfRangeCount: 0,
  };
  yield* processInSlices(selection.quakeIndexes.length, (start, end) =>
    projectSlice(selection, layout, [start, end], result),
  );
  return result;
}
