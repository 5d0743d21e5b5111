import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import sharp from 'sharp';
import { clearObservatoryData } from '../../../dev/providers/hvo/clearObservatoryData';
import { createTestServer, type TestServer } from '../../../dev/testing/createTestServer';
import * as schemas from '../../../src/services/observatory/observatorySchemas';
import { HOUR_MS } from '../../../src/services/time/durations';
import { fetchCamerasJob, fetchNoticesJob, TILT_JOBS } from '../jobs/observatoryJobs';
import { CAMERA_SOURCES } from '../providers/cameras/cameraSources';
import { refreshCamera } from '../providers/cameras/refreshCamera';

const WEEK_PLOT_PATH = '/vsc/captures/kilauea/UWD-TILT-week.png';
const STALE_CAMERA = CAMERA_SOURCES.find(({ id }) => id === 'M3cam')!;

let server: TestServer;

const getJson = async (path: string) => (await server.app.inject(path)).json();
const getStatus = async () => schemas.statusReportSchema.parse(await getJson('/status'));
const getPlots = async () => schemas.tiltReportSchema.parse(await getJson('/tilt')).plots;
const getWeekPlot = async () => (await getPlots()).find(({ id }) => id === 'week')!;
const getCameras = async () => schemas.cameraReportSchema.parse(await getJson('/cameras')).cameras;
const getStaleImage = async () =>
  (await getCameras()).find(({ id }) => id === STALE_CAMERA.id)!.image!;
const getBytes = async (url: string) => (await server.app.inject(url)).rawPayload;

function createBlankImage() {
  return sharp({ create: { width: 900, height: 300, channels: 3, background: 'white' } });
}

beforeAll(async () => {
  server = await createTestServer();
});

afterEach(() => {
  jest.restoreAllMocks();
  server.providers.faults.clear();
  server.providers.hvo.imageOverrides.clear();
});

afterAll(() => server.destroyServer());

describe('before the first fetch', () => {
  beforeAll(() => clearObservatoryData(server.context.database));

  it.each(['/status', '/news', '/tilt', '/cameras'])(
    '%s answers 503 without calling a provider',
    async (path) => {
      const requestCount = server.providers.hvo.requestedPaths.length;

      expect((await server.app.inject(path)).statusCode).toBe(503);
      expect(server.providers.hvo.requestedPaths).toHaveLength(requestCount);
    },
  );
});

describe('notices', () => {
  beforeEach(() => fetchNoticesJob.runJob(server.context));

  it('gives all five volcanoes their levels', async () => {
    const levels = (await getStatus()).volcanoes.map(({ alertLevel }) => alertLevel);

    expect(levels).toEqual(['advisory', 'normal', 'normal', 'normal', 'unassigned']);
  });

  it('lists news newest first', async () => {
    const times = schemas.newsReportSchema
      .parse(await getJson('/news'))
      .items.map(({ published }) => published);

    expect(times.length).toBeGreaterThan(10);
    expect(times).toEqual([...times].sort((first, second) => second - first));
  });

  it('answers 304 to a current ETag', async () => {
    const { etag } = (await server.app.inject('/status')).headers;

    const response = await server.app.inject({
      url: '/status',
      headers: { 'if-none-match': etag },
    });

    expect(response).toMatchObject({
      statusCode: 304,
      headers: { 'cache-control': 'public, max-age=15' },
    });
  });

  it('compresses a report for a client that accepts gzip', async () => {
    const response = await server.app.inject({
      url: '/news',
      headers: { 'accept-encoding': 'gzip' },
    });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(await getJson('/news'));
  });

  it('fetches only the level list while no notice is new', async () => {
    server.providers.hvo.requestedPaths.length = 0;

    await fetchNoticesJob.runJob(server.context);

    expect(server.providers.hvo.requestedPaths).toEqual([expect.stringContaining('getMonitored')]);
  });

  it.each(['down', 'malformed'] as const)(
    'keeps the last status while HANS is %s',
    async (fault) => {
      const expectedStatus = await getStatus();
      server.providers.faults.set('/hans-public', fault);

      await fetchNoticesJob.runJob(server.context);

      expect(await getStatus()).toEqual(expectedStatus);
    },
  );

  it('reports the age and last error of a failing provider', async () => {
    server.providers.faults.set('/hans-public/api/volcano/getMonitored', 'down');

    await fetchNoticesJob.runJob(server.context);

    const { status, providers } = await getJson('/health');
    expect(status).toBe('degraded');
    expect(providers.filter(({ isHealthy }) => !isHealthy)).toMatchObject([
      {
        name: 'hans:levels',
        ageMs: expect.any(Number),
        lastError: { message: expect.stringContaining('503') },
      },
    ]);
  });

  it('records a provider that times out', async () => {
    server.providers.faults.set('/hans-public/api/volcano/getMonitored', 'timeout');
    const shortTimeoutSignal = AbortSignal.timeout(100);
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeoutSignal);

    await fetchNoticesJob.runJob(server.context);

    const { providers } = await getJson('/health');
    expect(providers.filter(({ isHealthy }) => !isHealthy)).toMatchObject([
      { name: 'hans:levels', lastError: { message: expect.stringContaining('timeout') } },
    ]);
  });

  it('serves the last report while a PostgreSQL query is blocked', async () => {
    const expectedStatus = await getStatus();

    const status = await server.context.database.transaction().execute(async (transaction) => {
      await sql`lock table provider_states`.execute(transaction);
      return getStatus();
    });

    expect(status).toEqual(expectedStatus);
  });

  it('replaces a notice that HVO edits', async () => {
    const expectedCount = (await getStatus()).notices.length;
    server.providers.hvo.notices.at(-1)!.sections[0].synopsis = 'Corrected text.';
    await server.context.database
      .updateTable('provider_states')
      .set({ fetched_at: new Date(0) })
      .execute();

    await fetchNoticesJob.runJob(server.context);

    const { notices } = await getStatus();
    expect(notices).toHaveLength(expectedCount);
    expect(notices.at(-1)?.synopsis).toBe('Corrected text.');
  });

  it.each([
    ['simulateLava', 'lavaActive'],
    ['simulateFountain', 'fountaining'],
    ['simulatePause', 'inactive'],
  ] as const)(
    'follows %s even while the search endpoint is down',
    async (method, expectedPhase) => {
      server.providers.faults.set('/hans-public/api/search', 'down');
      server.providers.hvo[method]();

      await fetchNoticesJob.runJob(server.context);

      expect((await getStatus()).volcanoes[0].activity?.phase).toBe(expectedPhase);
    },
  );
});

describe('tilt', () => {
  beforeEach(() => TILT_JOBS.week.runJob(server.context));

  it('serves the three plots on one baseline', async () => {
    await TILT_JOBS.twoDay.runJob(server.context);
    await TILT_JOBS.month.runJob(server.context);

    const latestValues = (await getPlots()).map(({ samples }) => samples.at(-1)!.radialMicrorad);

    expect(latestValues).toHaveLength(3);
    expect(Math.max(...latestValues) - Math.min(...latestValues)).toBeLessThan(0.2);
  });

  it('keeps the last plot after a truncated download', async () => {
    const expectedPlot = await getWeekPlot();
    server.providers.hvo.imageOverrides.set(
      WEEK_PLOT_PATH,
      (await getBytes(expectedPlot.imageUrl)).subarray(0, 2000),
    );

    await TILT_JOBS.week.runJob(server.context);

    expect(await getWeekPlot()).toEqual(expectedPlot);
  });

  it('serves the image of a plot that it cannot read', async () => {
    const png = await createBlankImage().png().toBuffer();
    server.providers.hvo.imageOverrides.set(WEEK_PLOT_PATH, png);

    await TILT_JOBS.week.runJob(server.context);

    const { isRejected, imageUrl } = await getWeekPlot();
    expect(isRejected).toBe(true);
    expect(png.equals(await getBytes(imageUrl))).toBe(true);
  });

  it('rejects a plot of the wrong time span', async () => {
    const monthResponse = await fetch(
      server.providers.url + WEEK_PLOT_PATH.replace('week', 'month'),
    );
    server.providers.hvo.imageOverrides.set(
      WEEK_PLOT_PATH,
      Buffer.from(await monthResponse.arrayBuffer()),
    );

    await TILT_JOBS.week.runJob(server.context);

    expect((await getWeekPlot()).isRejected).toBe(true);
  });
});

describe('cameras', () => {
  beforeEach(() => refreshCamera(server.context, STALE_CAMERA));

  async function republishFrame(bytes: Buffer) {
    server.providers.hvo.imageOverrides.set(STALE_CAMERA.path, bytes);
    await refreshCamera(server.context, STALE_CAMERA);
  }

  it('serves a thumbnail and the full image', async () => {
    const { thumbnailUrl, imageUrl } = await getStaleImage();

    expect((await sharp(await getBytes(thumbnailUrl)).metadata()).width).toBe(560);
    expect((await sharp(await getBytes(imageUrl)).metadata()).width).toBe(1280);
  });

  it('lets clients cache only the current version of an image permanently', async () => {
    const { imageUrl } = await getStaleImage();

    expect((await server.app.inject(imageUrl)).headers['cache-control']).toContain('immutable');
    expect((await server.app.inject(`${imageUrl}0`)).headers['cache-control']).not.toContain(
      'immutable',
    );
  });

  it('keeps the capture time when the same frame has a new Last-Modified', async () => {
    const { imageUrl, capturedAt } = await getStaleImage();

    await republishFrame(await getBytes(imageUrl));

    expect((await getStaleImage()).capturedAt).toBe(capturedAt);
  });

  it('advances the capture time when the frame changes', async () => {
    await republishFrame(await createBlankImage().jpeg().toBuffer());

    expect(Date.now() - (await getStaleImage()).capturedAt).toBeLessThan(HOUR_MS);
  });

  it('keeps the last frame after a truncated download', async () => {
    const expectedImage = await getStaleImage();

    await republishFrame((await getBytes(expectedImage.imageUrl)).subarray(0, 9000));

    expect(await getStaleImage()).toEqual(expectedImage);
  });

  it('fetches the NOAA camera while the HVO cameras are down', async () => {
    server.providers.faults.set('/cams', 'down');

    await fetchCamerasJob.runJob(server.context);

    expect((await getCameras()).find(({ operator }) => operator === 'NOAA')?.image).toBeTruthy();
  });

  it('answers 404 for an unknown image', async () => {
    expect((await server.app.inject('/images/unknown.jpg')).statusCode).toBe(404);
  });
});
