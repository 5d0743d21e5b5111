import { z } from 'zod';

export const PURCHASE_STATES = { purchased: 0, cancelled: 1, pending: 2 };

export const productPurchaseSchema = z.object({
  /** Google documents this field as possibly absent. */
  productId: z.string().optional(),
  purchaseState: z.enum(PURCHASE_STATES),
  purchaseTimeMillis: z.coerce.number(),
  /** 1 once acknowledged. */
  acknowledgementState: z.number(),
});

export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.enum([
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_CANCELED',
    'SUBSCRIPTION_STATE_PENDING',
    'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
    'SUBSCRIPTION_STATE_PAUSED',
    'SUBSCRIPTION_STATE_ON_HOLD',
    'SUBSCRIPTION_STATE_EXPIRED',
  ]),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export type SubscriptionState = z.infer<typeof subscriptionPurchaseSchema>['subscriptionState'];

export const errorResponseSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).min(1) }),
});
