import { DAY_PASS_DURATION_MS } from '../../../src/services/billing/plans';
import type { PlanId, PlanTerm, Validation } from '../../../src/types/billing';

export function validateTerm(term: PlanTerm): Validation {
  if (term.expiresAt !== null && term.expiresAt <= Date.now()) return { status: 'expired' };
  return { status: 'active', ...term };
}

/** Neither store records an expiry for a one-time product. */
export function validateOneTimeTerm(planId: PlanId, purchasedAt: number): Validation {
  const expiresAt = planId === 'daily' ? purchasedAt + DAY_PASS_DURATION_MS : null;
  return validateTerm({ expiresAt, willRenew: null });
}
