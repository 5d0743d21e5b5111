import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  deviceRequestSchema,
  deviceResponseSchema,
  DEVICES_PATH,
  installationSchema,
  TEST_PUSH_PATH,
} from '../../../src/services/alerts/deviceApi';
import { TEST_NOTIFICATION } from '../../../src/services/alerts/evaluation/createNotifications';
import { MINUTE_MS } from '../../../src/services/time/durations';
import { getDeviceId, registerDevice } from '../alerts/registerDevice';
import type { ServerContext } from '../createServerContext';
import { findDevice } from '../database/deviceRepository';
import { sendPush, updatePushTargets } from '../push/sendPush';

/** Fits the most rules and events that a request can hold. */
const MAX_BODY_BYTES = 512 * 1024;
const TEST_PUSH_LIFETIME_MS = 5 * MINUTE_MS;

const messageSchema = z.object({ message: z.string() });

export const deviceRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  app.post(
    DEVICES_PATH,
    {
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        body: deviceRequestSchema,
        response: { 200: deviceResponseSchema, 409: messageSchema },
      },
    },
    async ({ body }, reply) => {
      const response = await registerDevice(context, body);
      if (response) return response;
      const message = `revision ${body.revision} conflicts with the stored revision`;
      return reply.code(409).send({ message });
    },
  );

  app.post(TEST_PUSH_PATH, { schema: { body: installationSchema } }, async ({ body }, reply) => {
    const device = await findDevice(context.database, getDeviceId(body.installationId));
    if (!device) return reply.code(404).send({ message: 'installationId is not registered' });

    const target = { deviceId: device.id, platform: device.platform, token: device.token };
    const expiresAt = Date.now() + TEST_PUSH_LIFETIME_MS;
    const result = await sendPush(context, target, { notification: TEST_NOTIFICATION, expiresAt });
    await updatePushTargets(context.database, [{ ...target, result }]);
    if (result.status === 'sent') return reply.code(204).send();
    return reply.code(502).send({ message: 'The push service did not accept the notification' });
  });
};
