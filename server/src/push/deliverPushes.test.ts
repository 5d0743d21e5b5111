import { createDeviceRequest } from '../../../dev/factories/createDeviceRequest';
import {
  makeDeliveriesDue,
  postDevice,
  publishQuake,
  resetMonitoring,
  runAlertJobs,
} from '../../../dev/testing/alertTestSteps';
import { createTestServer } from '../../../dev/testing/createTestServer';
import { MINUTE_MS } from '../../../src/services/time/durations';
import { deliverPushes } from './deliverPushes';

let server;

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(() => resetMonitoring(server));
afterAll(() => server.destroyServer());

function createApnsError(status, reason, timestamp) {
  return { platform: 'ios', status, reason, body: { reason, timestamp } };
}

function createFcmError(status, reason, field) {
  const details = [{ errorCode: reason }, ...(field ? [{ fieldViolations: [{ field }] }] : [])];
  return { platform: 'android', status, reason, body: { error: { details } } };
}

/** Alerts a new device, whose first push gets `response` if that has a status. Returns its token. */
async function alertDevice({ platform, ...response }) {
  const device = createDeviceRequest({ platform });
  await postDevice(server, device);
  if (response.status) server.providers.push.inbox.errorByToken.set(device.token, response);
  publishQuake(server, { id: 'hv1' });
  await runAlertJobs(server);
  return device.token;
}

function takePushes(token) {
  return server.providers.push.inbox.takePushes(token);
}

function readRows(tableName) {
  return server.context.database.selectFrom(tableName).selectAll().execute();
}

it('sends APNs a time-sensitive alert that expires in an hour', async () => {
  const [{ headers, body }] = takePushes(await alertDevice({ platform: 'ios' }));

  expect(headers).toMatchObject({ 'apns-push-type': 'alert', 'apns-priority': '10' });
  expect(headers['apns-expiration'] - Date.now() / 1000).toBeCloseTo(3600, -2);
  expect(body).toMatchObject({
    aps: { 'interruption-level': 'time-sensitive', sound: 'default' },
    body: { event: { subjectIds: ['hv1'] } },
  });
});

it('sends FCM a high-priority data message that expires in an hour', async () => {
  const [{ body }] = takePushes(await alertDevice({ platform: 'android' }));

  expect(body.message).toMatchObject({
    android: { priority: 'HIGH', ttl: expect.stringMatching(/^3[56]\d\ds$/) },
    data: { title: 'M3.4 earthquake', channelId: 'alerts', tag: 'quake-hv1' },
  });
});

describe('for an offline device', () => {
  /** Returns the pushes of three notifications and one silent summary. */
  async function exceedRateLimit(platform) {
    const device = createDeviceRequest({ platform });
    await postDevice(server, device);
    for (let quakeIndex = 0; quakeIndex < 4; quakeIndex++) publishQuake(server);
    await runAlertJobs(server);
    return takePushes(device.token);
  }

  it('does not let APNs store a summary in place of an alert', async () => {
    const pushes = await exceedRateLimit('ios');

    const unstoredPushes = pushes.filter(({ headers }) => headers['apns-expiration'] === '0');
    expect(unstoredPushes).toMatchObject([{ notification: { isSilent: true } }]);
  });

  it('lets FCM collapse only the summary', async () => {
    const pushes = await exceedRateLimit('android');

    const collapseKeys = pushes.flatMap(({ body }) => body.message.android.collapse_key ?? []);
    expect(collapseKeys).toEqual(['quake-summary']);
  });
});

describe.each([
  { ...createApnsError(429, 'TooManyRequests'), expectedMinutes: 1 },
  { ...createApnsError(503, 'ServiceUnavailable'), expectedMinutes: 15 },
  { ...createFcmError(429, 'QUOTA_EXCEEDED'), expectedMinutes: 1 },
  { ...createFcmError(500, 'INTERNAL'), expectedMinutes: 1 },
])('after $reason', (error) => {
  it(`waits ${error.expectedMinutes} min`, async () => {
    await alertDevice(error);

    const [{ next_attempt_at: nextAttemptAt }] = await readRows('push_deliveries');
    expect((nextAttemptAt - Date.now()) / MINUTE_MS).toBeCloseTo(error.expectedMinutes, 0);
  });

  it('retries under the same collapse id', async () => {
    const token = await alertDevice(error);

    await makeDeliveriesDue(server);
    await deliverPushes(server.context);

    expect(takePushes(token)).toMatchObject([{ notification: { collapseId: 'quake-hv1' } }]);
  });
});

it.each([createApnsError(410, 'Unregistered'), createFcmError(404, 'UNREGISTERED')])(
  'deletes the token after $reason',
  async (error) => {
    await alertDevice(error);

    expect(await readRows('devices')).toMatchObject([{ token: null }]);
  },
);

it.each([
  createApnsError(400, 'BadDeviceToken'),
  createFcmError(400, 'INVALID_ARGUMENT', 'message.token'),
  createFcmError(403, 'SENDER_ID_MISMATCH'),
])('disables the token after $reason', async (error) => {
  const token = await alertDevice(error);

  expect(await readRows('devices')).toMatchObject([
    { token, token_disabled_at: expect.anything() },
  ]);
});

it.each([
  ['it was registered after its invalidation', createApnsError(410, 'Unregistered', 1000)],
  ['only the payload is invalid', createFcmError(400, 'INVALID_ARGUMENT', 'message.data')],
])('keeps the token if %s', async (_, error) => {
  const token = await alertDevice(error);

  expect(await readRows('devices')).toMatchObject([{ token, token_disabled_at: null }]);
});

it('logs a forbidden push as failed instead of retrying it', async () => {
  await alertDevice(createApnsError(403, 'Forbidden'));

  expect(await readRows('push_deliveries')).toEqual([]);
  expect(await readRows('alert_events')).toMatchObject([{ event: { delivery: 'failed' } }]);
});

it('signs a new provider token when APNs reports it expired', async () => {
  const [firstPush] = takePushes(await alertDevice({ platform: 'ios' }));

  const [secondPush] = takePushes(await alertDevice(createApnsError(403, 'ExpiredProviderToken')));

  expect(secondPush.headers.authorization).not.toBe(firstPush.headers.authorization);
});

it('reconnects after the push service closes the connection', async () => {
  await alertDevice({ platform: 'ios' });
  server.providers.push.closeConnections();

  const token = await alertDevice({ platform: 'ios' });

  expect(takePushes(token)).toHaveLength(1);
});
