import { sum } from 'd3-array';
import { createQuakeSelection } from '../../../dev/factories/createQuakeSelection';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { DAY_MS } from '../time/durations';
import { computeTrends } from './computeTrends';

const HST_MIDNIGHT = Date.UTC(2024, 1, 9, 10);

function computeTrendsOf(rows, durationDays = 30) {
  const selection = createQuakeSelection(rows.map((row) => ({ time: HST_MIDNIGHT, ...row })));
  const timeWindow = { start: HST_MIDNIGHT - durationDays * DAY_MS, end: HST_MIDNIGHT };
  return runTaskSynchronously(computeTrends(selection, timeWindow));
}

it('splits days at midnight HST', () => {
  const { bins } = computeTrendsOf([{ time: HST_MIDNIGHT - 1 }, {}, {}]);

  expect(bins.slice(-2).map((bin) => sum(bin.classCounts))).toEqual([1, 2]);
});

it.each([
  [1, 'hour'],
  [7, '6 hours'],
  [30, 'day'],
  [365, 'week'],
  [126 * 365, '5 years'],
])('counts a window of %i days per %s', (durationDays, expectedName) => {
  expect(computeTrendsOf([{}], durationDays).interval.name).toBe(expectedName);
});

it('counts the quakes of unknown depth', () => {
  expect(computeTrendsOf([{ depthKm: null }, { depthKm: 0 }]).depthExtent.unknownCount).toBe(1);
});

it('bins magnitudes as displayed', () => {
  const { magnitudeBins } = computeTrendsOf([
    { mag: 2.94 },
    { mag: 2.96 },
    { mag: 3.4 },
    { mag: null },
  ]);

  expect(magnitudeBins).toEqual([
    { minMag: 2.5, count: 1 },
    { minMag: 3, count: 2 },
  ]);
});

it.each([
  ['kilauea', { lat: 19.41, lon: -155.28 }],
  ['kilauea', { lat: 19.46, lon: -154.91 }],
  ['maunaLoa', { lat: 19.47, lon: -155.59 }],
  ['maunaLoa', { lat: 19.43, lon: -155.454 }],
  ['hualalai', { lat: 19.69, lon: -155.87 }],
  ['maunaKea', { lat: 19.82, lon: -155.47 }],
  ['kamaehuakanaloa', { lat: 18.92, lon: -155.27 }],
  ['deepPahala', { lat: 19.19, lon: -155.46, depthKm: 33 }],
  ['elsewhere', { lat: 21.5, lon: -158 }],
])('counts for %s a quake at %p', (areaId, hypocenter) => {
  expect(computeTrendsOf([hypocenter]).areaCounts[0]).toEqual({ areaId, count: 1 });
});
