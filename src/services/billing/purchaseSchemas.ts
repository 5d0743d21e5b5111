import { z } from 'zod';
import { PLAN_IDS } from './plans';

export const VALIDATION_PATH = '/purchases/validate';

const MAX_TOKEN_LENGTH = 2048;

export const receiptSchema = z.object({
  storeId: z.enum(['appStore', 'googlePlay']),
  planId: z.enum(PLAN_IDS),
  // A token becomes a URL path segment, where "." and ".." would change the path.
  token: z
    .string()
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[\w-][!-~]*$/),
});

export const planTermSchema = z.object({
  expiresAt: z.number().nullable(),
  willRenew: z.boolean().nullable(),
});

export const validationSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('active'), ...planTermSchema.shape }),
  z.object({ status: z.enum(['expired', 'revoked', 'pending', 'mismatched', 'unknown']) }),
]);
