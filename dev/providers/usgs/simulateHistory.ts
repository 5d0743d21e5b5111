import { bisectRight, cumsum, sum } from 'd3-array';
import { randomExponential, randomLcg } from 'd3-random';
import type { TimeWindow } from '../../../src/types/filter';
import type { Quake } from '../../../src/types/quake';
import { SEISMIC_ZONES, type SeismicZone } from './seismicZones';
import { simulateQuake } from './simulateQuake';

const MAX_MAGNITUDE = 7.2;
/** The share of an era's quakes that occur in its `activeZones`. */
const ACTIVE_ZONE_SHARE = 0.75;
/** Decorrelates consecutive seeds (Knuth's multiplicative hash). */
const SEED_MULTIPLIER = 2654435761;

interface Era {
  startDate: string;
  /** The era's share of all quakes, relative to the other weights. */
  weight: number;
  /** The smallest magnitude that the network of the time detected. */
  minMagnitude: number;
  activeZones?: SeismicZone[];
}

const { kilaueaSummit, eastRift, southFlank, deepPahala, maunaLoa } = SEISMIC_ZONES;

/** Each era lasts until the next one. Detection improves over time, and crises raise the rate. */
const ERAS: Era[] = [
  { startDate: '1900-02-01', weight: 0.4, minMagnitude: 4 },
  { startDate: '1960-01-01', weight: 8, minMagnitude: 2.4 },
  { startDate: '1975-11-29', weight: 3, minMagnitude: 2.4, activeZones: [southFlank] },
  { startDate: '1976-03-01', weight: 32, minMagnitude: 1.9 },
  { startDate: '2000-01-01', weight: 40, minMagnitude: 1.5 },
  {
    startDate: '2018-05-01',
    weight: 34,
    minMagnitude: 1.9,
    activeZones: [kilaueaSummit, eastRift, southFlank],
  },
  { startDate: '2018-08-05', weight: 22, minMagnitude: 1.5, activeZones: [deepPahala] },
  { startDate: '2022-09-20', weight: 3.6, minMagnitude: 1.5, activeZones: [maunaLoa] },
  { startDate: '2022-12-11', weight: 17, minMagnitude: 1.5 },
];

const ZONES = Object.values(SEISMIC_ZONES);
const CUMULATIVE_RATES = cumsum(ZONES, (zone) => zone.quakesPerDay);
const TOTAL_WEIGHT = sum(ERAS, (era) => era.weight);

/** Rounding the cumulative count makes the eras add up to exactly `totalCount`. */
function countQuakesBefore(eraIndex: number, totalCount: number): number {
  const weight = sum(ERAS.slice(0, eraIndex), (era) => era.weight);
  return Math.round((totalCount * weight) / TOTAL_WEIGHT);
}

function drawZone({ activeZones }: Era, random: () => number): SeismicZone {
  if (activeZones && random() < ACTIVE_ZONE_SHARE) {
    return activeZones[Math.floor(random() * activeZones.length)];
  }
  return ZONES[bisectRight(CUMULATIVE_RATES, random() * CUMULATIVE_RATES[ZONES.length - 1])];
}

/**
 * Yields, oldest first, the part of a seeded history from 1900 to `history.endTime` that matches
 * the query. A quake is built only when it is requested, so a page costs the same in any history.
 */
export function* simulateHistory(
  history: { quakeCount: number; endTime: number },
  timeWindow: TimeWindow,
  minMagnitude: number,
): Generator<Quake> {
  for (const [eraIndex, era] of ERAS.entries()) {
    const nextEra = ERAS.at(eraIndex + 1);
    const eraStart = Date.parse(era.startDate);
    const eraEnd = nextEra ? Date.parse(nextEra.startDate) : history.endTime;
    const quakeCount =
      countQuakesBefore(eraIndex + 1, history.quakeCount) -
      countQuakesBefore(eraIndex, history.quakeCount);
    const intervalMs = (eraEnd - eraStart) / quakeCount;

    const firstIndex = Math.max(0, Math.floor((timeWindow.start - eraStart) / intervalMs));
    for (let index = firstIndex; index < quakeCount; index++) {
      const serialNumber = (70 + eraIndex) * 1_000_000 + index;
      const random = randomLcg(Math.imul(serialNumber, SEED_MULTIPLIER) >>> 0);
      const time = Math.floor(eraStart + (index + random()) * intervalMs);
      if (time > timeWindow.end) return;
      const drawnMagnitude = era.minMagnitude + randomExponential.source(random)(Math.LN10)();
      const mag = Number(Math.min(drawnMagnitude, MAX_MAGNITUDE).toFixed(2));
      if (time < timeWindow.start || mag < minMagnitude) continue;
      yield simulateQuake(drawZone(era, random), random, { id: `hv${serialNumber}`, time, mag });
    }
  }
}
