import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  receiptSchema,
  VALIDATION_PATH,
  validationSchema,
} from '../../../src/services/billing/purchaseSchemas';
import { HttpError } from '../../../src/services/http/fetchResponse';
import type { ServerContext } from '../createServerContext';
import { createValidators } from '../purchases/createValidators';

const MAX_BODY_BYTES = 4096;
/** Each request spends the stores' API quota. Many phones can share one carrier address. */
const MAX_REQUESTS_PER_MINUTE = 120;

export const purchaseRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const validators = createValidators(context);

  app.post(
    VALIDATION_PATH,
    {
      bodyLimit: MAX_BODY_BYTES,
      config: { rateLimit: { max: MAX_REQUESTS_PER_MINUTE } },
      schema: {
        body: receiptSchema,
        response: { 200: validationSchema, 503: z.object({ message: z.string() }) },
      },
    },
    async ({ body: receipt, log }, reply) => {
      const { storeId } = receipt;
      const validateReceipt = validators[storeId];
      if (!validateReceipt) {
        return reply.code(503).send({ message: `The server has no credentials for ${storeId}` });
      }
      try {
        return await validateReceipt(receipt);
      } catch (error) {
        const storeStatus = error instanceof HttpError ? error.status : undefined;
        log.warn({ err: error, storeId, storeStatus }, 'Receipt validation failed');
        return reply.code(503).send({ message: `${storeId} gave no conclusive response` });
      }
    },
  );
};
