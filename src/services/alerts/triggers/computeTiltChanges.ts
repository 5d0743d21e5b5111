import { bisectCenter, median } from 'd3-array';
import type { TiltChange } from '../../../types/alertEvent';
import type { TiltSample } from '../../../types/observatory';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';

export const TILT_WINDOW_HOURS = 3;

/** The median of this many samples removes the spikes that earthquakes cause. */
const MEDIAN_SAMPLE_COUNT = 5;
const MAX_WINDOW_ERROR_MS = 30 * MINUTE_MS;

/** `samples` must come from one plot, oldest first. A window that starts in a data gap is omitted. */
export function computeTiltChanges(samples: TiltSample[]): TiltChange[] {
  const times = samples.slice(MEDIAN_SAMPLE_COUNT - 1).map(({ time }) => time);
  const medians = times.map(
    (_, index) =>
      median(
        samples.slice(index, index + MEDIAN_SAMPLE_COUNT),
        (sample) => sample.radialMicrorad,
      ) ?? NaN,
  );
  return times.flatMap((time, index) => {
    const startTime = time - TILT_WINDOW_HOURS * HOUR_MS;
    const startIndex = bisectCenter(times, startTime);
    if (Math.abs(times[startIndex] - startTime) > MAX_WINDOW_ERROR_MS) return [];
    return { time, deltaMicrorad: medians[index] - medians[startIndex] };
  });
}
