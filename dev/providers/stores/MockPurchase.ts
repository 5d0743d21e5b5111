import { randomInt } from 'node:crypto';
import { PRODUCT_IDS } from '../../../src/services/billing/plans';
import { DAY_MS } from '../../../src/services/time/durations';
import type { PlanId } from '../../../src/types/billing';

export const MOCK_APP_ID = 'app.olai';

/** A purchase as a store records it. Each mock API renders it in its own format. */
export interface MockPurchase {
  token: string;
  appId: string;
  productId: string;
  purchasedAt: number;
  state: 'purchased' | 'pending' | 'refunded' | 'gracePeriod' | 'billingRetry';
  /** These two apply to a subscription. In the grace period, `expiresAt` is the period's end. */
  expiresAt: number;
  willRenew: boolean;
  /** Applies to the App Store. */
  environment: 'production' | 'sandbox';
  /** Applies to Google Play. */
  acknowledgementCount: number;
}

export function createMockPurchase(
  planId: PlanId,
  overrides: Partial<MockPurchase> = {},
): MockPurchase {
  const { purchasedAt = Date.now() } = overrides;
  return {
    token: String(randomInt(2 ** 47)),
    appId: MOCK_APP_ID,
    productId: PRODUCT_IDS[planId],
    purchasedAt,
    state: 'purchased',
    expiresAt: purchasedAt + 30 * DAY_MS,
    willRenew: true,
    environment: 'production',
    acknowledgementCount: 0,
    ...overrides,
  };
}
