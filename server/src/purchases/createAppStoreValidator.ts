import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { PRODUCT_IDS } from '../../../src/services/billing/plans';
import { HttpError } from '../../../src/services/http/fetchResponse';
import type { Validation } from '../../../src/types/billing';
import {
  errorResponseSchema,
  statusResponseSchema,
  SUBSCRIPTION_STATUSES,
  transactionResponseSchema,
  type AppStoreTransaction,
} from './appStoreSchemas';
import type { ReceiptValidator } from './ReceiptValidator';
import { requestStoreApi } from './requestStoreApi';
import { validateOneTimeTerm, validateTerm } from './validateTerm';

/** InvalidTransactionIdError and TransactionIdNotFoundError. */
const UNKNOWN_TRANSACTION_CODES = [4_000_006, 4_040_010];

interface AppStoreOptions {
  bundleId: string;
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  privateKeyPem: string;
}

interface LocatedTransaction extends AppStoreTransaction {
  environmentUrl: string;
}

/** Resolves to null if the environment has no such transaction. */
async function fetchTransaction(
  environmentUrl: string,
  bearerToken: string,
  transactionId: string,
): Promise<LocatedTransaction | null> {
  const url = `${environmentUrl}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`;
  const response = await requestStoreApi(url, bearerToken);
  if (response.ok) {
    const { signedTransactionInfo } = transactionResponseSchema.parse(await response.json());
    return { ...signedTransactionInfo, environmentUrl };
  }
  const error = errorResponseSchema.safeParse(await response.json().catch(() => null)).data;
  if (error && UNKNOWN_TRANSACTION_CODES.includes(error.errorCode)) return null;
  throw new HttpError(url, response.status);
}

/** Searches production, then the sandbox, where TestFlight and App Review purchase. */
async function findTransaction(
  { productionUrl, sandboxUrl }: AppStoreOptions,
  bearerToken: string,
  transactionId: string,
): Promise<LocatedTransaction | null> {
  const fetchFromSandbox = (): Promise<LocatedTransaction | null> =>
    fetchTransaction(sandboxUrl, bearerToken, transactionId);
  try {
    const transaction = await fetchTransaction(productionUrl, bearerToken, transactionId);
    if (transaction) return transaction;
  } catch (error) {
    // Production responds with 401 until the app's first release.
    const isUnauthorized = error instanceof HttpError && error.status === 401;
    const sandboxTransaction = isUnauthorized ? await fetchFromSandbox() : null;
    if (sandboxTransaction) return sandboxTransaction;
    throw error;
  }
  return fetchFromSandbox();
}

/** Reads the subscription's current period, which can be later than that of the transaction. */
async function validateSubscription(
  { environmentUrl, originalTransactionId }: LocatedTransaction,
  bearerToken: string,
): Promise<Validation> {
  const url = `${environmentUrl}/inApps/v1/subscriptions/${originalTransactionId}`;
  const response = await requestStoreApi(url, bearerToken);
  if (!response.ok) throw new HttpError(url, response.status);
  const subscription = statusResponseSchema
    .parse(await response.json())
    .data.flatMap((group) => group.lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!subscription) throw new Error('The status response omits the requested subscription');

  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = subscription;
  const willRenew = renewal.autoRenewStatus === 1;
  switch (status) {
    case SUBSCRIPTION_STATUSES.active:
      return validateTerm({ expiresAt: transaction.expiresDate ?? null, willRenew });
    case SUBSCRIPTION_STATUSES.gracePeriod:
      return validateTerm({ expiresAt: renewal.gracePeriodExpiresDate ?? null, willRenew });
    case SUBSCRIPTION_STATUSES.revoked:
      return { status: 'revoked' };
    default:
      return { status: 'expired' };
  }
}

export function createAppStoreValidator(options: AppStoreOptions): ReceiptValidator {
  const privateKey = createPrivateKey(options.privateKeyPem);
  return async ({ planId, token }) => {
    const bearerToken = await new SignJWT({ bid: options.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

    const transaction = await findTransaction(options, bearerToken, token);
    if (!transaction) return { status: 'unknown' };
    const { bundleId, productId, purchaseDate, revocationDate } = transaction;
    if (bundleId !== options.bundleId || productId !== PRODUCT_IDS[planId]) {
      return { status: 'mismatched' };
    }
    if (planId === 'monthly') return validateSubscription(transaction, bearerToken);
    if (revocationDate !== undefined) return { status: 'revoked' };
    return validateOneTimeTerm(planId, purchaseDate);
  };
}
