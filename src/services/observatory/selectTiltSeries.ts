import { greatest } from 'd3-array';
import type { TiltReport, TiltSample, TiltSeries } from '../../types/observatory';
import { HOUR_MS } from '../time/durations';

const MAX_TILT_AGE_MS = HOUR_MS;

function getLastTime(samples: TiltSample[]): number {
  return samples[samples.length - 1].time;
}

export function createTiltSeries(samples: TiltSample[], now: number): TiltSeries {
  return { samples, isStale: now - getLastTime(samples) > MAX_TILT_AGE_MS };
}

/**
 * Returns the samples of the 2-day plot, or of the week plot if only that one is current. If both
 * are stale it returns the newer one. The month plot is too coarse for alerts.
 */
export function selectTiltSeries({ plots }: TiltReport, now: number): TiltSeries | null {
  const candidates = plots
    .filter(({ id, samples }) => id !== 'month' && samples.length > 0)
    .map(({ samples }) => createTiltSeries(samples, now));
  return (
    candidates.find(({ isStale }) => !isStale) ??
    greatest(candidates, ({ samples }) => getLastTime(samples)) ??
    null
  );
}
