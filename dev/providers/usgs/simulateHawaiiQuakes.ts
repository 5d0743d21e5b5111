import { range } from 'd3-array';
import { randomLcg, randomPoisson } from 'd3-random';
import { DAY_MS } from '../../../src/services/time/durations';
import type { TimeWindow } from '../../../src/types/filter';
import type { Quake } from '../../../src/types/quake';
import { SEISMIC_ZONES, type SeismicZone } from './seismicZones';
import { simulateQuake } from './simulateQuake';

const SWARM_QUAKE_COUNT = 18;
/** Decorrelates consecutive seeds (Knuth's multiplicative hash). */
const SEED_MULTIPLIER = 2654435761;

/** Each UTC day is its own seed, so every request and every run gets the same quakes for it. */
function simulateDay(dayIndex: number): Quake[] {
  const random = randomLcg(Math.imul(dayIndex, SEED_MULTIPLIER) >>> 0);
  return Object.values(SEISMIC_ZONES)
    .flatMap((zone) => range(randomPoisson.source(random)(zone.quakesPerDay)()).map(() => zone))
    .map((zone, quakeNumber) =>
      simulateQuake(zone, random, {
        id: `hv${dayIndex * 1000 + quakeNumber}`,
        time: Math.floor((dayIndex + random()) * DAY_MS),
      }),
    );
}

/** Returns the background seismicity of every day that `timeWindow` touches. */
export function simulateHawaiiQuakes({ start, end }: TimeWindow): Quake[] {
  return range(Math.floor(start / DAY_MS), Math.floor(end / DAY_MS) + 1).flatMap(simulateDay);
}

/** Returns a tight cluster at the start of the segment of `zone`. */
export function simulateSwarm(zone: SeismicZone, { start, end }: TimeWindow): Quake[] {
  const random = randomLcg(0.42);
  const swarmZone = { ...zone, to: zone.from, scatterKm: 1 };
  return range(SWARM_QUAKE_COUNT).map(() => {
    const time = Math.floor(start + (end - start) * random());
    return simulateQuake(swarmZone, random, { id: `hv${time}`, time });
  });
}
