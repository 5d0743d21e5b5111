import { createOwnedPurchase } from '../../../dev/factories/createOwnedPurchase';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { addPurchase, applyValidation, mergeStoreEntitlement } from './entitlementUpdates';

const lifetimePurchase = createOwnedPurchase('lifetime');
const monthlyPurchase = createOwnedPurchase('monthly');
const revokedPurchase = { ...lifetimePurchase, validation: { status: 'revoked' } };

it('keeps a revocation when the store lists the purchase again', () => {
  const entitlement = mergeStoreEntitlement(
    { purchases: [revokedPurchase] },
    { purchases: [lifetimePurchase] },
  );

  expect(entitlement.purchases).toEqual([revokedPurchase]);
});

it('removes a purchase that the store no longer lists', () => {
  const entitlement = mergeStoreEntitlement({ purchases: [monthlyPurchase] }, { purchases: [] });

  expect(entitlement.purchases).toEqual([]);
});

it.each([
  ['keeps', 1, 1],
  ['removes', 10, 0],
])('%s an unlisted App Store purchase of age %d min', (_, ageMinutes, expectedCount) => {
  const purchasedAt = Date.now() - ageMinutes * MINUTE_MS;
  const purchases = [createOwnedPurchase('lifetime', { storeId: 'appStore', purchasedAt })];

  const entitlement = mergeStoreEntitlement({ purchases }, { purchases: [] });

  expect(entitlement.purchases).toHaveLength(expectedCount);
});

it.each([
  ['keeps', 1, { status: 'expired' }],
  ['discards', 3, undefined],
])('%s the rejection of a subscription that is listed %d h later', (_, ageHours, expected) => {
  const rejectedEntitlement = applyValidation(
    { purchases: [monthlyPurchase] },
    monthlyPurchase.token,
    { status: 'expired' },
  );
  const listedPurchase = { ...monthlyPurchase, checkedAt: Date.now() + ageHours * HOUR_MS };

  const { purchases } = mergeStoreEntitlement(rejectedEntitlement, { purchases: [listedPurchase] });

  expect(purchases[0].validation).toEqual(expected);
});

it('keeps a new day pass while the App Store still lists the previous one', () => {
  const newPass = createOwnedPurchase('daily', { storeId: 'appStore' });
  const previousPass = createOwnedPurchase('daily', { storeId: 'appStore', purchasedAt: 0 });

  const entitlement = mergeStoreEntitlement(
    { purchases: [newPass] },
    { purchases: [previousPass] },
  );

  expect(entitlement.purchases).toContainEqual(newPass);
});

it('adds a purchase only once', () => {
  const purchases = [monthlyPurchase, lifetimePurchase];

  expect(addPurchase({ purchases }, lifetimePurchase)).toEqual({ purchases });
});

it('applies a validation only to the purchase with its token', () => {
  const entitlement = applyValidation(
    { purchases: [monthlyPurchase, lifetimePurchase] },
    lifetimePurchase.token,
    { status: 'revoked' },
  );

  expect(entitlement.purchases).toEqual([
    monthlyPurchase,
    { ...revokedPurchase, validatedAt: expect.any(Number) },
  ]);
});

describe('an App Store subscription that the store omits', () => {
  function createSubscription(ageDays, overrides) {
    const purchasedAt = Date.now() - ageDays * DAY_MS;
    return createOwnedPurchase('monthly', { storeId: 'appStore', purchasedAt, ...overrides });
  }

  it('is kept while its renewal is due', () => {
    const purchases = [createSubscription(31)];

    expect(mergeStoreEntitlement({ purchases }, { purchases: [] })).toEqual({ purchases });
  });

  it('is replaced by its renewal', () => {
    const purchases = [createSubscription(1)];

    const entitlement = mergeStoreEntitlement(
      { purchases: [createSubscription(31)] },
      { purchases },
    );

    expect(entitlement).toEqual({ purchases });
  });

  it.each([
    ['before its expiry', createSubscription(10)],
    ['after the grace period', createSubscription(34)],
    ['if it was cancelled', createSubscription(31, { willRenew: false })],
    [
      'if the server reports it expired',
      createSubscription(31, { validation: { status: 'expired' } }),
    ],
  ])('is removed %s', (_description, purchase) => {
    const entitlement = mergeStoreEntitlement({ purchases: [purchase] }, { purchases: [] });

    expect(entitlement.purchases).toEqual([]);
  });
});
