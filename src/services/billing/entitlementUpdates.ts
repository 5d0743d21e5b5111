import type { Entitlement, OwnedPurchase, Validation } from '../../types/billing';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { selectActivePlan } from './selectActivePlan';

/** StoreKit can list a purchase later than it reports its success. */
const MAX_LISTING_DELAY_MS = 10 * MINUTE_MS;
/** Twice the validation interval, so that it elapses only while the server does not answer. */
const MAX_REJECTION_AGE_MS = 2 * HOUR_MS;

function isAwaitingListing({ storeId, purchasedAt }: OwnedPurchase): boolean {
  return storeId === 'appStore' && Date.now() - purchasedAt < MAX_LISTING_DELAY_MS;
}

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

function isSuperseded(purchase: OwnedPurchase, listedPurchases: OwnedPurchase[]): boolean {
  return listedPurchases.some(
    ({ planId, purchasedAt }) => planId === purchase.planId && purchasedAt >= purchase.purchasedAt,
  );
}

/** A subscription can resume under the same token, so an old rejection of it is not copied. */
function copyValidation(
  listedPurchase: OwnedPurchase,
  storedPurchase?: OwnedPurchase,
): OwnedPurchase {
  const { planId, checkedAt } = listedPurchase;
  const { validation, validatedAt } = storedPurchase ?? {};
  const isOldRejection =
    validation?.status !== 'active' && checkedAt - (validatedAt ?? 0) > MAX_REJECTION_AGE_MS;
  if (planId === 'monthly' && isOldRejection) return listedPurchase;
  return { ...listedPurchase, validation, validatedAt };
}

/** Replaces the purchases with those that the store lists, keeping their validations. */
export function mergeStoreEntitlement(
  { purchases }: Entitlement,
  storeEntitlement: Entitlement,
): Entitlement {
  const storedPurchaseByToken = new Map(purchases.map((purchase) => [purchase.token, purchase]));
  const listedPurchases = storeEntitlement.purchases.map((purchase) =>
    copyValidation(purchase, storedPurchaseByToken.get(purchase.token)),
  );
  const retainedPurchases = purchases
    .filter((purchase) => !isSuperseded(purchase, listedPurchases))
    .filter((purchase) => isAwaitingListing(purchase) || isAwaitingRenewal(purchase));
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
      purchase.token === token ? { ...purchase, validation, validatedAt: Date.now() } : purchase,
    ),
  };
}
