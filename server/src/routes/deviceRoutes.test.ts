import { createAlertEvent, createAlertRule } from '../../../dev/factories/createAlertRule';
import { createDeviceRequest } from '../../../dev/factories/createDeviceRequest';
import {
  postDevice,
  publishQuake,
  resetMonitoring,
  runAlertJobs,
} from '../../../dev/testing/alertTestSteps';
import { createTestServer } from '../../../dev/testing/createTestServer';
import { DAY_MS, MINUTE_MS } from '../../../src/services/time/durations';
import { registerDevice } from '../alerts/registerDevice';
import { parseConfig } from '../config';
import { pruneAlertData } from '../jobs/alertJobs';
import { createPushSenders } from '../push/createPushSenders';

let server;
let device;

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  await resetMonitoring(server);
  device = createDeviceRequest({ revision: 5 });
  await postDevice(server, device);
});
afterAll(() => server.destroyServer());

async function postForStatus(url, body) {
  return (await server.app.inject({ method: 'POST', url, body })).statusCode;
}

function readRows(tableName) {
  return server.context.database.selectFrom(tableName).selectAll().execute();
}

function setRowAge(tableName, columnName, ageMs) {
  const time = new Date(Date.now() - ageMs);
  return server.context.database.updateTable(tableName).set(columnName, time).execute();
}

it.each([
  ['a magnitude above 9', { rules: [createAlertRule({ minMag: 9.1 })] }],
  ['a rule without its threshold', { rules: [createAlertRule({ type: 'tilt' })] }],
  ['an impossible quiet time', { rules: [createAlertRule({ quietStart: '24:00' })] }],
  ['31 rules', { rules: Array.from({ length: 31 }, () => createAlertRule()) }],
  ['an unknown time zone', { timeZone: 'Pacific/Atlantis' }],
  ['a token with a path separator', { token: '../token' }],
  ['an installation id that is not a UUID', { installationId: '1' }],
])('rejects %s', async (_, overrides) => {
  expect(await postForStatus('/devices', { ...device, ...overrides })).toBe(400);
});

it('refuses a request that a later revision has overtaken', async () => {
  expect(await postForStatus('/devices', { ...device, revision: 4, rules: [] })).toBe(409);
  expect(await readRows('devices')).toHaveLength(1);
});

it('refuses a copy of the installation that has the same revision and another token', async () => {
  expect(await postForStatus('/devices', { ...device, token: 'restored' })).toBe(409);
});

it('claims only the sources of which it has current data', async () => {
  expect((await postDevice(server, device)).monitoredSources).toEqual(['quakes']);
});

it('claims no source when its monitoring job has stopped', async () => {
  await setRowAge('alert_monitors', 'checked_at', 6 * MINUTE_MS);

  expect((await postDevice(server, device)).monitoredSources).toEqual([]);
});

it('claims no source without push credentials', async () => {
  const { DATABASE_URL } = server.context.config;
  const pushSenders = createPushSenders(parseConfig({ DATABASE_URL }));

  const response = await registerDevice({ ...server.context, pushSenders }, device);

  expect(response.monitoredSources).toEqual([]);
});

it('returns an event until a request lists it', async () => {
  publishQuake(server);
  await runAlertJobs(server);
  await postDevice(server, device);

  const { events } = await postDevice(server, device);

  expect(events).toHaveLength(1);
  expect((await postDevice(server, { ...device, events })).events).toEqual([]);
});

it('returns the tracked swarms to a device with a swarm rule', async () => {
  for (let quakeIndex = 0; quakeIndex < 10; quakeIndex++) publishQuake(server);
  await runAlertJobs(server);

  const rules = [createAlertRule({ type: 'swarm' })];
  const { swarmTracking } = await postDevice(server, { ...device, rules });

  expect(swarmTracking.swarms).toMatchObject([{ count: 10 }]);
});

it('returns no events to another installation with the same token', async () => {
  publishQuake(server);
  await runAlertJobs(server);

  const response = await postDevice(server, createDeviceRequest({ token: device.token }));

  expect(response.events).toEqual([]);
});

it('pushes once after a reinstallation that keeps the token', async () => {
  await postDevice(server, createDeviceRequest({ token: device.token }));
  publishQuake(server);

  await runAlertJobs(server);

  expect(server.providers.push.inbox.takePushes(device.token)).toHaveLength(1);
});

it('deletes the device and its log with the last rule', async () => {
  await postDevice(server, { ...device, events: [createAlertEvent()] });

  await postDevice(server, { ...device, revision: 6, rules: [] });

  expect([...(await readRows('devices')), ...(await readRows('alert_events'))]).toEqual([]);
});

describe('after a deletion', () => {
  beforeEach(() => postDevice(server, { ...device, revision: 7, rules: [] }));

  it('does not recreate the device from a delayed request', async () => {
    await postForStatus('/devices', { ...device, revision: 6 });

    expect(await readRows('devices')).toEqual([]);
  });

  it.each([
    ['the same deletion again', { revision: 7, rules: [] }],
    ['a later revision', { revision: 8 }],
  ])('accepts %s', async (_, overrides) => {
    expect(await postForStatus('/devices', { ...device, ...overrides })).toBe(200);
  });

  it('prunes the tombstone after a day', async () => {
    await setRowAge('device_tombstones', 'deleted_at', DAY_MS + MINUTE_MS);

    await pruneAlertData(server.context);

    expect(await readRows('device_tombstones')).toEqual([]);
  });
});

it('keeps no device whose first request is concurrent with its deletion', async () => {
  const requests = Array.from({ length: 10 }, () => createDeviceRequest()).flatMap((request) => [
    request,
    { ...request, revision: 2, rules: [] },
  ]);

  await Promise.all(requests.map((request) => registerDevice(server.context, request)));

  expect(await readRows('devices')).toMatchObject([{ token: device.token }]);
});

it('does not store the installation id', async () => {
  expect(JSON.stringify(await readRows('devices'))).not.toContain(device.installationId);
});

it('stores the text of an event unchanged', async () => {
  const event = createAlertEvent({ summary: 'Pāhala "\\,{}\u0000\'); --' });

  await postDevice(server, { ...device, events: [event, event] });

  expect(await readRows('alert_events')).toMatchObject([{ event }]);
});

it('pushes a test notification', async () => {
  await postForStatus('/devices/test', { installationId: device.installationId });

  expect(server.providers.push.inbox.takePushes(device.token)).toMatchObject([
    { notification: { title: 'Test alert' } },
  ]);
});

it.each([
  ['alert_events', 29, 1, 'recorded_at'],
  ['alert_events', 31, 0, 'recorded_at'],
  ['devices', 364, 1, 'seen_at'],
  ['devices', 366, 0, 'seen_at'],
])('prunes %s of age %d days to %d rows', async (tableName, ageDays, expectedCount, columnName) => {
  await postDevice(server, { ...device, events: [createAlertEvent()] });
  await setRowAge(tableName, columnName, ageDays * DAY_MS);

  await pruneAlertData(server.context);

  expect(await readRows(tableName)).toHaveLength(expectedCount);
});
