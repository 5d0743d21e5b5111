import { extent, median, pairs } from 'd3-array';
import type { TiltSample } from '../../types/observatory';

const MIN_ANNOTATED_MICRORAD = 1;
const MIN_ANNOTATED_RANGE_FRACTION = 0.25;
const MAX_ANNOTATION_COUNT = 3;

/** Ordinary deflation-inflation cycles are smaller; fountaining episodes are larger. */
const LARGE_DEFLATION_MICRORAD = 5;

/** A period of inflation (positive change) or deflation (negative change). */
export interface TiltTrend {
  from: TiltSample;
  to: TiltSample;
  changeMicrorad: number;
}

export interface TiltRecovery {
  deflation: TiltTrend;
  regainedMicrorad: number;
  /** Exceeds 1 once the summit is more inflated than before the deflation. */
  fraction: number;
}

/** A running median of three removes earthquake spikes and barely lowers a sharp extreme. */
function removeSpikes(samples: TiltSample[]): TiltSample[] {
  return samples.map((sample, index) => {
    if (index === 0 || index === samples.length - 1) return sample;
    const radialMicrorad = median(
      samples.slice(index - 1, index + 2),
      (neighbor) => neighbor.radialMicrorad,
    );
    return { ...sample, radialMicrorad: radialMicrorad ?? sample.radialMicrorad };
  });
}

/** Returns alternating trends, each ended by a reversal of at least `minChangeMicrorad`. */
function findTiltTrends(samples: TiltSample[], minChangeMicrorad: number): TiltTrend[] {
  const turningPoints: TiltSample[] = [];
  let [lowest, highest] = [samples[0], samples[0]];
  let direction: 'rising' | 'falling' | null = null;
  for (const sample of removeSpikes(samples)) {
    const value = sample.radialMicrorad;
    if (value <= lowest.radialMicrorad) lowest = sample;
    if (value >= highest.radialMicrorad) highest = sample;
    if (direction !== 'rising' && value - lowest.radialMicrorad >= minChangeMicrorad) {
      turningPoints.push(lowest);
      direction = 'rising';
      highest = sample;
    } else if (direction !== 'falling' && highest.radialMicrorad - value >= minChangeMicrorad) {
      turningPoints.push(highest);
      direction = 'falling';
      lowest = sample;
    }
  }
  if (direction) turningPoints.push(direction === 'rising' ? highest : lowest);
  return pairs(turningPoints, (from, to) => ({
    from,
    to,
    changeMicrorad: to.radialMicrorad - from.radialMicrorad,
  }));
}

/** Returns the latest trends that are large for the range of `samples`, oldest first. */
export function findAnnotatedTrends(samples: TiltSample[]): TiltTrend[] {
  const [minValue = 0, maxValue = 0] = extent(samples, (sample) => sample.radialMicrorad);
  const minChange = Math.max(
    MIN_ANNOTATED_MICRORAD,
    (maxValue - minValue) * MIN_ANNOTATED_RANGE_FRACTION,
  );
  return findTiltTrends(samples, minChange).slice(-MAX_ANNOTATION_COUNT);
}

/** Returns null unless `samples` contains a large deflation, its start included. */
export function computeTiltRecovery(samples: TiltSample[]): TiltRecovery | null {
  const deflation = findTiltTrends(samples, LARGE_DEFLATION_MICRORAD)
    .filter(({ from, changeMicrorad }) => changeMicrorad < 0 && from.time > samples[0].time)
    .at(-1);
  if (!deflation) return null;
  const latestMicrorad = samples[samples.length - 1].radialMicrorad;
  const regainedMicrorad = Math.max(0, latestMicrorad - deflation.to.radialMicrorad);
  return { deflation, regainedMicrorad, fraction: regainedMicrorad / -deflation.changeMicrorad };
}
