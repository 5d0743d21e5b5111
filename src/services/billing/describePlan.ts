import type { ActivePlan, Plan, PlanId } from '../../types/billing';
import { formatDate, formatRecentTime } from '../formatting/formatTime';

export const PLAN_NAMES: Record<PlanId, string> = {
  daily: 'Day pass',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

export const PLAN_SUMMARIES: Record<PlanId, string> = {
  daily: '24 hours, does not renew',
  monthly: 'Renews until you cancel',
  lifetime: 'Pay once',
};

export function formatPlanPrice({ id, localizedPrice }: Plan): string {
  return id === 'monthly' ? `${localizedPrice} a month` : localizedPrice;
}

export function describePaymentTerms({ id, localizedPrice }: Plan, storeName: string): string {
  switch (id) {
    case 'daily':
      return `One payment through your ${storeName} account. Access ends after 24 hours and does not renew.`;
    case 'monthly':
      return `Renews at ${localizedPrice} a month unless you cancel in your ${storeName} account at least 24 hours before.`;
    case 'lifetime':
      return `One payment through your ${storeName} account. No subscription, and nothing to cancel.`;
  }
}

export function describeExpiry(activePlan: ActivePlan, now: number): string {
  const { planId, expiresAt, willRenew, accessEndsAt } = activePlan;
  if (planId === 'lifetime') return 'Never expires';
  if (planId === 'daily') return `Ends ${formatRecentTime(accessEndsAt, now)}`;
  if (expiresAt === null) return willRenew === false ? 'Does not renew' : PLAN_SUMMARIES.monthly;
  if (expiresAt <= now) return `Renewal not confirmed yet. Works until ${formatDate(accessEndsAt)}`;
  if (willRenew === null) return `Paid through ${formatDate(expiresAt)}`;
  return `${willRenew ? 'Renews' : 'Ends'} ${formatDate(expiresAt)}`;
}
