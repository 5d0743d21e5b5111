import { HOUR_MS } from '../time/durations';
import { createStoreBilling } from './createStoreBilling';

function createStorePurchase(planId, overrides) {
  return {
    productId: `app.olai.${planId}`,
    token: 'owned',
    purchasedAt: Date.now(),
    isFinished: true,
    ...overrides,
  };
}

function setUpBilling(...ownedPurchases) {
  const client = {
    listProducts: jest.fn(async (productIds) =>
      productIds.map((productId) => ({ productId, localizedPrice: '¥300' })),
    ),
    purchaseProduct: jest.fn(async (productId) => ({
      status: 'purchased',
      purchase: { productId, token: 'new', purchasedAt: Date.now(), isFinished: false },
    })),
    listOwnedPurchases: jest.fn(async () => ownedPurchases),
    finishPurchase: jest.fn(async () => undefined),
  };
  return { client, billing: createStoreBilling('googlePlay', client) };
}

describe('getPlans', () => {
  it('lists the plans by rank with their localized prices', async () => {
    expect(await setUpBilling().billing.getPlans()).toEqual([
      { id: 'daily', localizedPrice: '¥300' },
      { id: 'monthly', localizedPrice: '¥300' },
      { id: 'lifetime', localizedPrice: '¥300' },
    ]);
  });

  it('omits a plan that the store does not sell', async () => {
    const { client, billing } = setUpBilling();
    client.listProducts.mockResolvedValue([{ productId: 'app.olai.daily', localizedPrice: '1 €' }]);

    expect(await billing.getPlans()).toEqual([{ id: 'daily', localizedPrice: '1 €' }]);
  });
});

describe('purchase', () => {
  it.each([
    ['daily', 'oneTime'],
    ['monthly', 'subscription'],
    ['lifetime', 'oneTime'],
  ])('requests the %s plan as a %s product', async (planId, expectedType) => {
    const { client, billing } = setUpBilling();

    await billing.purchase(planId);

    expect(client.purchaseProduct).toHaveBeenCalledWith(`app.olai.${planId}`, expectedType);
  });

  it('acknowledges a new day pass without consuming it', async () => {
    const { client, billing } = setUpBilling();

    await billing.purchase('daily');

    expect(client.finishPurchase.mock.calls).toEqual([['new', false]]);
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    const { client, billing } = setUpBilling();
    client.finishPurchase.mockRejectedValue(new Error('Service disconnected'));

    expect((await billing.purchase('lifetime')).status).toBe('purchased');
  });

  it('grants a purchase that the store lists after reporting an error', async () => {
    const { client, billing } = setUpBilling(createStorePurchase('lifetime'));
    client.listOwnedPurchases.mockResolvedValueOnce([]);
    client.purchaseProduct.mockRejectedValue(new Error('ITEM_ALREADY_OWNED'));

    expect((await billing.purchase('lifetime')).status).toBe('purchased');
  });

  it('rejects after an error if the store lists only an expired day pass', async () => {
    const { client, billing } = setUpBilling(createStorePurchase('daily', { purchasedAt: 0 }));
    client.purchaseProduct.mockRejectedValue(new Error('NETWORK_ERROR'));

    await expect(billing.purchase('daily')).rejects.toThrow('NETWORK_ERROR');
  });

  it('consumes an expired day pass before purchasing the next', async () => {
    const purchasedAt = Date.now() - 24 * HOUR_MS;
    const { client, billing } = setUpBilling(createStorePurchase('daily', { purchasedAt }));

    await billing.purchase('daily');

    expect(client.finishPurchase).toHaveBeenNthCalledWith(1, 'owned', true);
    expect(client.finishPurchase.mock.invocationCallOrder[0]).toBeLessThan(
      client.purchaseProduct.mock.invocationCallOrder[0],
    );
  });

  it('returns an unexpired day pass instead of purchasing another', async () => {
    const { billing } = setUpBilling(createStorePurchase('daily'));

    expect((await billing.purchase('daily')).purchase.token).toBe('owned');
  });

  it('reports an earlier purchase that is still pending', async () => {
    const { billing } = setUpBilling(createStorePurchase('lifetime', { isPending: true }));

    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  it('reports a new purchase whose payment is incomplete as pending', async () => {
    const { client, billing } = setUpBilling();
    const purchase = createStorePurchase('lifetime', { isPending: true });
    client.purchaseProduct.mockResolvedValue({ status: 'purchased', purchase });

    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  it.each(['pending', 'cancelled', 'refused'])('returns the status %s', async (status) => {
    const { client, billing } = setUpBilling();
    client.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.purchase('monthly')).toEqual({ status });
  });
});

describe('getEntitlement', () => {
  it('gives a day pass an expiry 24 hours after its purchase', async () => {
    const { billing } = setUpBilling(createStorePurchase('daily', { purchasedAt: 0 }));

    const { purchases } = await billing.getEntitlement();

    expect(purchases).toMatchObject([{ planId: 'daily', expiresAt: 24 * HOUR_MS }]);
  });

  it.each([
    ['a pending purchase', createStorePurchase('lifetime', { isPending: true })],
    ['an unknown product', createStorePurchase('yearly')],
  ])('omits %s', async (_description, purchase) => {
    expect(await setUpBilling(purchase).billing.getEntitlement()).toEqual({ purchases: [] });
  });

  it('acknowledges only the unacknowledged purchases', async () => {
    const { client, billing } = setUpBilling(
      createStorePurchase('monthly'),
      createStorePurchase('lifetime', { token: 'approved', isFinished: false }),
    );

    await billing.getEntitlement();

    expect(client.finishPurchase.mock.calls).toEqual([['approved', false]]);
  });
});

it.each([
  ['restore', true],
  ['getEntitlement', false],
])('%s lists purchases with shouldSync %s', async (methodName, shouldSync) => {
  const { client, billing } = setUpBilling();

  await billing[methodName]();

  expect(client.listOwnedPurchases).toHaveBeenCalledWith(shouldSync);
});
