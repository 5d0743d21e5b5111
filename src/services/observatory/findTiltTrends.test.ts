import { scaleLinear } from 'd3-scale';
import { createTiltPlot } from '../../../dev/factories/createObservatoryReports';
import { DAY_MS } from '../time/durations';
import { computeTiltRecovery, findAnnotatedTrends } from './findTiltTrends';

/** Interpolates 30 days of samples between `values` at `days`. */
function createSamples(days: number[], values: number[]) {
  const getValue = scaleLinear(days, values);
  return createTiltPlot('month', (time) => getValue(time / DAY_MS), 30 * DAY_MS).samples;
}

const EPISODE_SAMPLES = createSamples([0, 10, 11, 12, 13, 30], [0, 10, 10, -10, -10, 2]);

it('finds the inflation and deflation around an episode', () => {
  expect(findAnnotatedTrends(EPISODE_SAMPLES).map((trend) => trend.changeMicrorad)).toEqual([
    10, -20, 12,
  ]);
});

it('annotates nothing in a nearly flat series', () => {
  expect(findAnnotatedTrends(createSamples([0, 15, 30], [0, 0.6, 0]))).toEqual([]);
});

it('ignores the spike of an earthquake', () => {
  const samples = createSamples([0, 30], [0, 0]);
  samples[300].radialMicrorad = -9;

  expect(findAnnotatedTrends(samples)).toEqual([]);
});

it('computes the share regained since a large deflation', () => {
  expect(computeTiltRecovery(EPISODE_SAMPLES)?.fraction).toBeCloseTo(12 / 20);
});

it('measures recovery from the later of two deflations', () => {
  const samples = createSamples([0, 4, 5, 19, 20, 21, 22, 30], [20, 24, 0, 16, 16, 6, 6, 18]);

  expect(computeTiltRecovery(samples)?.fraction).toBeCloseTo(12 / 10);
});

it.each([
  ['only a small deflation', createSamples([0, 10, 11, 30], [0, 10, 7, 20])],
  ['a deflation that began before the plot', createSamples([0, 1, 30], [8, 0, 20])],
  ['no samples', []],
])('reports no recovery for %s', (_description, samples) => {
  expect(computeTiltRecovery(samples)).toBeNull();
});
