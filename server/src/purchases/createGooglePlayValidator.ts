import type { Logger } from 'pino';
import { PRODUCT_IDS } from '../../../src/services/billing/plans';
import { HttpError } from '../../../src/services/http/fetchResponse';
import type { PlanId, RejectionStatus, Validation } from '../../../src/types/billing';
import { createAccessTokenProvider } from '../providers/google/createAccessTokenProvider';
import type { ServiceAccount } from '../providers/google/serviceAccountSchema';
import {
  errorResponseSchema,
  productPurchaseSchema,
  PURCHASE_STATES,
  subscriptionPurchaseSchema,
  type SubscriptionState,
} from './googlePlaySchemas';
import type { ReceiptValidator } from './ReceiptValidator';
import { requestStoreApi } from './requestStoreApi';
import { validateOneTimeTerm, validateTerm } from './validateTerm';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Other reasons, such as `applicationNotFound`, indicate an outage or a configuration fault. */
const STATUS_BY_ERROR_REASON: Partial<Record<string, RejectionStatus>> = {
  invalid: 'unknown',
  purchaseTokenNotFound: 'unknown',
  purchaseTokenDoesNotMatchPackageName: 'mismatched',
  purchaseTokenDoesNotMatchProductId: 'mismatched',
};

/** In the other states, a cancelled subscription's included, access lasts until `expiryTime`. */
const STATUS_BY_SUBSCRIPTION_STATE: Partial<Record<SubscriptionState, RejectionStatus>> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'revoked',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

interface GooglePlayOptions {
  packageName: string;
  apiUrl: string;
  serviceAccount: ServiceAccount;
  logger: Logger;
}

interface PurchaseCheck {
  validation: Validation;
  needsAcknowledgement?: boolean;
}

function checkProductPurchase(planId: PlanId, body: unknown): PurchaseCheck {
  const purchase = productPurchaseSchema.parse(body);
  const { productId = PRODUCT_IDS[planId], purchaseState } = purchase;
  if (productId !== PRODUCT_IDS[planId]) return { validation: { status: 'mismatched' } };
  if (purchaseState === PURCHASE_STATES.cancelled) return { validation: { status: 'revoked' } };
  if (purchaseState === PURCHASE_STATES.pending) return { validation: { status: 'pending' } };
  return {
    validation: validateOneTimeTerm(planId, purchase.purchaseTimeMillis),
    needsAcknowledgement: purchase.acknowledgementState === 0,
  };
}

function checkSubscriptionPurchase(body: unknown): PurchaseCheck {
  const purchase = subscriptionPurchaseSchema.parse(body);
  const lineItem = purchase.lineItems.find(({ productId }) => productId === PRODUCT_IDS.monthly);
  if (!lineItem) return { validation: { status: 'mismatched' } };
  const status = STATUS_BY_SUBSCRIPTION_STATE[purchase.subscriptionState];
  if (status) return { validation: { status } };
  return {
    validation: validateTerm({
      expiresAt: lineItem.expiryTime ?? null,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    }),
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

async function readRejectionStatus(response: Response): Promise<RejectionStatus> {
  // Google discards a subscription 60 days after it expires.
  if (response.status === 410) return 'expired';
  const body = errorResponseSchema.safeParse(await response.json().catch(() => null)).data;
  const status = body && STATUS_BY_ERROR_REASON[body.error.errors[0].reason];
  if (!status) throw new HttpError(response.url, response.status);
  return status;
}

export function createGooglePlayValidator(options: GooglePlayOptions): ReceiptValidator {
  const { apiUrl, packageName, serviceAccount, logger } = options;
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getAccessToken = createAccessTokenProvider(serviceAccount, OAUTH_SCOPE);

  async function acknowledgePurchase(path: string): Promise<void> {
    const url = `${purchasesUrl}/${path}:acknowledge`;
    const response = await requestStoreApi(url, await getAccessToken(), 'POST');
    if (!response.ok) throw new HttpError(url, response.status);
  }

  return async ({ planId, token }) => {
    const isSubscription = planId === 'monthly';
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const collection = isSubscription ? 'subscriptions' : 'products';
    const purchasePath = `${collection}/${PRODUCT_IDS[planId]}/${tokenPath}`;
    const readPath = isSubscription ? `subscriptionsv2/${tokenPath}` : purchasePath;

    const response = await requestStoreApi(`${purchasesUrl}/${readPath}`, await getAccessToken());
    if (!response.ok) return { status: await readRejectionStatus(response) };
    const body: unknown = await response.json();
    const { validation, needsAcknowledgement } = isSubscription
      ? checkSubscriptionPurchase(body)
      : checkProductPurchase(planId, body);

    if (needsAcknowledgement) {
      // The app acknowledges too and retries, so a failure here does not affect the result.
      await acknowledgePurchase(purchasePath).catch((error: Error) =>
        logger.warn(`Google Play acknowledgement failed: ${error.message}`),
      );
    }
    return validation;
  };
}
