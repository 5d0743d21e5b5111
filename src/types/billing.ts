export type PlanId = 'daily' | 'monthly' | 'lifetime';

export type StoreId = 'appStore' | 'googlePlay';

export interface Plan {
  id: PlanId;
  /** Formatted by the store in the account's currency. */
  localizedPrice: string;
}

/** Identifies a purchase to the store's server API. */
export interface Receipt {
  storeId: StoreId;
  planId: PlanId;
  /** An App Store transaction id or a Google Play purchase token. */
  token: string;
}

export interface PlanTerm {
  /** Null for the lifetime plan, and for a subscription whose expiry is not known. */
  expiresAt: number | null;
  /** Null unless the plan is a subscription whose renewal setting is known. */
  willRenew: boolean | null;
}

export type RejectionStatus = 'expired' | 'revoked' | 'pending' | 'mismatched' | 'unknown';

/** The server's result for a receipt. `mismatched` is a purchase of another app or product. */
export type Validation = ({ status: 'active' } & PlanTerm) | { status: RejectionStatus };

export interface OwnedPurchase extends Receipt, PlanTerm {
  purchasedAt: number;
  /** When the store last listed the purchase as owned. */
  checkedAt: number;
  /** Both are absent until the server has answered. */
  validation?: Validation;
  validatedAt?: number;
}

/** What the store account owns. `selectActivePlan` derives access from it. */
export interface Entitlement {
  purchases: OwnedPurchase[];
}

export interface ActivePlan extends PlanTerm {
  planId: PlanId;
  /** `expiresAt` plus any grace period; `Infinity` for the lifetime plan. */
  accessEndsAt: number;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: OwnedPurchase }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The app store's billing. Every method rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Synchronizes with the store account, which can prompt the user to sign in. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
