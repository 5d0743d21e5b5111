import { randomUUID } from 'node:crypto';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { feedbackRequestSchema } from '../../../src/services/feedback/feedbackSchemas';
import type { ServerContext } from '../createServerContext';
import { saveFeedback } from '../database/feedbackRepository';

const MAX_MESSAGES_PER_MINUTE = 60;
/** Fits the longest message with every character escaped. */
const BODY_LIMIT_BYTES = 16 * 1024;

export const feedbackRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { database }) => {
  app.post(
    '/feedback',
    {
      schema: { body: feedbackRequestSchema },
      bodyLimit: BODY_LIMIT_BYTES,
      config: { rateLimit: { max: MAX_MESSAGES_PER_MINUTE } },
    },
    async (request, reply) => {
      const { id = randomUUID(), category, message } = request.body;
      await saveFeedback(database, { id, category, message });
      return reply.code(201).send({ id });
    },
  );
};
