import { createFakeServices } from '../../../dev/createFakeServices';
import { createTestServer, type TestServer } from '../../../dev/testing/createTestServer';
import {
  enqueueFeedback,
  feedbackRecord,
  sendQueuedFeedback,
} from '../../../src/services/feedback/feedbackQueue';
import { listFeedback } from '../database/feedbackRepository';

const DRAFT = { category: 'idea', message: 'Show vog for Kaʻū; it\'s "bad" <today>.' } as const;

let server: TestServer;

function postFeedback(payload: object) {
  return server.app.inject({ method: 'POST', url: '/feedback', payload });
}

beforeAll(async () => {
  server = await createTestServer();
});

afterEach(() => server.context.database.deleteFrom('feedback').execute());

afterAll(() => server.destroyServer());

it('stores a message without an id verbatim', async () => {
  const response = await postFeedback(DRAFT);

  expect(response.statusCode).toBe(201);
  expect(await listFeedback(server.context.database)).toMatchObject([DRAFT]);
});

it('stores one row when the app retries after a lost response', async () => {
  const services = createFakeServices();
  services.network.addRoute('/feedback', async ({ init }) => {
    const { statusCode } = await postFeedback(JSON.parse(String(init.body)));
    if (services.network.requests.length === 1) throw new TypeError('Network request failed');
    return new Response(null, { status: statusCode });
  });
  await enqueueFeedback(services, DRAFT);

  await sendQueuedFeedback(services);
  await sendQueuedFeedback(services);

  expect(services.recordStore.getRecord(feedbackRecord)).toMatchObject([{ status: 'sent' }]);
  expect(await listFeedback(server.context.database)).toHaveLength(1);
});

it.each([
  ['10 characters', 201, { message: 'a'.repeat(10) }],
  ['2,000 characters', 201, { message: 'ā'.repeat(2000) }],
  ['a null character', 201, { message: 'Pasted \0 from a file' }],
  ['9 characters and spaces', 400, { message: ` ${'a'.repeat(9)} ` }],
  ['2,001 characters', 400, { message: 'a'.repeat(2001) }],
  ['an unknown category', 400, { category: 'praise' }],
  ['a malformed id', 400, { id: '12' }],
  ['an oversized body', 413, { message: 'a'.repeat(20_000) }],
])('answers %s with status %d', async (_description, expectedStatus, overrides) => {
  expect((await postFeedback({ ...DRAFT, ...overrides })).statusCode).toBe(expectedStatus);
});
