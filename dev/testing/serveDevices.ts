import {
  deviceRequestSchema,
  DEVICES_PATH,
  TEST_PUSH_PATH,
  type DeviceRequest,
  type DeviceResponse,
} from '../../src/services/alerts/deviceApi';
import { TEST_NOTIFICATION } from '../../src/services/alerts/evaluation/createNotifications';
import { alertRulesRecord } from '../../src/services/alerts/rules/alertRulesRecord';
import { ALERT_SOURCES } from '../../src/services/alerts/triggers/alertSources';
import type { AlertRule } from '../../src/types/alertRule';
import type { FakeServices } from '../createFakeServices';

/** Answers the device routes as a healthy server would. The returned list collects the requests. */
export function serveDevices(
  { network, pushGateway }: FakeServices,
  overrides: Partial<DeviceResponse> = {},
): DeviceRequest[] {
  const requests: DeviceRequest[] = [];
  network.addRoute(DEVICES_PATH, ({ init }) => {
    requests.push(deviceRequestSchema.parse(JSON.parse(String(init.body))));
    const response = { monitoredSources: ALERT_SOURCES, checkedAt: Date.now(), events: [] };
    return Response.json({ ...response, ...overrides });
  });
  network.addRoute(TEST_PUSH_PATH, async () => {
    await pushGateway.receivePush(TEST_NOTIFICATION);
    return new Response(null, { status: 204 });
  });
  return requests;
}

export async function seedAlertRules(services: FakeServices, rules: AlertRule[]): Promise<void> {
  await services.recordStore.updateRecord(alertRulesRecord, () => rules);
}
