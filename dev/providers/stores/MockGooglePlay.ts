import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Environment } from '../../../server/src/config';
import type { PlanId } from '../../../src/types/billing';
import { parseFakeToken } from '../../factories/createOwnedPurchase';
import type { MockGoogleOAuth } from '../google/MockGoogleOAuth';
import { createMockPurchase, MOCK_APP_ID, type MockPurchase } from './MockPurchase';

export const GOOGLE_PLAY_PATH = '/androidpublisher';

const PURCHASES_PATH = `${GOOGLE_PLAY_PATH}/v3/applications/:packageName/purchases`;
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const PURCHASE_STATES = { purchased: 0, gracePeriod: 0, billingRetry: 0, refunded: 1, pending: 2 };

interface RouteParameters {
  packageName: string;
  productId?: string;
  token: string;
}

function sendError(reply: FastifyReply, code: number, reason: string): FastifyReply {
  return reply.code(code).send({ error: { code, errors: [{ reason }] } });
}

function getSubscriptionState({ state, expiresAt, willRenew }: MockPurchase): string {
  if (state === 'pending') return 'PENDING';
  if (state === 'gracePeriod') return 'IN_GRACE_PERIOD';
  if (state === 'billingRetry') return 'ON_HOLD';
  // Google Play reports a revoked subscription as expired.
  if (state === 'refunded' || expiresAt <= Date.now()) return 'EXPIRED';
  return willRenew ? 'ACTIVE' : 'CANCELED';
}

function createProductResponse(purchase: MockPurchase): object {
  return {
    purchaseState: PURCHASE_STATES[purchase.state],
    purchaseTimeMillis: String(purchase.purchasedAt),
    acknowledgementState: Number(purchase.acknowledgementCount > 0),
  };
}

function createSubscriptionResponse(purchase: MockPurchase): object {
  const acknowledgementState = purchase.acknowledgementCount > 0 ? 'ACKNOWLEDGED' : 'PENDING';
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${getSubscriptionState(purchase)}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgementState}`,
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: purchase.state === 'pending' ? undefined : new Date(purchase.expiresAt),
        // The API omits a field whose value is false.
        autoRenewingPlan: purchase.willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
  };
}

function acknowledgePurchase(purchase: MockPurchase): object {
  purchase.acknowledgementCount += 1;
  return {};
}

const ROUTES = [
  ['GET', 'products/:productId/tokens/:token', createProductResponse],
  ['GET', 'subscriptionsv2/tokens/:token', createSubscriptionResponse],
  ['POST', 'products/:productId/tokens/:token([^:]+)::acknowledge', acknowledgePurchase],
  ['POST', 'subscriptions/:productId/tokens/:token([^:]+)::acknowledge', acknowledgePurchase],
] as const;

/** The Google Play Developer API. It also accepts the tokens that `FakeBilling` issues. */
export class MockGooglePlay {
  private readonly purchaseByToken = new Map<string, MockPurchase>();
  private readonly googleOAuth: MockGoogleOAuth;

  constructor(googleOAuth: MockGoogleOAuth) {
    this.googleOAuth = googleOAuth;
  }

  addPurchase(planId: PlanId, overrides?: Partial<MockPurchase>): MockPurchase {
    const purchase = createMockPurchase(planId, overrides);
    this.purchaseByToken.set(purchase.token, purchase);
    return purchase;
  }

  createServerEnvironment(providersUrl: string): Environment {
    return {
      GOOGLE_PLAY_URL: providersUrl,
      GOOGLE_PLAY_SERVICE_ACCOUNT: this.googleOAuth.createServiceAccountJson(providersUrl),
    };
  }

  registerRoutes(app: FastifyInstance): void {
    for (const [method, path, createResponse] of ROUTES) {
      app.route<{ Params: RouteParameters }>({
        method,
        url: `${PURCHASES_PATH}/${path}`,
        handler: async ({ params: { packageName, productId, token }, headers }, reply) => {
          if (!this.googleOAuth.isAuthorized(headers.authorization, OAUTH_SCOPE)) {
            return sendError(reply, 401, 'authError');
          }
          if (packageName !== MOCK_APP_ID) return sendError(reply, 404, 'applicationNotFound');
          const purchase = this.purchaseByToken.get(token) ?? this.importFakePurchase(token);
          if (!purchase) return sendError(reply, 400, 'invalid');
          if (purchase.appId !== packageName) {
            return sendError(reply, 400, 'purchaseTokenDoesNotMatchPackageName');
          }
          if (productId !== undefined && productId !== purchase.productId) {
            return sendError(reply, 400, 'purchaseTokenDoesNotMatchProductId');
          }
          return createResponse(purchase);
        },
      });
    }
  }

  private importFakePurchase(token: string): MockPurchase | null {
    const fakePurchase = parseFakeToken(token);
    if (!fakePurchase) return null;
    return this.addPurchase(fakePurchase.planId, { token, purchasedAt: fakePurchase.purchasedAt });
  }
}
