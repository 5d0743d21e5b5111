import { decodeJwt } from 'jose';
import { z } from 'zod';

/** The signature is not verified, because the payload comes from Apple over TLS, not from a client. */
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const signedTransactionSchema = signedPayloadSchema.pipe(
  z.object({
    originalTransactionId: z.string(),
    bundleId: z.string(),
    productId: z.string(),
    purchaseDate: z.number(),
    expiresDate: z.number().optional(),
    revocationDate: z.number().optional(),
  }),
);

export type AppStoreTransaction = z.infer<typeof signedTransactionSchema>;

export const transactionResponseSchema = z.object({
  signedTransactionInfo: signedTransactionSchema,
});

export const SUBSCRIPTION_STATUSES = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

const subscriptionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(SUBSCRIPTION_STATUSES),
  signedTransactionInfo: signedTransactionSchema,
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});

export const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

export const errorResponseSchema = z.object({ errorCode: z.number() });
