import { max } from 'd3-array';
import fc from 'fast-check';
import sharp from 'sharp';
import {
  encodePng,
  fillRectangle,
  renderTiltPlot,
  type TiltPlotOptions,
} from '../../../../dev/providers/hvo/renderTiltPlot';
import { DAY_MS, MINUTE_MS } from '../../../../src/services/time/durations';
import { digitizeTiltPlot } from './digitizeTiltPlot';
import { decodeImage } from './rasterImage';

const WHITE = 0xffffff;
const END_TIME = Date.parse('2027-01-09T16:38:45-10:00');
const TIME_WINDOW = { start: END_TIME - 2 * DAY_MS, end: END_TIME };

/** Has a mean of zero over the plot, and its first maximum behind the legend. */
function computeWave(time: number) {
  return Math.sin((2 * Math.PI * (time - END_TIME)) / DAY_MS);
}

function renderWavePlot(amplitude = 2, overrides: Partial<TiltPlotOptions> = {}) {
  const getTilt = (time: number) => ({
    radial: amplitude * computeWave(time),
    tangential: -0.25 * amplitude * computeWave(time),
  });
  return renderTiltPlot({ timeWindow: TIME_WINDOW, getTilt, ...overrides });
}

it('reads the caption as HST', () => {
  expect(digitizeTiltPlot(renderWavePlot()).timeWindow).toEqual(TIME_WINDOW);
});

it('recovers both components within 2% of the amplitude at any scale', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5, max: 22 }), (exponent) => {
      const amplitude = 10 ** (exponent / 10);

      const { samples } = digitizeTiltPlot(renderWavePlot(amplitude));

      const errors = samples.flatMap(({ time, radialMicrorad, tangentialMicrorad }) => [
        radialMicrorad / amplitude - computeWave(time),
        tangentialMicrorad / amplitude + 0.25 * computeWave(time),
      ]);
      expect(max(errors, Math.abs)).toBeLessThan(0.02);
    }),
    { seed: 3, numRuns: 8 },
  );
});

it('ends the samples where the trace ends', () => {
  const image = renderWavePlot();
  fillRectangle(image, { left: 450, right: 824, top: 21, bottom: 243 }, WHITE);

  const lastTime = digitizeTiltPlot(image).samples.at(-1)!.time;

  expect(Math.abs(lastTime - (END_TIME - DAY_MS))).toBeLessThan(4 * MINUTE_MS);
});

it.each([
  ['a blank image', { left: 0, right: 899, top: 0, bottom: 299 }, /no frame/],
  ['a missing top label', { left: 40, right: 73, top: 10, bottom: 28 }, /descend evenly/],
  ['a missing middle label', { left: 40, right: 73, top: 124, bottom: 140 }, /descend evenly/],
  ['a plot without labels', { left: 40, right: 73, top: 0, bottom: 260 }, /readable y labels/],
  ['a damaged caption', { left: 560, right: 570, top: 262, bottom: 273 }, /caption/],
])('rejects %s', (_description, erasedBounds, expectedMessage) => {
  const image = renderWavePlot();
  fillRectangle(image, erasedBounds, WHITE);

  expect(() => digitizeTiltPlot(image)).toThrow(expectedMessage);
});

it('rejects a y axis with a multiplier', () => {
  const image = renderWavePlot();
  fillRectangle(image, { left: 20, right: 24, top: 232, bottom: 237 });

  expect(() => digitizeTiltPlot(image)).toThrow(/multiplier/);
});

it.each([
  ['another station', ['UWE Raw Data 300.0', 'UWE Raw Data 30.0']],
  ['another azimuth', ['UWD Raw Data 330.0', 'UWD Raw Data 30.0']],
  ['swapped components', ['UWD Raw Data 30.0', 'UWD Raw Data 300.0']],
])('rejects a legend with %s', (_description, legendTexts) => {
  expect(() => digitizeTiltPlot(renderWavePlot(2, { legendTexts }))).toThrow(/legend/);
});

it('rejects a resized plot', async () => {
  const png = await sharp(await encodePng(renderWavePlot()))
    .resize(1200)
    .toBuffer();
  const image = await decodeImage(png);

  expect(() => digitizeTiltPlot(image)).toThrow('received 1200x400');
});

it('rejects a truncated file', async () => {
  const png = await encodePng(renderWavePlot());

  await expect(decodeImage(png.subarray(0, png.length * 0.9))).rejects.toThrow(
    'not a complete image',
  );
});
