import fc from 'fast-check';
import { createTiltPlot } from '../../../dev/factories/createObservatoryReports';
import { DAY_MS } from '../time/durations';
import { alignTiltPlots } from './alignTiltPlots';

const getRadial = (time: number) => Math.sin(time / DAY_MS);

it('shifts the shorter plots onto the month plot, whatever their zeros', () => {
  const offsets = fc.integer({ min: -80, max: 80 });
  fc.assert(
    fc.property(offsets, offsets, (twoDayOffset, weekOffset) => {
      const plots = alignTiltPlots([
        createTiltPlot('twoDay', (time) => getRadial(time) + twoDayOffset, DAY_MS),
        createTiltPlot('week', (time) => getRadial(time) + weekOffset, DAY_MS),
        createTiltPlot('month', getRadial, DAY_MS),
      ]);

      for (const { samples } of plots)
        expect(samples.at(-1)?.radialMicrorad).toBeCloseTo(Math.sin(1));
    }),
    { seed: 3, numRuns: 10 },
  );
});

it('aligns to the week plot when the month plot has no samples', () => {
  const [twoDayPlot] = alignTiltPlots([
    createTiltPlot('twoDay', () => 0),
    createTiltPlot('week', () => 4),
    { ...createTiltPlot('month', () => 9), samples: [] },
  ]);

  expect(twoDayPlot.samples[0].radialMicrorad).toBe(4);
});
