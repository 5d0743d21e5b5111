import fc from 'fast-check';
import { createOwnedPurchase } from '../../../dev/factories/createOwnedPurchase';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { hasRedundantSubscription, selectActivePlan } from './selectActivePlan';

const PURCHASE_TIME = Date.UTC(2027, 0, 1);

function createPurchase(planId, overrides) {
  return createOwnedPurchase(planId, { purchasedAt: PURCHASE_TIME, ...overrides });
}

function getPlanIdAfter(elapsedMs, ...purchases) {
  return selectActivePlan({ purchases }, PURCHASE_TIME + elapsedMs)?.planId ?? null;
}

it('selects no plan without a purchase', () => {
  expect(getPlanIdAfter(0)).toBeNull();
});

it('keeps the lifetime plan without any recheck', () => {
  expect(getPlanIdAfter(10_000 * DAY_MS, createPurchase('lifetime'))).toBe('lifetime');
});

it.each([
  ['a day pass after 24 hours', 'daily', {}, 24 * HOUR_MS],
  ['an unchecked subscription three days after its expiry', 'monthly', {}, 33 * DAY_MS],
  [
    'a subscription of unknown expiry three days after its last check',
    'monthly',
    { expiresAt: null, checkedAt: PURCHASE_TIME + 100 * DAY_MS },
    103 * DAY_MS,
  ],
  [
    'a day pass at the expiry that the server corrected',
    'daily',
    { validation: { status: 'active', expiresAt: PURCHASE_TIME + HOUR_MS, willRenew: null } },
    HOUR_MS,
  ],
])('ends %s', (_description, planId, overrides, expectedDurationMs) => {
  const purchase = createPurchase(planId, overrides);

  expect(getPlanIdAfter(expectedDurationMs - 1, purchase)).toBe(planId);
  expect(getPlanIdAfter(expectedDurationMs, purchase)).toBeNull();
});

it('keeps a subscription that the store still lists after its validated expiry', () => {
  const purchase = createPurchase('monthly', {
    checkedAt: PURCHASE_TIME + 50 * DAY_MS,
    validation: { status: 'active', expiresAt: PURCHASE_TIME + 30 * DAY_MS, willRenew: true },
  });

  expect(getPlanIdAfter(50 * DAY_MS, purchase)).toBe('monthly');
});

it.each(['expired', 'revoked', 'pending', 'mismatched', 'unknown'])(
  'ignores a purchase that the server reports as %s',
  (status) => {
    expect(getPlanIdAfter(0, createPurchase('lifetime', { validation: { status } }))).toBeNull();
  },
);

it('selects the highest-ranked plan in any order of purchases', () => {
  const planIdsByRank = ['lifetime', 'monthly', 'daily'];
  fc.assert(
    fc.property(fc.shuffledSubarray(planIdsByRank, { minLength: 1 }), (planIds) => {
      const purchases = planIds.map((planId) => createPurchase(planId));
      const expectedPlanId = planIdsByRank.find((planId) => planIds.includes(planId));

      expect(getPlanIdAfter(0, ...purchases)).toBe(expectedPlanId);
    }),
    { seed: 7 },
  );
});

it('selects the next plan when the highest-ranked one is revoked', () => {
  const revokedPurchase = createPurchase('lifetime', { validation: { status: 'revoked' } });

  expect(getPlanIdAfter(0, revokedPurchase, createPurchase('monthly'))).toBe('monthly');
});

it.each([
  [true, 'renewing beside the lifetime plan', 'lifetime', true],
  [false, 'cancelled beside the lifetime plan', 'lifetime', false],
  [false, 'renewing beside a day pass', 'daily', true],
])('reports redundancy %s for a subscription %s', (expected, _description, planId, willRenew) => {
  const purchases = [createPurchase(planId), createPurchase('monthly', { willRenew })];

  expect(hasRedundantSubscription({ purchases }, PURCHASE_TIME)).toBe(expected);
});
