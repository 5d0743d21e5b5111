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
    isUnreachable: false,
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

it('is loading when there is a gap between the week and the day', () => {
  expect(
    getStatus([
      ['week', 3 * DAY_MS],
      ['day', 0],
    ]).state,
  ).toBe('loading');
});

it('reports where partial data starts while USGS is unreachable', () => {
  expect(getStatus([['day', 0]], { isUnreachable: true })).toMatchObject({
    state: 'ready',
    partialStart: NOW - DAY_MS,
  });
});

it('is an error when nothing is stored and USGS is unreachable', () => {
  expect(getStatus([], { isUnreachable: true }).state).toBe('error');
});

it('anchors current data at now', () => {
  expect(getLiveAnchorTime(getStatus([['week', MINUTE_MS]]), NOW)).toBe(NOW);
});

it('anchors offline data at its own time', () => {
  const status = getStatus([['day', 2 * DAY_MS]], { range: 'h24', isUnreachable: true });

  expect(getLiveAnchorTime(status, NOW)).toBe(NOW - 2 * DAY_MS);
});
