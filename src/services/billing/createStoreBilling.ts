import type { Billing, Entitlement, OwnedPurchase, PlanId, StoreId } from '../../types/billing';
import type {
  ProductType,
  StoreClient,
  StorePurchase,
  StorePurchaseResult,
} from '../../types/storeClient';
import { DAY_PASS_DURATION_MS, findPlanId, PLAN_IDS, PRODUCT_IDS } from './plans';

const PRODUCT_TYPES: Record<PlanId, ProductType> = {
  daily: 'oneTime',
  monthly: 'subscription',
  lifetime: 'oneTime',
};

function convertPurchase(storeId: StoreId, planId: PlanId, purchase: StorePurchase): OwnedPurchase {
  const { token, purchasedAt, expiresAt = null, willRenew = null } = purchase;
  return {
    storeId,
    planId,
    token,
    purchasedAt,
    checkedAt: Date.now(),
    expiresAt: planId === 'daily' ? purchasedAt + DAY_PASS_DURATION_MS : expiresAt,
    willRenew: planId === 'monthly' ? willRenew : null,
  };
}

function isExpiredDayPass({ productId, purchasedAt }: StorePurchase): boolean {
  return productId === PRODUCT_IDS.daily && Date.now() >= purchasedAt + DAY_PASS_DURATION_MS;
}

/** `storeClient` is null in a build without the native module; every method then rejects. */
export function createStoreBilling(storeId: StoreId, storeClient: StoreClient | null): Billing {
  function getClient(): StoreClient {
    if (storeClient === null) throw new Error('This build has no StoreBilling native module');
    return storeClient;
  }

  /** Finishes the purchase at once, because Google Play refunds an unacknowledged one. */
  function acceptPurchase(planId: PlanId, purchase: StorePurchase): OwnedPurchase {
    if (!purchase.isFinished) {
      getClient()
        .finishPurchase(purchase.token, false)
        // The store lists it as unfinished again, so the next check retries.
        .catch(() => undefined);
    }
    return convertPurchase(storeId, planId, purchase);
  }

  async function readEntitlement(shouldSync: boolean): Promise<Entitlement> {
    const storePurchases = await getClient().listOwnedPurchases(shouldSync);
    const purchases = storePurchases.flatMap((purchase) => {
      const planId = findPlanId(purchase.productId);
      return planId && !purchase.isPending ? [acceptPurchase(planId, purchase)] : [];
    });
    return { purchases };
  }

  async function findOwnedPurchase(planId: PlanId): Promise<StorePurchase | undefined> {
    const storePurchases = await getClient().listOwnedPurchases(false);
    return storePurchases.find(({ productId }) => productId === PRODUCT_IDS[planId]);
  }

  /** A store can report an error for a paid product: ITEM_ALREADY_OWNED, or a lost connection. */
  async function requestPurchase(planId: PlanId): Promise<StorePurchaseResult> {
    try {
      return await getClient().purchaseProduct(PRODUCT_IDS[planId], PRODUCT_TYPES[planId]);
    } catch (error) {
      const purchase = await findOwnedPurchase(planId);
      if (!purchase || isExpiredDayPass(purchase)) throw error;
      return { status: 'purchased', purchase };
    }
  }

  return {
    async getPlans() {
      const productLists = await Promise.all([
        getClient().listProducts([PRODUCT_IDS.daily, PRODUCT_IDS.lifetime], 'oneTime'),
        getClient().listProducts([PRODUCT_IDS.monthly], 'subscription'),
      ]);
      return PLAN_IDS.flatMap((id) => {
        const product = productLists.flat().find(({ productId }) => productId === PRODUCT_IDS[id]);
        return product ? [{ id, localizedPrice: product.localizedPrice }] : [];
      });
    },

    async purchase(planId) {
      const previousPurchase = await findOwnedPurchase(planId);
      if (previousPurchase?.isPending) return { status: 'pending' };
      if (previousPurchase && !isExpiredDayPass(previousPurchase)) {
        return { status: 'purchased', purchase: acceptPurchase(planId, previousPurchase) };
      }
      // Google Play sells a product again only after its last purchase is consumed.
      if (previousPurchase) await getClient().finishPurchase(previousPurchase.token, true);

      const result = await requestPurchase(planId);
      if (result.status !== 'purchased') return { status: result.status };
      if (result.purchase.isPending) return { status: 'pending' };
      return { status: 'purchased', purchase: acceptPurchase(planId, result.purchase) };
    },

    restore: () => readEntitlement(true),
    getEntitlement: () => readEntitlement(false),
  };
}
