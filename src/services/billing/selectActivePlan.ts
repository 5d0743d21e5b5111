import { greatest } from 'd3-array';
import type { ActivePlan, Entitlement, OwnedPurchase } from '../../types/billing';
import { DAY_MS } from '../time/durations';
import { DAY_PASS_DURATION_MS, getPlanRank } from './plans';

const GRACE_PERIOD_MS = 3 * DAY_MS;

function computeAccessEnd(purchase: OwnedPurchase, expiresAt: number | null): number {
  switch (purchase.planId) {
    case 'daily':
      return expiresAt ?? purchase.purchasedAt + DAY_PASS_DURATION_MS;
    case 'monthly':
      // A store lists only active subscriptions, so this one was active at `checkedAt`. A recheck
      // removes a lapsed one, so the grace period elapses only while rechecks fail.
      return Math.max(expiresAt ?? 0, purchase.checkedAt) + GRACE_PERIOD_MS;
    case 'lifetime':
      return Infinity;
  }
}

/** Returns the plans that give access at `now`. A validation overrides what the store reported. */
function listActivePlans({ purchases }: Entitlement, now: number): ActivePlan[] {
  return purchases.flatMap((purchase) => {
    const { planId, validation } = purchase;
    if (validation && validation.status !== 'active') return [];
    const { expiresAt, willRenew } = validation ?? purchase;
    const accessEndsAt = computeAccessEnd(purchase, expiresAt);
    return now < accessEndsAt ? [{ planId, expiresAt, willRenew, accessEndsAt }] : [];
  });
}

function comparePlans(first: ActivePlan, second: ActivePlan): number {
  if (first.planId !== second.planId) return getPlanRank(first.planId) - getPlanRank(second.planId);
  return (first.expiresAt ?? 0) - (second.expiresAt ?? 0);
}

/** Returns the highest-ranked plan that gives access at `now`, or null. */
export function selectActivePlan(entitlement: Entitlement, now: number): ActivePlan | null {
  return greatest(listActivePlans(entitlement, now), comparePlans) ?? null;
}

/** Neither store cancels a subscription when its owner buys the lifetime plan. */
export function hasRedundantSubscription(entitlement: Entitlement, now: number): boolean {
  const activePlans = listActivePlans(entitlement, now);
  return (
    activePlans.some(({ planId }) => planId === 'lifetime') &&
    activePlans.some(({ planId, willRenew }) => planId === 'monthly' && willRenew !== false)
  );
}
