import { createQuakes } from '../../../dev/factories/createQuake';
import { startMockProviders } from '../../../dev/providers/startMockProviders';
import { CATALOG_START_TIME, FDSN_QUERY_PATH, fetchFdsnPages } from './fetchFdsnPages';

let providers;

async function fetchIds(requestIntervalMs = 0) {
  const query = { usgsUrl: providers.url, startTime: CATALOG_START_TIME, endTime: Date.now() };
  const ids = [];
  for await (const page of fetchFdsnPages({ ...query, requestIntervalMs })) {
    ids.push(...page.quakes.map((quake) => quake.id));
  }
  return ids;
}

beforeEach(async () => {
  providers = await startMockProviders();
  providers.usgs.hasBackgroundQuakes = false;
  providers.fdsn.historyQuakeCount = 0;
});

afterEach(() => providers.stopProviders());

it('fetches a history that exceeds the limit of one query', async () => {
  providers.fdsn.historyQuakeCount = 20_800;
  const unpagedUrl = `${providers.url}${FDSN_QUERY_PATH}?format=geojson&orderby=time-asc&starttime=1900-01-01`;

  const [unpagedResponse, ids] = await Promise.all([fetch(unpagedUrl), fetchIds()]);

  expect(await unpagedResponse.text()).toContain('exceed the limit of 20000');
  expect(new Set(ids).size).toBe(20_800);
});

it('neither skips nor repeats simultaneous events at the end of a page', async () => {
  const quakes = createQuakes(1010, (index) => ({ time: Math.floor(index / 7) * 1000 }));
  providers.usgs.addQuakes(quakes);

  expect(await fetchIds()).toEqual(quakes.map((quake) => quake.id));
});

it('waits for the request interval between pages', async () => {
  providers.fdsn.historyQuakeCount = 1200;
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await fetchIds(17);

  expect(setTimeoutSpy.mock.calls.filter(([, delayMs]) => delayMs === 17)).toHaveLength(1);
});

it.each(['down', 'malformed'])('rejects when the service is %s', async (fault) => {
  providers.faults.set(FDSN_QUERY_PATH, fault);

  await expect(fetchIds()).rejects.toThrow();
});
