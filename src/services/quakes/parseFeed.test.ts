import fc from 'fast-check';
import { createQuake } from '../../../dev/factories/createQuake';
import { createFeedBody } from '../../../dev/providers/usgs/createFeedBody';
import { parseFeed, parseFeedId } from './parseFeed';

function createBody(quakes) {
  return JSON.parse(
    JSON.stringify(createFeedBody({ family: 'all', period: 'day' }, quakes, Date.now())),
  );
}

it.each([
  ['a null magnitude', { mag: null }],
  ['a negative magnitude', { mag: -0.8 }],
  ['a negative depth', { depthKm: -3.75 }],
  ['a null depth', { depthKm: null }],
  ['another event type', { type: 'volcanic eruption' }],
  ['alias ids', { id: 'hv1', ids: ['hv1', 'us1'] }],
])('preserves %s', (_, overrides) => {
  const quake = createQuake(overrides);

  expect(parseFeed(createBody([quake])).quakes).toEqual([quake]);
});

it('omits an event with the deleted status', () => {
  expect(parseFeed(createBody([createQuake({ status: 'deleted' })])).quakes).toEqual([]);
});

it('keeps the valid features beside any other JSON value', () => {
  const quake = createQuake();
  const body = createBody([quake]);

  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(parseFeed({ ...body, features: [value, ...body.features] }).quakes).toEqual([quake]);
    }),
    { seed: 1 },
  );
});

it('rejects a feed in which no feature is valid', () => {
  expect(() => parseFeed({ ...createBody([]), features: [{}] })).toThrow('is a valid quake');
});

it('rejects JSON that is not a feed', () => {
  expect(() => parseFeed({ error: 'maintenance' })).toThrow('not a USGS GeoJSON feed');
});

it.each([
  [
    'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/2.5_month.geojson',
    { family: '2.5', period: 'month' },
  ],
  ['https://earthquake.usgs.gov/fdsnws/event/1/query?format=geojson', null],
])('identifies the feed of %s', (url, expectedFeedId) => {
  expect(parseFeedId(url)).toEqual(expectedFeedId);
});
