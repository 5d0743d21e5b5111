import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { createTestServer, type TestServer } from '../../dev/testing/createTestServer';
import { createApp } from './app';
import { closeServerContext, createServerContext } from './createServerContext';
import { fetchNoticesJob } from './jobs/observatoryJobs';

const PROXY_ADDRESS = '10.0.0.2';

let server: TestServer;
let app: FastifyInstance;
let logLines: string[];

/** Injects one request per forwarded address, and returns the status codes. */
async function injectForwardedRequests(remoteAddress: string, forwardedAddresses: string[]) {
  const statusCodes = [];
  for (const address of forwardedAddresses) {
    const response = await app.inject({
      url: '/health',
      remoteAddress,
      headers: { 'x-forwarded-for': address },
    });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

beforeAll(async () => {
  server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '2' });
});

beforeEach(() => {
  logLines = [];
  app = createApp({
    ...server.context,
    logger: pino({}, { write: (line) => logLines.push(line) }),
  });
  app.post('/failing/:id', (request) => {
    throw new Error(`Invalid value ${JSON.stringify(request.body)}`);
  });
});

afterEach(() => app.close());

afterAll(() => server.destroyServer());

it('limits each client behind a trusted proxy separately', async () => {
  const addresses = ['203.0.113.1', '203.0.113.1', '203.0.113.1', '203.0.113.2'];

  expect(await injectForwardedRequests(PROXY_ADDRESS, addresses)).toEqual([200, 200, 429, 200]);
});

it('ignores X-Forwarded-For from a public client', async () => {
  const addresses = ['203.0.113.1', '203.0.113.2', '203.0.113.3'];

  expect(await injectForwardedRequests('198.51.100.7', addresses)).toEqual([200, 200, 429]);
});

it.each(['/failing/secret?lat=secret', '/secret', '/feedback'])(
  'logs no user data for %s',
  async (url) => {
    await app.inject({
      method: 'POST',
      url,
      headers: { authorization: 'secret' },
      payload: { message: 'secret' },
    });

    expect(logLines.length).toBeGreaterThan(0);
    expect(logLines.join('')).not.toContain('secret');
  },
);

it('withholds the cause of a server error from the client', async () => {
  const response = await app.inject({ method: 'POST', url: '/failing/1', payload: {} });

  expect(response.statusCode).toBe(500);
  expect(response.body).not.toContain('Invalid value');
});

it.each([
  ['/status', 200],
  ['/health', 503],
])('after losing PostgreSQL answers %s with status %d', async (path, expectedStatus) => {
  const context = createServerContext(server.context.config);
  const disconnectedApp = createApp(context);
  await fetchNoticesJob.runJob(context);
  await disconnectedApp.inject(path);

  await closeServerContext(context);

  expect((await disconnectedApp.inject(path)).statusCode).toBe(expectedStatus);
});
