import { generateKeyPairSync } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { Environment } from '../../../server/src/config';
import { PRODUCT_IDS } from '../../../src/services/billing/plans';
import type { PlanId } from '../../../src/types/billing';
import { createMockPurchase, MOCK_APP_ID, type MockPurchase } from './MockPurchase';

export const APP_STORE_PATH = '/app-store';

const ISSUER_ID = 'mock-issuer';
const KEY_ID = 'MOCKKEY001';

interface RouteParameters {
  environment: MockPurchase['environment'];
  resource: 'transactions' | 'subscriptions';
  transactionId: string;
}

/** The values of the API's `status` field. */
function getSubscriptionStatus({ state, expiresAt }: MockPurchase): number {
  if (state === 'refunded') return 5;
  if (state === 'gracePeriod') return 4;
  if (state === 'billingRetry') return 3;
  return expiresAt <= Date.now() ? 2 : 1;
}

/** The App Store Server API, in both environments. Its key is generated at run time. */
export class MockAppStore {
  /** Before an app's first release, production responds with 401. */
  isAppReleased = true;
  private readonly purchases: MockPurchase[] = [];
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  addPurchase(planId: PlanId, overrides?: Partial<MockPurchase>): MockPurchase {
    const purchase = createMockPurchase(planId, overrides);
    this.purchases.push(purchase);
    return purchase;
  }

  createServerEnvironment(providersUrl: string): Environment {
    const privateKeyPem = this.keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' });
    return {
      APP_STORE_URL: `${providersUrl}${APP_STORE_PATH}/production`,
      APP_STORE_SANDBOX_URL: `${providersUrl}${APP_STORE_PATH}/sandbox`,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY: privateKeyPem.toString(),
    };
  }

  registerRoutes(app: FastifyInstance): void {
    app.get<{ Params: RouteParameters }>(
      `${APP_STORE_PATH}/:environment/inApps/v1/:resource(transactions|subscriptions)/:transactionId`,
      async ({ params: { environment, resource, transactionId }, headers }, reply) => {
        const isEnvironmentEnabled = this.isAppReleased || environment === 'sandbox';
        if (!isEnvironmentEnabled || !(await this.isAuthorized(headers.authorization))) {
          return reply.code(401).send('Unauthenticated');
        }
        const purchase = this.purchases.find(({ token }) => token === transactionId);
        // The App Store creates a transaction only after a pending purchase is approved.
        if (purchase?.environment !== environment || purchase.state === 'pending') {
          const errorMessage = 'Transaction id not found.';
          return reply.code(404).send({ errorCode: 4_040_010, errorMessage });
        }
        if (resource === 'subscriptions') return this.createStatusResponse(purchase);
        return { signedTransactionInfo: await this.signTransaction(purchase) };
      },
    );
  }

  private async isAuthorized(authorizationHeader = ''): Promise<boolean> {
    const bearerToken = authorizationHeader.replace('Bearer ', '');
    const result = await jwtVerify(bearerToken, this.keyPair.publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return result?.protectedHeader.kid === KEY_ID && result.payload.bid === MOCK_APP_ID;
  }

  private signPayload(payload: JWTPayload): Promise<string> {
    return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(this.keyPair.privateKey);
  }

  private signTransaction(purchase: MockPurchase): Promise<string> {
    const { token, appId, productId, purchasedAt, expiresAt, state } = purchase;
    const periodEnd = state === 'gracePeriod' ? Date.now() : expiresAt;
    return this.signPayload({
      transactionId: token,
      originalTransactionId: token,
      bundleId: appId,
      productId,
      purchaseDate: purchasedAt,
      expiresDate: productId === PRODUCT_IDS.monthly ? periodEnd : undefined,
      revocationDate: state === 'refunded' ? Date.now() : undefined,
    });
  }

  private async createStatusResponse(purchase: MockPurchase): Promise<object> {
    const subscription = {
      originalTransactionId: purchase.token,
      status: getSubscriptionStatus(purchase),
      signedTransactionInfo: await this.signTransaction(purchase),
      signedRenewalInfo: await this.signPayload({
        autoRenewStatus: Number(purchase.willRenew),
        gracePeriodExpiresDate: purchase.state === 'gracePeriod' ? purchase.expiresAt : undefined,
      }),
    };
    return { bundleId: purchase.appId, data: [{ lastTransactions: [subscription] }] };
  }
}
