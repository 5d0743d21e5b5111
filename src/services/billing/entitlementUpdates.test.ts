import { createOwnedPurchase } from '../../../dev/factories/createOwnedPurchase';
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

  expect(entitlement.purchases).toEqual([monthlyPurchase, revokedPurchase]);
});
