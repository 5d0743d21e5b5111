import { computeBearingDegrees, computeDistanceKm } from './greatCircle';

it.each([
  ['the equator to a pole', { lat: 0, lon: 0 }, { lat: 90, lon: 0 }, (6371 * Math.PI) / 2],
  [
    'two degrees across the antimeridian',
    { lat: 0, lon: 179 },
    { lat: 0, lon: -179 },
    (6371 * Math.PI) / 90,
  ],
  ['antipodes', { lat: 19, lon: -155 }, { lat: -19, lon: 25 }, 6371 * Math.PI],
  [
    'a quarter turn at 45 degrees north',
    { lat: 45, lon: 0 },
    { lat: 45, lon: 90 },
    (6371 * Math.PI) / 3,
  ],
])('measures %s', (_, from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 2);
});

it.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: -1 }, 225],
])('gives from the origin to %p a bearing of %i', (to, expectedDegrees) => {
  expect(computeBearingDegrees({ lat: 0, lon: 0 }, to)).toBeCloseTo(expectedDegrees, 1);
});
