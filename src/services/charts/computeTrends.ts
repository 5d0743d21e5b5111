import type { QuakeSelection } from '../../types/catalog';
import type { TimeWindow } from '../../types/filter';
import type { SlicedTask } from '../../types/slicedTask';
import { binByMagnitude, type MagnitudeBin } from './binByMagnitude';
import { countByArea, type AreaCount } from './countByArea';
import { countByInterval, type IntervalCounts } from './countByInterval';
import { computeDepthExtent, type DepthExtent } from './plotDepthOverTime';

export interface Trends extends IntervalCounts {
  /** The time axis of every chart: `timeWindow` extended to whole intervals. */
  axisWindow: TimeWindow;
  depthExtent: DepthExtent;
  magnitudeBins: MagnitudeBin[];
  areaCounts: AreaCount[];
}

export function* computeTrends(
  selection: QuakeSelection,
  timeWindow: TimeWindow,
): SlicedTask<Trends> {
  const { interval, bins } = yield* countByInterval(selection, timeWindow);
  return {
    interval,
    bins,
    axisWindow: { start: bins[0].start, end: bins[bins.length - 1].end },
    depthExtent: yield* computeDepthExtent(selection),
    magnitudeBins: yield* binByMagnitude(selection),
    areaCounts: yield* countByArea(selection),
  };
}
