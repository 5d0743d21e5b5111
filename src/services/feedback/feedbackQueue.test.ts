import { createFakeServices, type FakeServices } from '../../../dev/createFakeServices';
import { enqueueFeedback, feedbackRecord, sendQueuedFeedback } from './feedbackQueue';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await enqueueFeedback(services, { category: 'bug', message: 'The map is blank.' });
});

it.each([
  [201, 'sent'],
  [200, 'queued'],
  [404, 'queued'],
  [429, 'queued'],
  [503, 'queued'],
  [400, 'failed'],
])('after HTTP status %d marks the message %s', async (status, expectedStatus) => {
  services.network.addRoute('/feedback', () => new Response(null, { status }));

  await sendQueuedFeedback(services);

  expect(services.recordStore.getRecord(feedbackRecord)[0].status).toBe(expectedStatus);
});

it('retries with the same id', async () => {
  await sendQueuedFeedback(services);
  await sendQueuedFeedback(services);

  const [{ id }] = services.recordStore.getRecord(feedbackRecord);
  expect(services.network.requests.map(({ init }) => JSON.parse(String(init.body)).id)).toEqual([
    id,
    id,
  ]);
});

it('does not post a sent message again', async () => {
  services.network.addRoute('/feedback', () => new Response(null, { status: 201 }));

  await sendQueuedFeedback(services);
  await sendQueuedFeedback(services);

  expect(services.network.requests).toHaveLength(1);
});
