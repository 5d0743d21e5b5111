import { nice } from 'd3-array';
import type { QuakeSelection } from '../../types/catalog';
import type { PlotDot } from '../../types/chart';
import type { TimeWindow } from '../../types/filter';
import type { Size } from '../../types/geometry';
import type { SlicedTask } from '../../types/slicedTask';
import { processInSlices } from '../scheduling/slicedTasks';
import { createDotGrid } from './createDotGrid';

const MIN_AXIS_DEPTH_KM = 10;

export interface DepthExtent {
  /** The bounds of a depth axis that holds every known depth. */
  topKm: number;
  bottomKm: number;
  unknownCount: number;
}

export function* computeDepthExtent({
  catalog: { depthsKm },
  quakeIndexes,
}: QuakeSelection): SlicedTask<DepthExtent> {
  let topKm = 0;
  let maxDepthKm = MIN_AXIS_DEPTH_KM;
  let unknownCount = 0;
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const depthKm = depthsKm[quakeIndexes[position]];
      if (depthKm < topKm) topKm = depthKm;
      else if (depthKm > maxDepthKm) maxDepthKm = depthKm;
      else if (Number.isNaN(depthKm)) unknownCount++;
    }
  });
  return { topKm, bottomKm: nice(0, maxDepthKm, 10)[1], unknownCount };
}

/** Positions the quakes of known depth by time and depth, binned so that the dots are bounded. */
export function* plotDepthOverTime(
  { catalog, quakeIndexes }: QuakeSelection,
  { timeWindow, extent, plotSize }: { timeWindow: TimeWindow; extent: DepthExtent; plotSize: Size },
): SlicedTask<PlotDot[]> {
  const { times, depthsKm, magnitudes } = catalog;
  const dpPerMs = plotSize.width / Math.max(1, timeWindow.end - timeWindow.start);
  const dpPerKm = plotSize.height / (extent.bottomKm - extent.topKm);
  const grid = createDotGrid(plotSize, magnitudes);
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const quakeIndex = quakeIndexes[position];
      const x = (times[quakeIndex] - timeWindow.start) * dpPerMs;
      grid.addQuake(x, (depthsKm[quakeIndex] - extent.topKm) * dpPerKm, quakeIndex);
    }
  });
  return grid.listDots();
}
