import { createQuake } from '../../../dev/factories/createQuake';
import {
  computePeakGroundVelocity,
  convertVelocityToIntensity,
  estimateIntensity,
} from './estimateIntensity';

// Atkinson's verification table: depth 40 km, strike-slip faulting.
it.each([
  [4.0, 10, 0.8429504],
  [4.5, 50, 0.3196191],
  [6.0, 20, 6.30814],
  [6.5, 100, 2.270084],
])('reproduces the reference velocity of M%p at %i km', (mag, distanceKm, expectedVelocity) => {
  const velocity = computePeakGroundVelocity({
    mag,
    distanceKm,
    depthKm: 40,
    faultType: 'strikeSlip',
  });

  expect(velocity / expectedVelocity).toBeCloseTo(1, 3);
});

it.each([
  [6.7, 39, 8.8],
  [6.2, 48, 8.3],
  [5.96, 23, 7.7],
])('estimates above an M%p at %i km an intensity of %p', (mag, depthKm, expectedIntensity) => {
  const quake = createQuake({ mag, depthKm });

  expect(estimateIntensity(quake, quake)).toBeCloseTo(expectedIntensity, 1);
});

it.each([
  [0.0001, 1],
  [10_000, 10],
])('clamps the intensity of %p cm/s to %i', (velocity, expectedIntensity) => {
  expect(convertVelocityToIntensity(velocity)).toBe(expectedIntensity);
});

it.each([
  ['below M4', { mag: 3.9 }, { lat: 19.4, lon: -155.28 }],
  ['beyond 200 km', { mag: 6 }, { lat: 21.3, lon: -157.86 }],
  ['outside Hawaii', { mag: 6, lat: 37.8, lon: -122.4 }, { lat: 37.7, lon: -122.4 }],
])('gives no estimate %s', (_, overrides, site) => {
  expect(estimateIntensity(createQuake(overrides), site)).toBeNull();
});
