import type { TimeWindow } from '../../types/filter';
import { clampNumber } from '../geometry/clampNumber';

/** The time slider has the positions 0 to `LAST_TIME_STEP`, evenly spaced in time. */
export const LAST_TIME_STEP = 300;

export function getStepTime(timeStep: number, timeWindow: TimeWindow): number {
  'worklet';
  return timeWindow.start + (timeWindow.end - timeWindow.start) * (timeStep / LAST_TIME_STEP);
}

export function getNearestTimeStep(time: number, { start, end }: TimeWindow): number {
  return Math.round(clampNumber((time - start) / (end - start), 0, 1) * LAST_TIME_STEP);
}

/** Returns how many of `quakeIndexes`, which ascend in time, occur up to each time step. */
export function countByTimeStep(
  times: Float64Array,
  quakeIndexes: Uint32Array,
  timeWindow: TimeWindow,
): Uint32Array {
  'worklet';
  const cumulativeCounts = new Uint32Array(LAST_TIME_STEP + 1);
  let low = 0;
  for (let timeStep = 0; timeStep <= LAST_TIME_STEP; timeStep++) {
    const stepTime = getStepTime(timeStep, timeWindow);
    // A binary search; a worklet cannot call d3's.
    let high = quakeIndexes.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (times[quakeIndexes[middle]] <= stepTime) low = middle + 1;
      else high = middle;
    }
    cumulativeCounts[timeStep] = low;
  }
  return cumulativeCounts;
}
