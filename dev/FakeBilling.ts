import type {
  Billing,
  Entitlement,
  OwnedPurchase,
  Plan,
  PlanId,
  PurchaseResult,
} from '../src/types/billing';
import type { KeyValueStore } from '../src/types/storage';
import { createOwnedPurchase } from './factories/createOwnedPurchase';

export const FAKE_PURCHASES_KEY = 'fakeBilling:purchases';

/** A store account that charges nothing and keeps its purchases in `keyValueStore`. */
export class FakeBilling implements Billing {
  plans: Plan[] = [
    { id: 'daily', localizedPrice: '$0.99' },
    { id: 'monthly', localizedPrice: '$2.99' },
    { id: 'lifetime', localizedPrice: '$19.99' },
  ];
  /** The result of each following `purchase` call. */
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  /** Calls reject while `unreachable`, and never settle while `unresponsive`. */
  connection: 'reachable' | 'unreachable' | 'unresponsive' = 'reachable';
  private readonly keyValueStore: KeyValueStore;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
  }

  async getPlans(): Promise<Plan[]> {
    await this.connectToStore();
    return this.plans;
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    await this.connectToStore();
    if (this.purchaseStatus !== 'purchased') return { status: this.purchaseStatus };
    return { status: 'purchased', purchase: await this.grantPlan(planId) };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connectToStore();
    const now = Date.now();
    const purchases = (await this.readPurchases())
      .filter(({ expiresAt }) => expiresAt === null || expiresAt > now)
      .map((purchase) => ({ ...purchase, checkedAt: now }));
    return { purchases };
  }

  /** Adds a purchase to the account, as an approval or a purchase on another device does. */
  async grantPlan(planId: PlanId, purchasedAt = Date.now()): Promise<OwnedPurchase> {
    const purchase = createOwnedPurchase(planId, { purchasedAt });
    const purchases = [...(await this.readPurchases()), purchase];
    await this.keyValueStore.setItem(FAKE_PURCHASES_KEY, JSON.stringify(purchases));
    return purchase;
  }

  /** Removes every purchase from the account. The app notices at its next check of the store. */
  lapsePurchases(): Promise<void> {
    return this.keyValueStore.setItem(FAKE_PURCHASES_KEY, '[]');
  }

  private async readPurchases(): Promise<OwnedPurchase[]> {
    return JSON.parse((await this.keyValueStore.getItem(FAKE_PURCHASES_KEY)) ?? '[]');
  }

  private async connectToStore(): Promise<void> {
    if (this.connection === 'unreachable') throw new Error('FakeBilling.connection is unreachable');
    if (this.connection === 'unresponsive') await new Promise(() => undefined);
  }
}
