/** The interface of the native module in modules/store-billing. */

export type ProductType = 'oneTime' | 'subscription';

export interface StoreProduct {
  productId: string;
  localizedPrice: string;
}

export interface StorePurchase {
  productId: string;
  /** An App Store transaction id or a Google Play purchase token. */
  token: string;
  purchasedAt: number;
  /** Reported only by the App Store, for a subscription. */
  expiresAt?: number | null;
  /** Reported only by Google Play. */
  willRenew?: boolean;
  /** The payment is not complete. Reported only by Google Play. */
  isPending?: boolean;
  /** Finished in the App Store, or acknowledged in Google Play. */
  isFinished: boolean;
}

export type StorePurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'refused' };

export interface StoreClient {
  listProducts(productIds: string[], productType: ProductType): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, productType: ProductType): Promise<StorePurchaseResult>;
  /** With `shouldSync`, the App Store first prompts for sign-in and refreshes its cache. */
  listOwnedPurchases(shouldSync: boolean): Promise<StorePurchase[]>;
  /** `shouldConsume` makes a Google Play product purchasable again. */
  finishPurchase(token: string, shouldConsume: boolean): Promise<void>;
}
