import type { AppServices } from '../../../types/services';
import { postJson } from '../../http/postJson';
import { TEST_PUSH_PATH } from '../deviceApi';
import { TEST_NOTIFICATION } from '../evaluation/createNotifications';
import { registrationRecord } from './monitoringRecords';

export type TestResult = 'pushed' | 'local' | 'denied';

/** Resolves to whether APNs or FCM accepted the notification. */
async function requestTestPush({ fetch, config, recordStore }: AppServices): Promise<boolean> {
  const installationId = recordStore.getRecord(registrationRecord)?.installationId;
  if (installationId === undefined) return false;
  return postJson(fetch, config.serverUrl + TEST_PUSH_PATH, { installationId }).then(
    () => true,
    () => false,
  );
}

/** Sends a test by the path that an alert would take: from the server if possible, else locally. */
export async function sendTestNotification(services: AppServices): Promise<TestResult> {
  const { status } = await services.pushGateway.register();
  if (status === 'denied') return 'denied';
  if (await requestTestPush(services)) return 'pushed';
  await services.pushGateway.schedule(TEST_NOTIFICATION);
  return 'local';
}
