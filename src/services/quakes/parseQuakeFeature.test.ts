import fc from 'fast-check';
import { createFeature } from '../../../dev/factories/createFeatureFile';
import { parseQuakeFeature } from './parseQuakeFeature';

const ORIGIN_TIME = Date.UTC(2018, 4, 4, 22, 32, 54);

function parseFeature(properties, coordinates) {
  return parseQuakeFeature(createFeature(properties, coordinates), 'file');
}

it.each(['Time', 'origin_time', 'TIMESTAMP', 'DateTime', 'date'])(
  'reads the time from %s',
  (key) => {
    expect(parseFeature({ time: null, [key]: ORIGIN_TIME })).toMatchObject({ time: ORIGIN_TIME });
  },
);

it.each([
  ['2018-05-04', '22:32:54'],
  [20180504, '22:32:54'],
  [Date.UTC(2018, 4, 4), '22:32:54'],
  ['2018-05-04T00:00:00Z', '22:32:54Z'],
  ['2018-05-04T00:00:00-10:00', '12:32:54'],
])('joins the date %p with the separate time of day %p', (date, time) => {
  expect(parseFeature({ date, time })).toMatchObject({ time: ORIGIN_TIME });
});

it('ignores a separate time of day if the date has its own', () => {
  const quake = parseFeature({ date: '2018-05-04T22:32:54Z', time: '12:32:54' });

  expect(quake).toMatchObject({ time: ORIGIN_TIME });
});

it('does not fall back to midnight when the time of day is unreadable', () => {
  expect(parseFeature({ date: '2018-05-04', time: '10:32 PM' })).toBe('time');
});

it.each(['MAG', 'Magnitude'])('reads the magnitude from %s', (key) => {
  expect(parseFeature({ mag: null, [key]: 6.9 })).toMatchObject({ mag: 6.9 });
});

it('reads numeric strings', () => {
  const quake = parseFeature({ mag: ' -0.4 ' }, ['-155.5', '19.25', '3e1']);

  expect(quake).toMatchObject({ mag: -0.4, lon: -155.5, lat: 19.25, depthKm: 30 });
});

it.each(['', ' ', 'n/a', '3,4', false, 99])('has no magnitude for the value %p', (mag) => {
  expect(parseFeature({ mag })).toMatchObject({ mag: null });
});

it('prefers a depth property to the third coordinate', () => {
  expect(parseFeature({ depth: 7.1 }, [1, 42, -7.1])).toMatchObject({ depthKm: 7.1 });
});

it.each(['depth_km', 'Depth (km)', 'Depth/km'])('reads the depth from %s', (key) => {
  expect(parseFeature({ [key]: 8.1 }, [13, 42])).toMatchObject({ depthKm: 8.1 });
});

it('has an unknown depth without a depth property or a third coordinate', () => {
  expect(parseFeature({}, [-155, 19])).toMatchObject({ depthKm: null });
});

it('wraps a longitude past the antimeridian', () => {
  expect(parseFeature({}, [205, 19])).toMatchObject({ lon: -155 });
});

it('refuses projected coordinates', () => {
  expect(parseFeature({}, [260_000, 2_147_000])).toBe('coordinates');
});

it('detects swapped coordinates from a latitude property', () => {
  expect(parseFeature({ lat: 42.6 }, [42.6, 2.3])).toBe('axisOrder');
});

it('never throws for a JSON value in any field', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const properties = { id: value, ids: value, place: value, depth: value, date: value };
      const features = [value, { geometry: value, properties: value }, createFeature(properties)];

      expect(() => features.map((feature) => parseQuakeFeature(feature, 'file'))).not.toThrow();
    }),
    { seed: 1 },
  );
});
