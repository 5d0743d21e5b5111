import { createQuake } from '../../../dev/factories/createQuake';
import { MINUTE_MS } from '../time/durations';
import { needsTsunamiAdvice, selectPinnedQuakes } from './recentQuakeRules';

const NOW = Date.now();

function createRecentQuake(mag, ageMinutes, overrides = {}) {
  return createQuake({ mag, time: NOW - ageMinutes * MINUTE_MS, ...overrides });
}

it.each([
  [3.45, 359, 1],
  [3.5, 361, 0],
  [3.4, 31, 0],
  [2.5, 29, 1],
  [2.4, 1, 0],
])('pins for an M%p of %i minutes ago %i quakes', (mag, ageMinutes, expectedCount) => {
  expect(selectPinnedQuakes([createRecentQuake(mag, ageMinutes)], NOW)).toHaveLength(expectedCount);
});

it('pins nothing outside Hawaii', () => {
  expect(selectPinnedQuakes([createRecentQuake(7, 5, { lat: 38, lon: 142 })], NOW)).toEqual([]);
});

it('pins the newest aftershock beside its mainshock', () => {
  const mainshock = createRecentQuake(6, 60);
  const newestAftershock = createRecentQuake(3, 5);

  const quakes = selectPinnedQuakes([mainshock, createRecentQuake(4, 30), newestAftershock], NOW);

  expect(quakes).toEqual([newestAftershock, mainshock]);
});

it.each([
  [6.5, 60, true],
  [6.4, 60, false],
  [7, 24 * 60, false],
])('gives tsunami advice for an M%p of %i minutes ago: %p', (mag, ageMinutes, isExpected) => {
  expect(needsTsunamiAdvice(createRecentQuake(mag, ageMinutes), NOW)).toBe(isExpected);
});
