import type { DeviceRequest } from '../../src/services/alerts/deviceApi';
import { createAlertProfile } from './createAlertRule';

/** Defaults to the first request of a new iPhone with one magnitude 3 rule. */
export function createDeviceRequest(overrides: Partial<DeviceRequest> = {}): DeviceRequest {
  return {
    ...createAlertProfile(),
    installationId: crypto.randomUUID(),
    revision: 1,
    platform: 'ios',
    token: crypto.randomUUID().replaceAll('-', ''),
    events: [],
    ...overrides,
  };
}
