import { createFeedBody } from '../../../dev/providers/usgs/createFeedBody';
import { DAY_MS } from '../time/durations';
import { fetchFeed } from './fetchFeed';

const FEED_ID = { family: 'all', period: 'day' };
const SERVER_TIME = Date.UTC(2027, 0, 9);

function fetchGeneratedAt(generated) {
  const headers = { date: new Date(SERVER_TIME).toUTCString(), age: '30' };
  const fetch = async () => Response.json(createFeedBody(FEED_ID, [], generated), { headers });
  return fetchFeed(fetch, 'https://usgs.test', FEED_ID);
}

it('adds the age of a cached response to the server time', async () => {
  expect((await fetchGeneratedAt(SERVER_TIME)).serverTime).toBe(SERVER_TIME + 30_000);
});

it('rejects a feed that is dated in the future', async () => {
  await expect(fetchGeneratedAt(SERVER_TIME + DAY_MS)).rejects.toThrow('metadata.generated');
});
