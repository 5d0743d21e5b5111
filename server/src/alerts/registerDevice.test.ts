import { createFakeServices } from '../../../dev/createFakeServices';
import { createAlertRule } from '../../../dev/factories/createAlertRule';
import { SUMMARY_PATH } from '../../../dev/providers/usgs/createFeedBody';
import {
  makeDeliveriesDue,
  publishQuake,
  resetMonitoring,
  runAlertJobs,
} from '../../../dev/testing/alertTestSteps';
import { createTestServer } from '../../../dev/testing/createTestServer';
import { seedAlertRules } from '../../../dev/testing/serveDevices';
import { checkAlerts } from '../../../src/services/alerts/monitoring/checkAlerts';
import { runMonitoringCycle } from './runMonitoringCycle';

let server;

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(() => resetMonitoring(server));
afterAll(() => server.destroyServer());

describe('the server, synchronizing with the app', () => {
  let services;

  async function forwardRequest({ path, init: { method, headers, body } }) {
    const response = await server.app.inject({ url: path, method, headers, body });
    return new Response(response.body, { status: response.statusCode });
  }

  function setServerReachable(isReachable) {
    services.network.addRoute('/devices', async (request) => {
      if (!isReachable) throw new TypeError('Network request failed');
      return forwardRequest(request);
    });
  }

  function countNotifications() {
    const { notifications, pushToken } = services.pushGateway;
    return {
      localCount: notifications.length,
      pushCount: server.providers.push.inbox.takePushes(pushToken.token).length,
    };
  }

  beforeEach(async () => {
    services = createFakeServices();
    setServerReachable(true);
    await seedAlertRules(services, [createAlertRule()]);
    await checkAlerts(services);
    services.pushGateway.injectQuake(publishQuake(server));
  });

  it('is the only side to notify, also after it becomes unreachable', async () => {
    await checkAlerts(services);
    await runAlertJobs(server);
    await checkAlerts(services);

    setServerReachable(false);
    await checkAlerts(services);

    expect(countNotifications()).toEqual({ localCount: 0, pushCount: 1 });
  });

  it('does not repeat what the app notified of during an outage', async () => {
    setServerReachable(false);
    await checkAlerts(services);

    setServerReachable(true);
    await checkAlerts(services);
    await runAlertJobs(server);

    expect(countNotifications()).toEqual({ localCount: 1, pushCount: 0 });
  });

  it('does not repeat a push after a deletion whose response was lost', async () => {
    await runAlertJobs(server);
    await checkAlerts(services);
    await checkAlerts(services);
    services.network.addRoute('/devices', async (request) => {
      await forwardRequest(request);
      throw new TypeError('Network request failed');
    });
    services.pushGateway.isPermissionGranted = false;
    await checkAlerts(services);

    setServerReachable(true);
    services.pushGateway.isPermissionGranted = true;
    await checkAlerts(services);
    await runAlertJobs(server);

    expect(countNotifications()).toEqual({ localCount: 0, pushCount: 1 });
  });

  it('leaves quakes to the app while it has no current feed', async () => {
    server.providers.faults.set(SUMMARY_PATH, 'down');
    await server.context.database.deleteFrom('provider_states').execute();
    await runAlertJobs(server);

    await checkAlerts(services);
    server.providers.faults.clear();
    await runAlertJobs(server);

    expect(countNotifications()).toEqual({ localCount: 1, pushCount: 0 });
  });

  it.each([
    [503, 'ServiceUnavailable'],
    [410, 'Unregistered'],
    [400, 'BadDeviceToken'],
  ])('leaves an alert to the app after APNs answers %d', async (status, reason) => {
    const { token } = services.pushGateway.pushToken;
    server.providers.push.inbox.errorByToken.set(token, { status, body: { reason } });
    await runAlertJobs(server);

    await checkAlerts(services);
    await makeDeliveriesDue(server);
    await runAlertJobs(server);

    expect(countNotifications()).toEqual({ localCount: 1, pushCount: 0 });
  });

  it('sends a queued alert to a token that has rotated since', async () => {
    await runMonitoringCycle(server.context);
    services.pushGateway.rotateToken();

    await checkAlerts(services);
    await runAlertJobs(server);

    expect(countNotifications()).toEqual({ localCount: 0, pushCount: 1 });
  });
});
