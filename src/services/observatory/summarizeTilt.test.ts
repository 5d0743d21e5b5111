import { createTiltPlot, createTiltReport } from '../../../dev/factories/createObservatoryReports';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { extendPlotSamples, formatTiltChange, summarizeTilt } from './summarizeTilt';

it('computes the change over the last 24 hours', () => {
  const report = createTiltReport((time) => (1.4 * time) / DAY_MS, 0);

  expect(summarizeTilt(report, 0)?.dayChangeMicrorad).toBeCloseTo(1.4);
});

it('reports no change when the plot has a gap 24 hours ago', () => {
  const plot = createTiltPlot('twoDay', () => 1, 0);
  const samples = plot.samples.filter(({ time }) => time > -20 * HOUR_MS);

  expect(
    summarizeTilt({ fetchedAt: 0, plots: [{ ...plot, samples }] }, 0)?.dayChangeMicrorad,
  ).toBeNull();
});

it('extends a chart to the newest sample', () => {
  const recentSamples = createTiltPlot('twoDay', () => 0, HOUR_MS).samples;

  expect(
    extendPlotSamples(
      createTiltPlot('month', () => 0, 0),
      recentSamples,
    ).at(-1)?.time,
  ).toBe(HOUR_MS);
});

it('does not join plots that share no baseline', () => {
  const recentSamples = createTiltPlot('twoDay', () => 0, 3 * DAY_MS).samples;

  expect(
    extendPlotSamples(
      createTiltPlot('month', () => 0, 0),
      recentSamples,
    ).at(-1)?.time,
  ).toBe(0);
});

it('signs a change unless it rounds to zero', () => {
  expect([1.44, -33.9, 0.04, -0.04].map(formatTiltChange)).toEqual(['+1.4', '−33.9', '0.0', '0.0']);
});
