import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { createNotificationData } from '../../../src/services/alerts/pushPayload';
import { MINUTE_MS, SECOND_MS } from '../../../src/services/time/durations';
import type { AlertNotification } from '../../../src/types/push';
import { createHttp2Client, type Http2Response } from './createHttp2Client';
import type { PushMessage, PushResult, PushSender } from './PushSender';

/** APNs rejects a provider token after 60 minutes, and renewals less than 20 minutes apart. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const SERVER_ERROR_DELAY_MS = 15 * MINUTE_MS;

const errorSchema = z.object({ reason: z.string(), timestamp: z.number().optional() });

interface ApnsSettings {
  url: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

function createPayload(notification: AlertNotification): object {
  const { title, body, isSilent } = notification;
  const presentation = isSilent
    ? { 'interruption-level': 'passive' }
    : { 'interruption-level': 'time-sensitive', sound: 'default' };
  // expo-notifications reads custom data from the top-level `body`.
  return {
    aps: { alert: { title, body }, ...presentation },
    body: createNotificationData(notification),
  };
}

function interpretResponse({ status, body }: Http2Response): PushResult {
  if (status === 200) return { status: 'sent' };
  const { reason = `HTTP ${status}`, timestamp } = errorSchema.safeParse(body).data ?? {};
  if (status === 410) {
    return { status: 'unregistered', reason, invalidatedAt: timestamp ?? Date.now() };
  }
  if (reason === 'BadDeviceToken' || reason === 'DeviceTokenNotForTopic') {
    return { status: 'invalidToken', reason };
  }
  if (status === 429) return { status: 'retry', reason, delayMs: MINUTE_MS };
  if (status >= 500) return { status: 'retry', reason, delayMs: SERVER_ERROR_DELAY_MS };
  return { status: 'rejected', reason };
}

export function createApnsSender(settings: ApnsSettings): PushSender {
  const postJson = createHttp2Client(settings.url);
  const signingKey = createPrivateKey(settings.privateKey);
  let providerToken: { jwt: Promise<string>; expiresAt: number } | undefined;

  function getProviderToken(): Promise<string> {
    if (!providerToken || Date.now() >= providerToken.expiresAt) {
      const jwt = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
        .setIssuer(settings.teamId)
        .setIssuedAt()
        .sign(signingKey);
      providerToken = { jwt, expiresAt: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.jwt;
  }

  async function postMessage(message: PushMessage, jwt: Promise<string>): Promise<PushResult> {
    const { token, notification, expiresAt } = message;
    const headers = {
      authorization: `bearer ${await jwt}`,
      'apns-topic': settings.bundleId,
      'apns-push-type': 'alert',
      'apns-priority': 10,
      // APNs stores one notification for an offline device, so a summary would displace an alert.
      'apns-expiration': notification.isSilent ? 0 : Math.floor(expiresAt / SECOND_MS),
      'apns-collapse-id': notification.collapseId,
    };
    const payload = createPayload(notification);
    return interpretResponse(await postJson(`/3/device/${token}`, headers, payload));
  }

  return async (message) => {
    const jwt = getProviderToken();
    const result = await postMessage(message, jwt);
    if (result.status !== 'rejected' || result.reason !== 'ExpiredProviderToken') return result;
    // Only the first of several concurrent failures discards the provider token.
    if (providerToken?.jwt === jwt) providerToken = undefined;
    return postMessage(message, getProviderToken());
  };
}
