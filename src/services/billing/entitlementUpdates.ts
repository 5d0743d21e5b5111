import type { Entitlement, OwnedPurchase, Validation } from '../../types/billing';

/** Returns the purchases of `storeEntitlement`, each with its validation from `entitlement`. */
export function mergeStoreEntitlement(
  entitlement: Entitlement,
  storeEntitlement: Entitlement,
): Entitlement {
  return {
    purchases: storeEntitlement.purchases.map((purchase) => ({
      ...purchase,
      validation: entitlement.purchases.find(({ token }) => token === purchase.token)?.validation,
    })),
  };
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
