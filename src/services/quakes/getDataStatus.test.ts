import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getDataStatus, getLiveAnchorTime } from './getDataStatus';
import { EMPTY_FEED_STORE, mergeQuakes } from './mergeQuakes';

const NOW = Date.UTC(2027, 0, 9);

/** `fetchedFeeds` lists `[period, ageMs]` in arrival order. */
function getStatus(fetchedFeeds, overrides = {}) {
  const all = fetchedFeeds
    .map(([period, ageMs]) => ({
      feedId: { family: 'all', period },
      generated: NOW - ageMs,
      quakes: [],
    }))
    .reduce(mergeQuakes, EMPTY_FEED_STORE);
  return getDataStatus({
    stores: { all },
    sourceId: 'all',
    range: 'd7',
    failedFeeds: [],
    isOnline: true,
    now: NOW,
    ...overrides,
  });
}

it('is loading while only a shorter feed is stored', () => {
  expect(getStatus([['day', 0]]).state).toBe('loading');
});

it('is ready when a day feed continues an earlier week feed', () => {
  expect(
    getStatus([
      ['week', 0.5 * DAY_MS],
      ['day', 0],
    ]),
  ).toMatchObject({ state: 'ready', partialStart: null });
});

it('displays partial data while a gap between the week and the day is being filled', () => {
  const status = getStatus([
    ['week', 3 * DAY_MS],
    ['day', 0],
  ]);

  expect(status).toMatchObject({ freshness: 'updating', partialStart: NOW - DAY_MS });
});

it('does not treat data of an hour ago as current', () => {
  expect(getStatus([['week', 60 * MINUTE_MS]]).freshness).toBe('updating');
});

it('stays current when only the refetch of a complete week fails', () => {
  const status = getStatus(
    [
      ['week', 20 * MINUTE_MS],
      ['day', 0],
    ],
    { failedFeeds: [{ family: 'all', period: 'week' }] },
  );

  expect(status.freshness).toBe('current');
});

it('reports where partial data starts while USGS is unreachable', () => {
  expect(getStatus([['day', 0]], { isOnline: false })).toMatchObject({
    state: 'ready',
    partialStart: NOW - DAY_MS,
  });
});

it('is an error when nothing is stored and USGS is unreachable', () => {
  expect(getStatus([], { isOnline: false }).state).toBe('error');
});

it('anchors current data at now', () => {
  expect(getLiveAnchorTime(getStatus([['week', MINUTE_MS]]), NOW)).toBe(NOW);
});

it('anchors offline data at its own time', () => {
  const status = getStatus([['day', 2 * DAY_MS]], { range: 'h24', isOnline: false });

  expect(getLiveAnchorTime(status, NOW)).toBe(NOW - 2 * DAY_MS);
});
