import { DAY_PASS_DURATION_MS, PLAN_IDS } from '../../src/services/billing/plans';
import { DAY_MS } from '../../src/services/time/durations';
import type { OwnedPurchase, PlanId } from '../../src/types/billing';

const DURATIONS_MS = { daily: DAY_PASS_DURATION_MS, monthly: 30 * DAY_MS };

/** The token encodes the plan and the time, so that the mock Google Play API can validate it. */
export function createOwnedPurchase(
  planId: PlanId,
  overrides: Partial<OwnedPurchase> = {},
): OwnedPurchase {
  const { purchasedAt = Date.now() } = overrides;
  return {
    storeId: 'googlePlay',
    planId,
    token: `fake.${planId}.${purchasedAt}`,
    purchasedAt,
    checkedAt: purchasedAt,
    expiresAt: planId === 'lifetime' ? null : purchasedAt + DURATIONS_MS[planId],
    willRenew: planId === 'monthly' ? true : null,
    ...overrides,
  };
}

/** Returns the purchase that a token from `createOwnedPurchase` encodes, or null. */
export function parseFakeToken(token: string): OwnedPurchase | null {
  const [prefix, planName, purchasedAt] = token.split('.');
  const planId = PLAN_IDS.find((id) => id === planName);
  if (prefix !== 'fake' || !planId) return null;
  return createOwnedPurchase(planId, { purchasedAt: Number(purchasedAt) });
}
