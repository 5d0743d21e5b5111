import { gunzipSync } from 'node:zlib';
import { createQuake } from '../../../dev/factories/createQuake';
import { createTestServer } from '../../../dev/testing/createTestServer';
import { listCatalogQuakes } from '../../../dev/testing/listCatalogQuakes';
import { decodeCatalog } from '../../../src/services/catalog/catalogFormat';
import { computeWebSha256 } from '../../../src/services/catalog/computeWebSha256';
import { CATALOG_START_TIME, FDSN_QUERY_PATH } from '../../../src/services/quakes/fetchFdsnPages';
import { DAY_MS } from '../../../src/services/time/durations';
import { updateCatalog } from './updateCatalogJob';

let server;

const requestCatalog = (headers) => server.app.inject({ url: '/catalog', headers });

async function downloadCatalog() {
  const { rawPayload } = await requestCatalog();
  return decodeCatalog(gunzipSync(rawPayload), 'download', computeWebSha256);
}

async function updateOnNextDay() {
  await server.context.pool.query(
    "update catalog_files set published_at = now() - interval '1 day'",
  );
  await updateCatalog(server.context);
}

beforeEach(async () => {
  server = await createTestServer();
  server.providers.usgs.hasBackgroundQuakes = false;
  server.providers.fdsn.historyQuakeCount = 1200;
});

afterEach(() => server.destroyServer());

it('answers 503 until the first file is published', async () => {
  expect((await requestCatalog()).statusCode).toBe(503);
});

it('resumes after the last stored page when a request fails', async () => {
  const { fdsn } = server.providers;
  fdsn.maxRequestCount = 1;
  await expect(updateCatalog(server.context)).rejects.toThrow('429');
  fdsn.maxRequestCount = 500;

  await updateCatalog(server.context);

  expect(fdsn.requests.filter(({ startTime }) => startTime === CATALOG_START_TIME)).toHaveLength(1);
  expect((await downloadCatalog()).count).toBe(1200);
});

describe('after a file is published', () => {
  const recentQuake = createQuake({ mag: 3, time: Date.now() - 20 * DAY_MS });

  beforeEach(async () => {
    server.providers.usgs.addQuakes([recentQuake]);
    await updateCatalog(server.context);
  });

  it('serves it compressed, with its decompressed length', async () => {
    const { headers, rawPayload } = await requestCatalog();

    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'catalog-length': String(gunzipSync(rawPayload).length),
    });
  });

  it('makes no request on the same day', async () => {
    const requestCount = server.providers.fdsn.requests.length;

    await updateCatalog(server.context);

    expect(server.providers.fdsn.requests).toHaveLength(requestCount);
  });

  it('publishes a revision of a recent event on the next day', async () => {
    await requestCatalog();
    server.providers.usgs.addQuakes([{ ...recentQuake, mag: 3.4 }]);

    await updateOnNextDay();

    const quakes = listCatalogQuakes(await downloadCatalog());
    expect(quakes.filter(({ time }) => time === recentQuake.time)).toMatchObject([{ mag: 3.4 }]);
  });

  it('answers 304 to the previous ETag while the events are unchanged', async () => {
    const { etag } = (await requestCatalog()).headers;

    await updateOnNextDay();

    expect((await requestCatalog({ 'if-none-match': etag })).statusCode).toBe(304);
  });

  it('keeps serving it while USGS is down', async () => {
    server.providers.faults.set(FDSN_QUERY_PATH, 'down');

    await expect(updateOnNextDay()).rejects.toThrow('503');

    expect((await downloadCatalog()).count).toBe(1201);
  });
});
