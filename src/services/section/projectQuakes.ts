import type { QuakeSelection } from '../../types/catalog';
import type { SlicedTask } from '../../types/slicedTask';
import { createDotGrid, type DotGrid } from '../charts/createDotGrid';
import { processInSlices } from '../scheduling/slicedTasks';
import type { SectionLayout } from './createSectionLayout';

export interface ProjectedQuakes {
  hypocenters: DotGrid;
  /** The number of epicenters in each 1 dp column of the plot. */
  epicenterCounts: Uint32Array;
  /** Every quake in the swath, including those of the next two counts. */
  swathCount: number;
  unknownDepthCount: number;
  outOfRangeCount: number;
}

/** Adds rows [start, end) of the selection to `result`. Locals keep the loop fast without a JIT. */
function projectSlice(
  { catalog: { lats, lons, depthsKm }, quakeIndexes }: QuakeSelection,
  { line, projection, topKm, horizontalDpPerKm, verticalDpPerKm }: SectionLayout,
  [start, end]: [number, number],
  result: ProjectedQuakes,
): void {
  const { startLat, startLon, maxDepthKm } = line;
  const { lengthKm } = projection;
  const { alongPerLat, alongPerLon, acrossPerLat, acrossPerLon } = projection.coefficients;
  const { epicenterCounts } = result;
  const { addQuake } = result.hypocenters;
  const maxAcrossKm = line.widthKm / 2;
  const minAcrossKm = -maxAcrossKm;
  let swathCount = 0;

  for (let position = start; position < end; position++) {
    const quakeIndex = quakeIndexes[position];
    const latOffset = lats[quakeIndex] - startLat;
    const lonOffset = lons[quakeIndex] - startLon;
    const acrossKm = latOffset * acrossPerLat + lonOffset * acrossPerLon;
    if (acrossKm > maxAcrossKm || acrossKm < minAcrossKm) continue;
    const alongKm = latOffset * alongPerLat + lonOffset * alongPerLon;
    if (alongKm < 0 || alongKm > lengthKm) continue;

    const x = alongKm * horizontalDpPerKm;
    const depthKm = depthsKm[quakeIndex];
    swathCount++;
    epicenterCounts[x | 0]++;
    if (depthKm >= topKm && depthKm <= maxDepthKm) {
      addQuake(x, (depthKm - topKm) * verticalDpPerKm, quakeIndex);
    } else if (Number.isNaN(depthKm)) {
      result.unknownDepthCount++;
    } else {
      result.outOfRangeCount++;
    }
  }
  result.swathCount += swathCount;
}

/** Projects the quakes of the swath onto the plot and bins them, in one pass over the columns. */
export function* projectQuakes(
  selection: QuakeSelection,
  layout: SectionLayout,
): SlicedTask<ProjectedQuakes> {
  // The extra dp retains a quake on the far edge of an axis despite floating-point rounding.
  const gridSize = { width: layout.size.width + 1, height: layout.size.height + 1 };
  const result = {
    hypocenters: createDotGrid(gridSize, selection.catalog.magnitudes),
    epicenterCounts: new Uint32Array(Math.ceil(gridSize.width)),
    swathCount: 0,
    unknownDepthCount: 0,
    outOfRangeCount: 0,
  };
  yield* processInSlices(selection.quakeIndexes.length, (start, end) =>
    projectSlice(selection, layout, [start, end], result),
  );
  return result;
}
