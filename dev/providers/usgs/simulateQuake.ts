import { least } from 'd3-array';
import { randomExponential, randomNormal } from 'd3-random';
import {
  computeBearingDegrees,
  computeDistanceKm,
  KM_PER_DEGREE,
} from '../../../src/services/geometry/greatCircle';
import type { Coordinates } from '../../../src/types/geometry';
import type { Quake } from '../../../src/types/quake';
import { createQuake } from '../../factories/createQuake';
import type { SeismicZone } from './seismicZones';

const COMPLETENESS_MAGNITUDE = 1.5;
const MAX_MAGNITUDE = 6.2;

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** Spelled as in USGS place text. */
const TOWNS = [
  { name: 'Volcano', lat: 19.443, lon: -155.234 },
  { name: 'Pāhala', lat: 19.203, lon: -155.479 },
  { name: 'Naalehu', lat: 19.062, lon: -155.583 },
  { name: 'Leilani Estates', lat: 19.47, lon: -154.918 },
  { name: 'Hawaiian Ocean View', lat: 19.096, lon: -155.775 },
  { name: 'Captain Cook', lat: 19.497, lon: -155.922 },
  { name: 'Kailua-Kona', lat: 19.64, lon: -155.999 },
  { name: 'Waimea', lat: 20.023, lon: -155.673 },
  { name: 'Honoka‘a', lat: 20.079, lon: -155.467 },
  { name: 'Hilo', lat: 19.73, lon: -155.091 },
];

function describePlace(epicenter: Coordinates): string {
  const town = least(TOWNS, (candidate) => computeDistanceKm(candidate, epicenter)) ?? TOWNS[0];
  const direction = COMPASS_POINTS[Math.round(computeBearingDegrees(town, epicenter) / 22.5) % 16];
  return `${Math.round(computeDistanceKm(town, epicenter))} km ${direction} of ${town.name}, Hawaii`;
}

/** Draws a quake in `zone`, with a Gutenberg-Richter magnitude (b = 1), from the source `random`. */
export function simulateQuake(
  zone: SeismicZone,
  random: () => number,
  overrides: Partial<Quake>,
): Quake {
  const drawNormal = randomNormal.source(random)();
  const fraction = random();
  const drawDegrees = (from: number, to: number): number => {
    const scatterDegrees = (drawNormal() * zone.scatterKm) / KM_PER_DEGREE;
    return Number((from + (to - from) * fraction + scatterDegrees).toFixed(5));
  };
  const epicenter = {
    lat: drawDegrees(zone.from.lat, zone.to.lat),
    lon: drawDegrees(zone.from.lon, zone.to.lon),
  };
  const mag = COMPLETENESS_MAGNITUDE + randomExponential.source(random)(Math.LN10)();
  return createQuake({
    ...epicenter,
    depthKm: Number((zone.meanDepthKm + drawNormal() * zone.depthScatterKm).toFixed(2)),
    mag: Number(Math.min(mag, MAX_MAGNITUDE).toFixed(2)),
    magType: mag < 2 ? 'md' : 'ml',
    place: describePlace(epicenter),
    ...overrides,
  });
}
