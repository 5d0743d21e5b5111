import { sum } from 'd3-array';
import type { TraceName } from '../../../server/src/providers/tilt/plotLayout';
import { clampNumber } from '../../../src/services/geometry/clampNumber';
import { DAY_MS } from '../../../src/services/time/durations';
import type { TimeWindow } from '../../../src/types/filter';

export interface Deflation extends TimeWindow {
  dropMicrorad: number;
}

const INFLATION_MICRORAD_PER_DAY = 0.95;

/** The summit regains this share of a drop quickly, on top of the steady inflation. */
const REBOUND_FRACTION = 0.22;
const REBOUND_TIME_CONSTANT_MS = 1.5 * DAY_MS;

/** Together they change by less than 0.3 µrad in 3 hours, so that they fire no alert. */
const OSCILLATIONS = [
  { periodDays: 4.3, amplitudeMicrorad: 0.45 },
  { periodDays: 1.7, amplitudeMicrorad: 0.16 },
  { periodDays: 0.52, amplitudeMicrorad: 0.05 },
  { periodDays: 0.11, amplitudeMicrorad: 0.015 },
];

function computeOscillation(elapsedDays: number): number {
  return sum(
    OSCILLATIONS,
    ({ periodDays, amplitudeMicrorad }) =>
      amplitudeMicrorad * Math.sin((2 * Math.PI * elapsedDays) / periodDays),
  );
}

function computeDrop({ start, end, dropMicrorad }: Deflation, time: number): number {
  const progress = clampNumber((time - start) / (end - start), 0, 1);
  const rebound = 1 - Math.exp(-Math.max(0, time - end) / REBOUND_TIME_CONSTANT_MS);
  return dropMicrorad * (progress - REBOUND_FRACTION * rebound);
}

/** Returns the tilt in µrad of a summit that inflates steadily between `deflations`. */
export function simulateTilt(time: number, deflations: Deflation[]): Record<TraceName, number> {
  const elapsedDays = (time - deflations[0].end) / DAY_MS;
  const drop = sum(deflations, (deflation) => computeDrop(deflation, time));
  const trend = INFLATION_MICRORAD_PER_DAY * elapsedDays - drop;
  return {
    radial: trend + computeOscillation(elapsedDays),
    tangential: -0.09 * trend + 0.25 * computeOscillation(elapsedDays + 11),
  };
}
