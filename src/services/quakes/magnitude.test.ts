import fc from 'fast-check';
import { formatMagnitude } from '../formatting/formatQuake';
import { getMagnitudeClass, isMagnitudeAtLeast } from './magnitude';

it.each([
  [2.96, '3.0'],
  [2.94, '2.9'],
  [4.95, '5.0'],
  [-0.04, '0.0'],
  [-0.8, '−0.8'],
  [null, '—'],
])('displays %p as %s', (mag, expectedText) => {
  expect(formatMagnitude(mag)).toBe(expectedText);
});

it.each([
  [null, 0],
  [-1, 1],
  [1.95, 2],
  [5.96, 6],
  [9.1, 8],
])('puts %p in class %i', (mag, expectedClass) => {
  expect(getMagnitudeClass(mag)).toBe(expectedClass);
});

it('does not treat a null magnitude as zero', () => {
  expect(isMagnitudeAtLeast(null, 0)).toBe(false);
});

it('compares a threshold with the displayed magnitude', () => {
  fc.assert(
    fc.property(fc.nat(900), fc.integer({ min: -10, max: 10 }), (hundredths, difference) => {
      const mag = hundredths / 100;
      const minMag = (hundredths + difference) / 100;

      expect(isMagnitudeAtLeast(mag, minMag)).toBe(Number(formatMagnitude(mag)) >= minMag);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
