import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/services/time/durations';
import type { TimeWindow } from '../../../src/types/filter';
import type { Quake } from '../../../src/types/quake';
import { replayWorldQuakes } from './replayWorldQuakes';
import { SEISMIC_ZONES } from './seismicZones';
import { simulateHawaiiQuakes, simulateSwarm } from './simulateHawaiiQuakes';

const PUBLICATION_DELAY_MS = 3 * MINUTE_MS;
const REVIEW_DELAY_MS = 3 * HOUR_MS;
const INITIAL_SWARM_DURATION_MS = 6 * HOUR_MS;

/** Returns the version of `quake` that is current at `now`, if it is published yet. */
function publishQuake(quake: Quake, now: number): Quake[] {
  const ageMs = now - quake.time;
  if (ageMs < PUBLICATION_DELAY_MS) return [];
  if (ageMs < REVIEW_DELAY_MS) {
    return [{ ...quake, status: 'automatic', updated: quake.time + PUBLICATION_DELAY_MS }];
  }
  return [{ ...quake, status: 'reviewed', updated: quake.time + REVIEW_DELAY_MS }];
}

/** The live events behind the mock USGS routes. */
export class MockUsgs {
  /** A test sets this to false to serve only the quakes that it adds. */
  hasBackgroundQuakes = true;
  private addedQuakes: Quake[] = [];
  private readonly initialSwarm = simulateSwarm(SEISMIC_ZONES.deepPahala, {
    start: Date.now() - INITIAL_SWARM_DURATION_MS,
    end: Date.now() - PUBLICATION_DELAY_MS,
  });

  /** Publishes `quakes` at once. Each replaces an added quake with which it shares an id. */
  addQuakes(quakes: Quake[]): void {
    const replacedIds = new Set(quakes.flatMap((quake) => quake.ids));
    this.addedQuakes = [...this.addedQuakes.filter(({ id }) => !replacedIds.has(id)), ...quakes];
  }

  clearAddedQuakes(): void {
    this.addedQuakes = [];
  }

  /** Returns the quakes of at least the last `durationMs`. */
  listQuakes(now: number, durationMs = 30 * DAY_MS): Quake[] {
    if (!this.hasBackgroundQuakes) return this.addedQuakes;
    const timeWindow: TimeWindow = { start: now - durationMs, end: now };
    return [
      ...simulateHawaiiQuakes(timeWindow),
      ...this.initialSwarm,
      ...replayWorldQuakes(timeWindow),
    ]
      .flatMap((quake) => publishQuake(quake, now))
      .concat(this.addedQuakes);
  }
}
