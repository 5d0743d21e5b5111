import { z } from 'zod';
import { createNotificationData, getChannelId } from '../../../src/services/alerts/pushPayload';
import { MINUTE_MS, SECOND_MS } from '../../../src/services/time/durations';
import { createAccessTokenProvider } from '../providers/google/createAccessTokenProvider';
import type { ServiceAccount } from '../providers/google/serviceAccountSchema';
import { createHttp2Client, type Http2Response } from './createHttp2Client';
import type { PushMessage, PushResult, PushSender } from './PushSender';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string() })).default([]),
});

const errorSchema = z.object({ error: z.object({ details: z.array(errorDetailSchema) }) });

/** A data-only message, in the field names from which expo-notifications builds a notification. */
function createPayload({ token, notification, expiresAt }: PushMessage): object {
  const ttlSeconds = Math.max(0, Math.ceil((expiresAt - Date.now()) / SECOND_MS));
  // FCM keeps only four collapse keys for an offline device, so an alert is collapsed by `tag` alone.
  const collapseKey = notification.isSilent ? notification.collapseId : undefined;
  return {
    message: {
      token,
      android: { priority: 'HIGH', ttl: `${ttlSeconds}s`, collapse_key: collapseKey },
      data: {
        title: notification.title,
        message: notification.body,
        body: JSON.stringify(createNotificationData(notification)),
        channelId: getChannelId(notification),
        tag: notification.collapseId,
      },
    },
  };
}

function interpretResponse({ status, retryAfterMs, body }: Http2Response): PushResult {
  if (status === 200) return { status: 'sent' };
  const details = errorSchema.safeParse(body).data?.error.details ?? [];
  const reason = details.find(({ errorCode }) => errorCode)?.errorCode ?? `HTTP ${status}`;
  if (reason === 'UNREGISTERED') {
    return { status: 'unregistered', reason, invalidatedAt: Date.now() };
  }
  const isTokenMalformed = details
    .flatMap(({ fieldViolations }) => fieldViolations)
    .some(({ field }) => field === 'message.token');
  if (isTokenMalformed || reason === 'SENDER_ID_MISMATCH')
    return { status: 'invalidToken', reason };
  if (status === 429 || status >= 500) {
    return { status: 'retry', reason, delayMs: Math.max(MINUTE_MS, retryAfterMs) };
  }
  return { status: 'rejected', reason };
}

export function createFcmSender(url: string, account: ServiceAccount): PushSender {
  const postJson = createHttp2Client(url);
  const getAccessToken = createAccessTokenProvider(account, OAUTH_SCOPE);
  const path = `/v1/projects/${account.project_id}/messages:send`;
  let tokenRequest: Promise<string> | undefined;

  return async (message) => {
    // The messages of one batch share a request, instead of each exchanging its own assertion.
    tokenRequest ??= getAccessToken().finally(() => (tokenRequest = undefined));
    const headers = { authorization: `Bearer ${await tokenRequest}` };
    return interpretResponse(await postJson(path, headers, createPayload(message)));
  };
}
