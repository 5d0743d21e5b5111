import { z } from 'zod';
import type { Entitlement } from '../../types/billing';
import type { RecordDefinition } from '../../types/storage';
import { planTermSchema, receiptSchema, validationSchema } from './purchaseSchemas';

const ownedPurchaseSchema = z.object({
  ...receiptSchema.shape,
  ...planTermSchema.shape,
  purchasedAt: z.number(),
  checkedAt: z.number(),
  validation: validationSchema.optional(),
  validatedAt: z.number().optional(),
});

export const entitlementRecord: RecordDefinition<Entitlement> = {
  key: 'entitlement',
  version: 1,
  schema: z.object({ purchases: z.array(ownedPurchaseSchema) }),
  defaultValue: { purchases: [] },
};
