import { SECOND_MS } from '../../../src/services/time/durations';
import type { PushPlatform } from '../../../src/types/push';
import type { ServerContext } from '../createServerContext';
import { deleteToken, disableToken, setPushFailureTime } from '../database/deviceRepository';
import type { Database } from '../database/tables';
import type { PushMessage, PushResult } from './PushSender';

const NETWORK_ERROR_DELAY_MS = 15 * SECOND_MS;

export interface PushTarget {
  deviceId: string;
  platform: PushPlatform;
  token: string | null;
}

/** Never rejects: a network failure becomes a `retry` result. */
export async function sendPush(
  { pushSenders }: ServerContext,
  { platform, token }: PushTarget,
  message: Omit<PushMessage, 'token'>,
): Promise<PushResult> {
  const sendMessage = pushSenders[platform];
  if (!sendMessage) return { status: 'rejected', reason: `No credentials for ${platform}` };
  if (token === null) return { status: 'rejected', reason: 'No usable token' };
  if (Date.now() >= message.expiresAt) return { status: 'rejected', reason: 'Expired' };
  return sendMessage({ ...message, token }).catch((error: Error) => ({
    status: 'retry',
    reason: error.message,
    delayMs: NETWORK_ERROR_DELAY_MS,
  }));
}

/** Drops the tokens that were refused, and records for each device whether its push failed. */
export async function updatePushTargets(
  database: Database,
  attempts: (PushTarget & { result: PushResult })[],
): Promise<void> {
  const sentIds: string[] = [];
  const failedIds: string[] = [];
  for (const { deviceId, token, result } of attempts) {
    (result.status === 'sent' ? sentIds : failedIds).push(deviceId);
    if (token === null) continue;
    if (result.status === 'unregistered') {
      await deleteToken(database, token, new Date(result.invalidatedAt));
    }
    if (result.status === 'invalidToken') await disableToken(database, token);
  }
  await setPushFailureTime(database, sentIds, null);
  await setPushFailureTime(database, failedIds, new Date());
}
