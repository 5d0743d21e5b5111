import { DAY_MS } from '../../src/services/time/durations';
import type { Quake } from '../../src/types/quake';
import { simulateHawaiiQuakes } from '../providers/usgs/simulateHawaiiQuakes';

const END_TIME = Date.UTC(2026, 0, 1);
/** Below the simulated rate, so that the window always holds enough quakes. */
const MIN_QUAKES_PER_DAY = 54;

/** Returns the same `count` quakes with realistic geography on every call, newest first. */
export function simulateQuakes(count: number): Quake[] {
  const start = END_TIME - (Math.ceil(count / MIN_QUAKES_PER_DAY) + 5) * DAY_MS;
  return simulateHawaiiQuakes({ start, end: END_TIME })
    .sort((first, second) => second.time - first.time)
    .slice(0, count);
}
