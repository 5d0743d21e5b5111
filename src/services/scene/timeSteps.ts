import type { TimeWindow } from '../../types/filter';
import { clampNumber } from '../geometry/clampNumber';

/** The time slider has the positions 0 to `LAST_TIME_STEP`, evenly spaced in time. */
export const LAST_TIME_STEP = 300;

export function getStepTime(timeStep: number, timeWindow: TimeWindow): number {
  return timeWindow.start + (timeWindow.end - timeWindow.start) * (timeStep / LAST_TIME_STEP);
}

export function getNearestTimeStep(time: number, { start, end }: TimeWindow): number {
  return Math.round(clampNumber((time - start) / (end - start), 0, 1) * LAST_TIME_STEP);
}

/** Returns how many of `quakeIndexes`, which ascend in time, occur up to each time step. */
export function countByTimeStep(
  times: Float64Array,
  quakeIndexes: Uint32Array,
  { start, end }: TimeWindow,
): Uint32Array {
  'worklet';
  const cumulativeCounts = new Uint32Array(LAST_TIME_STEP + 1);
  const totalCount = quakeIndexes.length;
  // A jump search, whose best stride is the square root of the mean count per step.
  const stride = Math.ceil(Math.sqrt(totalCount / LAST_TIME_STEP));
  const durationMs = end - start;
  let count = 0;
  for (let timeStep = 0; timeStep <= LAST_TIME_STEP; timeStep++) {
    // `getStepTime`, inlined.
    const stepTime = start + durationMs * (timeStep / LAST_TIME_STEP);
    while (count + stride < totalCount && times[quakeIndexes[count + stride]] <= stepTime) {
      count += stride;
    }
    while (count < totalCount && times[quakeIndexes[count]] <= stepTime) count++;
    cumulativeCounts[timeStep] = count;
  }
  return cumulativeCounts;
}
