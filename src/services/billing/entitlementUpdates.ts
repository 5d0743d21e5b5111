import type { Entitlement, OwnedPurchase, Validation } from '../../types/billing';
import { selectActivePlan } from './selectActivePlan';

/**
 * StoreKit reports no error when it cannot reach the App Store: it omits a subscription whose
 * renewal it has not received. The server's validation or the grace period ends that subscription.
 */
function isAwaitingRenewal(purchase: OwnedPurchase): boolean {
  if (purchase.storeId !== 'appStore' || purchase.planId !== 'monthly') return false;
  const now = Date.now();
  const plan = selectActivePlan({ purchases: [purchase] }, now);
  if (plan === null || plan.expiresAt === null) return false;
  return plan.expiresAt <= now && plan.willRenew !== false;
}

/** Replaces the purchases with those that the store lists, keeping their validations. */
export function mergeStoreEntitlement(
  { purchases }: Entitlement,
  storeEntitlement: Entitlement,
): Entitlement {
  const listedPurchases = storeEntitlement.purchases.map((purchase) => ({
    ...purchase,
    validation: purchases.find(({ token }) => token === purchase.token)?.validation,
  }));
  const isSubscriptionListed = listedPurchases.some(({ planId }) => planId === 'monthly');
  const retainedPurchases = isSubscriptionListed ? [] : purchases.filter(isAwaitingRenewal);
  return { purchases: [...listedPurchases, ...retainedPurchases] };
}

export function addPurchase({ purchases }: Entitlement, purchase: OwnedPurchase): Entitlement {
  return { purchases: [...purchases.filter(({ token }) => token !== purchase.token), purchase] };
}

export function applyValidation(
  { purchases }: Entitlement,
  token: string,
  validation: Validation,
): Entitlement {
  return {
    purchases: purchases.map((purchase) =>
      purchase.token === token ? { ...purchase, validation } : purchase,
    ),
  };
}
