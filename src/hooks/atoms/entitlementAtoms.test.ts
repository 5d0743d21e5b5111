import { createFakeServices } from '../../../dev/createFakeServices';
import { createOwnedPurchase } from '../../../dev/factories/createOwnedPurchase';
import { DAY_MS } from '../../services/time/durations';
import { createAppStore } from './createAppStore';
import { clockOffsetMsAtom } from './deviceAtoms';
import { entitlementAtom, isUnlockedAtom } from './entitlementAtoms';

it.each([
  ['daily', 'ahead', -7 * DAY_MS],
  ['monthly', 'behind', 7 * DAY_MS],
])('unlocks a new %s plan with the device clock a week %s', (planId, _, clockOffsetMs) => {
  const store = createAppStore(createFakeServices());
  store.set(clockOffsetMsAtom, clockOffsetMs);
  const purchase = createOwnedPurchase(planId, {
    purchasedAt: Date.now() + clockOffsetMs,
    checkedAt: Date.now(),
    expiresAt: null,
  });

  store.set(entitlementAtom, () => ({ purchases: [purchase] }));

  expect(store.get(isUnlockedAtom)).toBe(true);
});
