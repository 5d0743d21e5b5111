import appConfig from '../../../app.config';
import { createOwnedPurchase } from '../../../dev/factories/createOwnedPurchase';
import { APP_STORE_PATH } from '../../../dev/providers/stores/MockAppStore';
import { GOOGLE_PLAY_PATH } from '../../../dev/providers/stores/MockGooglePlay';
import { createTestServer } from '../../../dev/testing/createTestServer';
import { DAY_MS, HOUR_MS } from '../../../src/services/time/durations';
import { createApp } from '../app';
import { parseConfig } from '../config';

let server;

beforeAll(async () => {
  server = await createTestServer();
});

afterEach(() => {
  server.providers.faults.clear();
  server.providers.appStore.isAppReleased = true;
});

afterAll(() => server.destroyServer());

function postReceipt(body, app = server.app) {
  return app.inject({ method: 'POST', url: '/purchases/validate', body });
}

function createReceipt(storeId, planId, overrides) {
  return { storeId, planId, token: server.providers[storeId].addPurchase(planId, overrides).token };
}

async function validatePurchase(storeId, planId, overrides) {
  return (await postReceipt(createReceipt(storeId, planId, overrides))).json();
}

function createAppWithEnvironment(environment) {
  const { DATABASE_URL } = server.context.config;
  return createApp({ ...server.context, config: parseConfig({ DATABASE_URL, ...environment }) });
}

describe.each([
  ['appStore', APP_STORE_PATH],
  ['googlePlay', GOOGLE_PLAY_PATH],
])('a receipt from %s', (storeId, storePath) => {
  it('is active without expiry for a lifetime purchase', async () => {
    const validation = await validatePurchase(storeId, 'lifetime');

    expect(validation).toEqual({ status: 'active', expiresAt: null, willRenew: null });
  });

  it('is active for 24 hours after a day pass purchase', async () => {
    const purchasedAt = Date.now() - HOUR_MS;

    const validation = await validatePurchase(storeId, 'daily', { purchasedAt });

    expect(validation).toMatchObject({ status: 'active', expiresAt: purchasedAt + 24 * HOUR_MS });
  });

  it.each([
    ['renewing', { willRenew: true }],
    ['cancelled', { willRenew: false }],
    ['grace period', { willRenew: true, state: 'gracePeriod' }],
  ])('is active until the expiry of a %s subscription', async (_description, overrides) => {
    const expiresAt = Date.now() + 5 * DAY_MS;

    const validation = await validatePurchase(storeId, 'monthly', { expiresAt, ...overrides });

    expect(validation).toEqual({ status: 'active', expiresAt, willRenew: overrides.willRenew });
  });

  it.each([
    ['expired', 'an old day pass', 'daily', { purchasedAt: Date.now() - 25 * HOUR_MS }],
    ['expired', 'a lapsed subscription', 'monthly', { expiresAt: Date.now() - HOUR_MS }],
    ['expired', 'a subscription in billing retry', 'monthly', { state: 'billingRetry' }],
    ['revoked', 'a refunded purchase', 'lifetime', { state: 'refunded' }],
    ['mismatched', 'a purchase in another app', 'lifetime', { appId: 'com.example.other' }],
    ['mismatched', 'a subscription in another app', 'monthly', { appId: 'com.example.other' }],
    ['mismatched', 'a day pass sent as lifetime', 'lifetime', { productId: 'app.olai.daily' }],
    ['mismatched', 'another subscription product', 'monthly', { productId: 'app.olai.other' }],
  ])('is %s for %s', async (expectedStatus, _description, planId, overrides) => {
    expect(await validatePurchase(storeId, planId, overrides)).toEqual({ status: expectedStatus });
  });

  it('is unknown for a token that the store did not issue', async () => {
    const response = await postReceipt({ storeId, planId: 'lifetime', token: '123' });

    expect(response.json()).toEqual({ status: 'unknown' });
  });

  it('is looked up with its whole token as one path segment', async () => {
    const receipt = createReceipt(storeId, 'lifetime');

    const response = await postReceipt({ ...receipt, token: `${receipt.token}?suffix` });

    expect(response.json()).toEqual({ status: 'unknown' });
  });

  it('gets no expiry from the client', async () => {
    const receipt = createReceipt(storeId, 'daily', { purchasedAt: Date.now() - 2 * DAY_MS });

    const response = await postReceipt({ ...receipt, expiresAt: Date.now() + DAY_MS });

    expect(response.json()).toEqual({ status: 'expired' });
  });

  it('gets the same result when it is sent again', async () => {
    const receipt = createReceipt(storeId, 'daily');
    const firstResponse = await postReceipt(receipt);

    const secondResponse = await postReceipt(receipt);

    expect(secondResponse.json()).toEqual({ ...firstResponse.json(), status: 'active' });
  });

  it.each(['down', 'malformed'])('gets 503 while the store is %s', async (fault) => {
    server.providers.faults.set(storePath, fault);

    expect((await postReceipt(createReceipt(storeId, 'lifetime'))).statusCode).toBe(503);
  });

  it('gets 503 from a server without store credentials', async () => {
    const app = createAppWithEnvironment({});

    expect((await postReceipt(createReceipt(storeId, 'lifetime'), app)).statusCode).toBe(503);
  });

  it('gets 503, not a revocation, from a server with the wrong APP_ID', async () => {
    const app = createAppWithEnvironment({ ...server.providers.serverEnvironment, APP_ID: 'a.b' });

    expect((await postReceipt(createReceipt(storeId, 'lifetime'), app)).statusCode).toBe(503);
  });
});

describe('App Store validation', () => {
  it('revokes a refunded subscription', async () => {
    const validation = await validatePurchase('appStore', 'monthly', { state: 'refunded' });

    expect(validation).toEqual({ status: 'revoked' });
  });

  it('reports a pending purchase as unknown', async () => {
    const validation = await validatePurchase('appStore', 'lifetime', { state: 'pending' });

    expect(validation).toEqual({ status: 'unknown' });
  });

  it.each([true, false])('finds a sandbox purchase when isAppReleased is %s', async (value) => {
    server.providers.appStore.isAppReleased = value;

    const validation = await validatePurchase('appStore', 'monthly', { environment: 'sandbox' });

    expect(validation.status).toBe('active');
  });

  it('responds with 503 when production refuses the credentials for its purchase', async () => {
    server.providers.appStore.isAppReleased = false;

    expect((await postReceipt(createReceipt('appStore', 'lifetime'))).statusCode).toBe(503);
  });

  it('refuses to start with incomplete credentials', async () => {
    const app = createAppWithEnvironment({ APP_STORE_KEY_ID: 'KEY' });

    await expect(app.ready()).rejects.toThrow('must be set together');
  });
});

describe.each(['lifetime', 'monthly'])('Google Play validation of the %s plan', (planId) => {
  const storeId = 'googlePlay';

  it('reports a pending purchase', async () => {
    const validation = await validatePurchase(storeId, planId, { state: 'pending' });

    expect(validation).toEqual({ status: 'pending' });
  });

  it('acknowledges a purchase once', async () => {
    const purchase = server.providers.googlePlay.addPurchase(planId);

    await postReceipt({ storeId, planId, token: purchase.token });
    await postReceipt({ storeId, planId, token: purchase.token });

    expect(purchase.acknowledgementCount).toBe(1);
  });

  it('does not acknowledge a pending purchase', async () => {
    const purchase = server.providers.googlePlay.addPurchase(planId, { state: 'pending' });

    await postReceipt({ storeId, planId, token: purchase.token });

    expect(purchase.acknowledgementCount).toBe(0);
  });
});

it('confirms a FakeBilling purchase', async () => {
  const { storeId, planId, token, expiresAt } = createOwnedPurchase('monthly');

  const response = await postReceipt({ storeId, planId, token });

  expect(response.json()).toEqual({ status: 'active', expiresAt, willRenew: true });
});

it.each([{ storeId: 'other' }, { planId: 'yearly' }, { token: '' }, { token: '..' }])(
  'responds with 400 to a receipt with %j',
  async (invalidField) => {
    const response = await postReceipt({ ...createReceipt('appStore', 'daily'), ...invalidField });

    expect(response.statusCode).toBe(400);
  },
);

it('limits a client to 120 requests a minute', async () => {
  const app = createAppWithEnvironment({});
  const receipt = createReceipt('appStore', 'daily');
  await Promise.all(Array.from({ length: 120 }, () => postReceipt(receipt, app)));

  expect((await postReceipt(receipt, app)).statusCode).toBe(429);
});

it('defaults APP_ID to the identifier that the app is built with', () => {
  const { APP_ID } = server.context.config;

  expect([appConfig.ios.bundleIdentifier, appConfig.android.package]).toEqual([APP_ID, APP_ID]);
});
