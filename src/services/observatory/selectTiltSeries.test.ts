import { createTiltPlot, createTiltReport } from '../../../dev/factories/createObservatoryReports';
import { HOUR_MS } from '../time/durations';
import { selectTiltSeries } from './selectTiltSeries';

it('prefers the 2-day plot', () => {
  const report = createTiltReport();

  expect(selectTiltSeries(report, Date.now())?.samples).toBe(report.plots[0].samples);
});

it('falls back to the week plot when the 2-day plot is stale', () => {
  const plots = [
    createTiltPlot('twoDay', () => 0, -2 * HOUR_MS),
    createTiltPlot('week', () => 0, 0),
  ];

  expect(selectTiltSeries({ fetchedAt: 0, plots }, 0)?.samples).toBe(plots[1].samples);
});

it.each([
  [HOUR_MS, false],
  [HOUR_MS + 1, true],
])('at an age of %d ms sets isStale to %s', (ageMs, isStale) => {
  expect(
    selectTiltSeries(
      createTiltReport(() => 0, 0),
      ageMs,
    )?.isStale,
  ).toBe(isStale);
});
