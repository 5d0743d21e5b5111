import type { ServerConfig } from '../config';
import { createApnsSender } from './createApnsSender';
import { createFcmSender } from './createFcmSender';
import type { PushSender, PushSenders } from './PushSender';

function createIosSender(config: ServerConfig): PushSender | undefined {
  const { APNS_TEAM_ID: teamId, APNS_KEY_ID: keyId, APNS_PRIVATE_KEY: privateKey } = config;
  if (!teamId && !keyId && !privateKey) return undefined;
  if (!teamId || !keyId || !privateKey) {
    throw new Error('APNS_TEAM_ID, APNS_KEY_ID and APNS_PRIVATE_KEY must be set together');
  }
  const { APNS_URL: url, APP_ID: bundleId } = config;
  return createApnsSender({ url, bundleId, teamId, keyId, privateKey });
}

export function createPushSenders(config: ServerConfig): PushSenders {
  const { FCM_URL, FCM_SERVICE_ACCOUNT } = config;
  return {
    ios: createIosSender(config),
    android: FCM_SERVICE_ACCOUNT && createFcmSender(FCM_URL, FCM_SERVICE_ACCOUNT),
  };
}
