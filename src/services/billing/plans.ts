import type { PlanId } from '../../types/billing';
import { DAY_MS } from '../time/durations';

/** In ascending order of rank. */
export const PLAN_IDS = ['daily', 'monthly', 'lifetime'] as const;

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  daily: 'app.olai.daily',
  monthly: 'app.olai.monthly',
  lifetime: 'app.olai.lifetime',
};

export const DAY_PASS_DURATION_MS = DAY_MS;

export function findPlanId(productId: string): PlanId | undefined {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
}

export function getPlanRank(planId: PlanId): number {
  return PLAN_IDS.indexOf(planId);
}
