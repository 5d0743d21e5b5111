import type { KeyObject } from 'node:crypto';
import type { Http2Server } from 'node:http2';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import appConfig from '../../../app.config';
import { parseNotificationEvent } from '../../../src/services/alerts/pushPayload';
import { MAX_PAYLOAD_BYTES, type PushInbox } from './PushInbox';

export const APNS_TEAM_ID = 'DEVTEAM001';
export const APNS_KEY_ID = 'DEVKEY0001';

const MAX_COLLAPSE_ID_BYTES = 64;

interface ApnsRequest {
  Params: { token: string };
  Body: { aps: { alert: { title: string; body: string }; sound?: string }; body?: unknown };
}

export function registerApnsRoute(
  app: FastifyInstance<Http2Server>,
  inbox: PushInbox,
  publicKey: KeyObject,
): void {
  const verificationByHeader = new Map<string, Promise<boolean>>();

  function verifyAuthorization(header = ''): Promise<boolean> {
    const options = { issuer: APNS_TEAM_ID, algorithms: ['ES256'], requiredClaims: ['iat'] };
    const verification =
      verificationByHeader.get(header) ??
      jwtVerify(header.replace(/^bearer /, ''), publicKey, options).then(
        ({ protectedHeader }) => protectedHeader.kid === APNS_KEY_ID,
        () => false,
      );
    verificationByHeader.set(header, verification);
    return verification;
  }

  app.post<ApnsRequest>('/3/device/:token', async ({ params, headers, body }, reply) => {
    const collapseId = String(headers['apns-collapse-id'] ?? '');
    if (!(await verifyAuthorization(headers.authorization))) {
      return reply.code(403).send({ reason: 'InvalidProviderToken' });
    }
    if (headers['apns-topic'] !== appConfig.ios?.bundleIdentifier) {
      return reply.code(400).send({ reason: 'DeviceTokenNotForTopic' });
    }
    if (collapseId.length > MAX_COLLAPSE_ID_BYTES) {
      return reply.code(400).send({ reason: 'BadCollapseId' });
    }
    if (Buffer.byteLength(JSON.stringify(body)) > MAX_PAYLOAD_BYTES) {
      return reply.code(413).send({ reason: 'PayloadTooLarge' });
    }
    const notification = {
      ...body.aps.alert,
      collapseId,
      isSilent: body.aps.sound === undefined,
      event: parseNotificationEvent(body.body),
    };
    const error = inbox.receivePush(params.token, { headers, body, notification });
    return error ? reply.code(error.status).send(error.body) : reply.send();
  });
}
