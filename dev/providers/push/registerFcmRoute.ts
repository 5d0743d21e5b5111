import type { Http2Server } from 'node:http2';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import {
  parseNotificationEvent,
  SUMMARY_CHANNEL_ID,
} from '../../../src/services/alerts/pushPayload';
import type { MockGoogleOAuth } from '../google/MockGoogleOAuth';
import { MAX_PAYLOAD_BYTES, type PushInbox } from './PushInbox';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const requestSchema = z.object({
  message: z.strictObject({
    token: z.string(),
    data: z
      .record(z.string(), z.string())
      .refine((data) => Buffer.byteLength(JSON.stringify(data)) <= MAX_PAYLOAD_BYTES),
    android: z.strictObject({
      priority: z.enum(['NORMAL', 'HIGH']),
      ttl: z.string().regex(/^\d+s$/),
      collapse_key: z.string().optional(),
    }),
  }),
});

export function registerFcmRoute(
  app: FastifyInstance<Http2Server>,
  inbox: PushInbox,
  googleOAuth: MockGoogleOAuth,
): void {
  // `::` is the router's escape for a literal colon.
  app.post('/v1/projects/olai-dev/messages::send', ({ headers, body }, reply) => {
    if (!googleOAuth.isAuthorized(headers.authorization, OAUTH_SCOPE)) {
      return reply.code(401).send({ error: { code: 401, status: 'UNAUTHENTICATED' } });
    }
    const message = requestSchema.safeParse(body).data?.message;
    if (!message) return reply.code(400).send({ error: { code: 400, status: 'INVALID_ARGUMENT' } });

    const { data } = message;
    const notification = {
      collapseId: data.tag,
      title: data.title,
      body: data.message,
      isSilent: data.channelId === SUMMARY_CHANNEL_ID,
      event: parseNotificationEvent(JSON.parse(data.body)),
    };
    const error = inbox.receivePush(message.token, { headers, body, notification });
    if (error) return reply.code(error.status).send(error.body);
    return reply.send({ name: `projects/olai-dev/messages/${inbox.pushCount}` });
  });
}
