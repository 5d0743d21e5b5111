import { createAlertRule } from '../../../dev/factories/createAlertRule';
import { createDeviceRequest } from '../../../dev/factories/createDeviceRequest';
import {
  postDevice,
  publishQuake,
  resetMonitoring,
  runAlertJobs,
} from '../../../dev/testing/alertTestSteps';
import { createTestServer } from '../../../dev/testing/createTestServer';
import { closeServerContext, createServerContext } from '../createServerContext';
import { claimDeliveries } from '../database/deliveryRepository';
import { fetchNoticesJob, TILT_JOBS } from '../jobs/observatoryJobs';
import { runMonitoringCycle } from './runMonitoringCycle';

const TOKYO = { lat: 35.7, lon: 139.7 };

let server;

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(() => resetMonitoring(server));
afterAll(() => server.destroyServer());

async function addDevice(overrides) {
  const request = createDeviceRequest(overrides);
  await postDevice(server, request);
  await runMonitoringCycle(server.context);
  return request;
}

function takeNotifications({ token }) {
  return server.providers.push.inbox.takePushes(token).map(({ notification }) => notification);
}

const SCENARIOS = {
  quake: () => publishQuake(server),
  swarm: () => Array.from({ length: 10 }, () => publishQuake(server, { mag: 1.5 })),
  tilt() {
    server.providers.hvo.simulateTilt();
    return TILT_JOBS.twoDay.runJob(server.context);
  },
  lava() {
    server.providers.hvo.simulateLava();
    return fetchNoticesJob.runJob(server.context);
  },
  fountain() {
    server.providers.hvo.simulateFountain();
    return fetchNoticesJob.runJob(server.context);
  },
};

it.each([
  [{ type: 'mag', minMag: 3 }, 'quake', /^M3.4 earthquake: 7 km SW of Volcano at /],
  [{ type: 'depth', maxDepthKm: 5 }, 'quake', /2.0 km deep$/],
  [{ type: 'proximity', radiusKm: 10 }, 'quake', /^M3.4 earthquake/],
  [{ type: 'swarm' }, 'swarm', /^Shallow swarm near .*: 10 quakes/],
  [{ type: 'tilt', tiltDeltaMicrorad: 2 }, 'tilt', /^Rapid deflation at Kīlauea: Summit tilt fell/],
  [{ type: 'lava' }, 'lava', /^Lava at Kīlauea: Lava flows began/],
  [{ type: 'fountain' }, 'fountain', /^Kīlauea is fountaining: Lava fountaining began/],
])('pushes once to APNs and FCM for the rule %j', async (rule, scenario, expectedText) => {
  const profile = { rules: [createAlertRule(rule)], homePoint: { lat: 19.443, lon: -155.234 } };
  const devices = [await addDevice(profile), await addDevice({ ...profile, platform: 'android' })];

  await SCENARIOS[scenario]();
  await runAlertJobs(server);
  await runAlertJobs(server);

  for (const device of devices) {
    const texts = takeNotifications(device).map(({ title, body }) => `${title}: ${body}`);
    expect(texts).toEqual([expect.stringMatching(expectedText)]);
  }
});

it('pushes nothing for the quakes of its first fetch', async () => {
  const device = await addDevice();
  await server.context.database.deleteFrom('alert_monitors').execute();
  publishQuake(server, { time: Date.now() - 1000 });

  await runAlertJobs(server);

  expect(takeNotifications(device)).toEqual([]);
});

it('pushes when a revision crosses the threshold', async () => {
  const device = await addDevice();
  const quake = publishQuake(server, { mag: 2.8 });
  await runAlertJobs(server);

  publishQuake(server, { ...quake, mag: 3.1, updated: Date.now() });
  await runAlertJobs(server);

  expect(takeNotifications(device)).toMatchObject([{ title: 'M3.1 earthquake' }]);
});

it('pushes a quake that it had processed before a delayed registration arrived', async () => {
  publishQuake(server);
  await runAlertJobs(server);

  const device = await addDevice();
  await runAlertJobs(server);

  expect(takeNotifications(device)).toHaveLength(1);
});

it('evaluates no device when nothing is new', async () => {
  publishQuake(server);
  await addDevice();

  expect(await runMonitoringCycle(server.context)).toBe(0);
});

it('evaluates a distant quake only for the devices that it can match', async () => {
  await addDevice();
  await addDevice({ rules: [createAlertRule({ region: 'world' })] });
  await addDevice({
    rules: [createAlertRule({ type: 'proximity', radiusKm: 9 })],
    homePoint: TOKYO,
  });

  publishQuake(server, TOKYO);

  expect(await runMonitoringCycle(server.context)).toBe(2);
});

describe('with a second instance on the same database', () => {
  let secondServer;

  beforeAll(() => {
    secondServer = { context: createServerContext(server.context.config) };
  });
  afterAll(() => closeServerContext(secondServer.context));

  it('pushes each alert once when both run at the same time', async () => {
    const devices = Array.from({ length: 20 }, () => createDeviceRequest());
    await Promise.all(devices.map((device) => postDevice(server, device)));
    publishQuake(server);

    await Promise.all([runAlertJobs(server), runAlertJobs(secondServer)]);

    expect(devices.map((device) => takeNotifications(device).length)).toEqual(devices.map(() => 1));
  });

  it('sends an alert that the first recorded and claimed before it stopped', async () => {
    const device = await addDevice();
    publishQuake(server);
    await runMonitoringCycle(server.context);
    await claimDeliveries(server.context.database, { limit: 1, leaseMs: 0 });

    await runAlertJobs(secondServer);

    expect(takeNotifications(device)).toHaveLength(1);
  });
});
