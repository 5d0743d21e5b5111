import type { AlertNotification } from '../src/types/push';
import type { FakePushGateway } from './FakePushGateway';

export const PUSH_INBOX_PATH = '/push-inbox';

const POLL_INTERVAL_MS = 1000;

/** Delivers to `pushGateway` what the server sends to its token at the mock push services. */
export function pollMockPushes(pushGateway: FakePushGateway, providersUrl: string): void {
  async function receivePushes(): Promise<void> {
    if (pushGateway.registerCalls.length === 0) return;
    const url = `${providersUrl}${PUSH_INBOX_PATH}/${pushGateway.pushToken.token}`;
    const response = await fetch(url, { method: 'POST' });
    const notifications: AlertNotification[] = await response.json();
    for (const notification of notifications) await pushGateway.receivePush(notification);
  }
  // The mock keeps a push until a poll succeeds.
  setInterval(() => receivePushes().catch(() => undefined), POLL_INTERVAL_MS);
}
