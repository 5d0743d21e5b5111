import { createFakeServices } from '../../../../dev/createFakeServices';
import { createAlertEvent, createAlertRule } from '../../../../dev/factories/createAlertRule';
import { createQuake, createQuakes } from '../../../../dev/factories/createQuake';
import { seedAlertRules, serveDevices } from '../../../../dev/testing/serveDevices';
import { createRecordStore } from '../../storage/createRecordStore';
import { settingsRecord } from '../../storage/settingsRecord';
import { getLoggedEvents } from '../log/alertLogRecord';
import { EMPTY_SWARM_TRACKING, trackSwarms } from '../triggers/trackSwarms';
import { checkAlerts } from './checkAlerts';

const rule = createAlertRule();
const pushedEvent = createAlertEvent({ subjectIds: ['hv1'], ruleIds: [rule.id] });

let services;

beforeEach(async () => {
  services = createFakeServices();
  await seedAlertRules(services, [rule]);
});

function injectQuake() {
  services.pushGateway.injectQuake(createQuake({ id: 'hv1', mag: 3.4, time: Date.now() }));
}

function saveSettings(settings) {
  return services.recordStore.updateRecord(settingsRecord, () => settings);
}

describe('with the server unreachable', () => {
  beforeEach(injectQuake);

  it('notifies once across a restart', async () => {
    await checkAlerts(services);
    services.pushGateway.displayedNotifications = [];

    await checkAlerts({ ...services, recordStore: createRecordStore(services.keyValueStore) });

    expect(services.pushGateway.notifications).toHaveLength(1);
  });

  it('notifies once when the foreground and the background task check together', async () => {
    await Promise.all([checkAlerts(services), checkAlerts(services)]);

    expect(services.pushGateway.notifications).toHaveLength(1);
  });

  it('does not repeat a push that is still in the notification center', async () => {
    services.pushGateway.displayedNotifications = [{ event: pushedEvent }];

    await checkAlerts(services);

    expect(services.pushGateway.notifications).toEqual([]);
  });

  it('retries a notification that the system refused', async () => {
    jest.spyOn(services.pushGateway, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    await checkAlerts(services);

    await checkAlerts(services);

    expect(services.pushGateway.notifications).toHaveLength(1);
  });

  it('notifies of a quake without waiting for the tilt request to time out', async () => {
    await seedAlertRules(services, [rule, createAlertRule({ type: 'tilt', tiltDeltaMicrorad: 2 })]);
    services.network.addRoute('/tilt', () => new Promise(() => undefined));
    const display = new Promise((resolve) => services.pushGateway.onDisplayChange(resolve));

    void checkAlerts(services);
    await display;

    expect(services.pushGateway.notifications).toHaveLength(1);
  });

  it('does not fire a rule that is deleted during the check', async () => {
    services.network.addRoute('/devices', async () => {
      await seedAlertRules(services, []);
      return new Response(null, { status: 503 });
    });

    await checkAlerts(services);

    expect(services.pushGateway.notifications).toEqual([]);
  });
});

it.each([
  ['leaves a quake to a server that monitors quakes', ['quakes'], 0],
  ['notifies when the server has stale quake data', ['tilt', 'notices'], 1],
])('%s', async (_, monitoredSources, expectedCount) => {
  serveDevices(services, { monitoredSources });
  injectQuake();

  await checkAlerts(services);

  expect(services.pushGateway.notifications).toHaveLength(expectedCount);
});

it('reports its own notification to the server in the same check', async () => {
  const requests = serveDevices(services, { monitoredSources: [] });
  injectQuake();

  await checkAlerts(services);

  expect(requests.at(-1).events).toMatchObject([{ subjectIds: ['hv1'] }]);
});

it('does not take a swarm that the server has tracked for days as new', async () => {
  const quakes = createQuakes(10, () => ({ time: Date.now() }));
  const [swarm] = trackSwarms(EMPTY_SWARM_TRACKING, quakes, Date.now()).swarms;
  serveDevices(services, { swarmTracking: { swarms: [{ ...swarm, onsetTime: 0 }], trackedAt: 1 } });
  await seedAlertRules(services, [createAlertRule({ type: 'swarm' })]);
  await checkAlerts(services);

  serveDevices(services, { monitoredSources: [] });
  quakes.forEach((quake) => services.pushGateway.injectQuake(quake));
  await checkAlerts(services);

  expect(services.pushGateway.notifications).toEqual([]);
});

it('acknowledges an event of the server once', async () => {
  const requests = serveDevices(services, { events: [pushedEvent] });

  for (let checkIndex = 0; checkIndex < 3; checkIndex++) await checkAlerts(services);

  expect(requests.map(({ events }) => events.length)).toEqual([0, 1, 0]);
});

it.each([
  ['token', () => services.pushGateway.rotateToken()],
  ['rules', () => seedAlertRules(services, [createAlertRule()])],
  ['units', () => saveSettings({ units: 'mi' })],
  ['time zone', () => (services.getTimeZone = () => 'Asia/Tokyo')],
])('sends a new revision under the same id after a change of %s', async (_, applyChange) => {
  const requests = serveDevices(services);
  await checkAlerts(services);

  await applyChange();
  await checkAlerts(services);

  expect(requests[1]).toMatchObject({ installationId: requests[0].installationId, revision: 2 });
});

it.each([
  ['rounds the home point of an enabled proximity rule', true, { lat: 19.443, lon: -155.235 }],
  ['withholds the home point of a disabled proximity rule', false, null],
])('%s', async (_, enabled, expectedHomePoint) => {
  const requests = serveDevices(services);
  await saveSettings({ homePoint: { lat: 19.44321, lon: -155.23456 } });
  await seedAlertRules(services, [
    rule,
    createAlertRule({ type: 'proximity', radiusKm: 9, enabled }),
  ]);

  await checkAlerts(services);

  expect(requests[0].homePoint).toEqual(expectedHomePoint);
});

it('deletes a registration whose response was lost, then stops sending', async () => {
  await checkAlerts(services);
  const requests = serveDevices(services);
  await seedAlertRules(services, []);

  await checkAlerts(services);
  await checkAlerts(services);

  expect(requests).toMatchObject([{ rules: [] }]);
});

it('sends no log entry with a deletion', async () => {
  injectQuake();
  await checkAlerts(services);
  const requests = serveDevices(services);
  await seedAlertRules(services, []);

  await checkAlerts(services);

  expect(requests).toMatchObject([{ events: [] }]);
});

it('takes a new installation id after a revision conflict', async () => {
  const firstRequests = serveDevices(services);
  await checkAlerts(services);
  services.network.addRoute('/devices', () => new Response(null, { status: 409 }));
  await checkAlerts(services);
  const laterRequests = serveDevices(services);

  await checkAlerts(services);

  expect(laterRequests[0].installationId).not.toBe(firstRequests[0].installationId);
});

describe('on a phone that restored the backup of another', () => {
  let requests;

  beforeEach(async () => {
    requests = serveDevices(services);
    await checkAlerts(services);
    services.pushGateway.deviceId = 'second-device';
    services.pushGateway.rotateToken();
  });

  it('registers under a new installation id', async () => {
    await checkAlerts(services);

    expect(requests[1].installationId).not.toBe(requests[0].installationId);
  });

  it('does not delete the other registration while notifications are denied', async () => {
    services.pushGateway.isPermissionGranted = false;

    await checkAlerts(services);

    expect(requests).toHaveLength(1);
  });
});

it('keeps the installation id while the device id is unavailable', async () => {
  const requests = serveDevices(services);
  await checkAlerts(services);
  services.pushGateway.deviceId = null;

  await checkAlerts(services);

  expect(requests[1].installationId).toBe(requests[0].installationId);
});

it('still logs a quake while notifications are denied', async () => {
  services.pushGateway.isPermissionGranted = false;
  injectQuake();

  await checkAlerts(services);

  expect(getLoggedEvents(services.recordStore)).toHaveLength(1);
});
