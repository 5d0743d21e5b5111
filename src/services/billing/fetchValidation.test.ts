import { createOwnedPurchase } from '../../../dev/factories/createOwnedPurchase';
import { HOUR_MS } from '../time/durations';
import { fetchValidation } from './fetchValidation';

function createServices(responseBody) {
  return {
    config: { serverUrl: 'https://server.test' },
    fetch: jest.fn(async () => Response.json(responseBody)),
  };
}

it('sends only the store, the plan and the token', async () => {
  const services = createServices({ status: 'revoked' });

  await fetchValidation(services, createOwnedPurchase('daily', { token: 'abc' }));

  const [, { body }] = services.fetch.mock.calls[0];
  expect(JSON.parse(body)).toEqual({ storeId: 'googlePlay', planId: 'daily', token: 'abc' });
});

it('rejects a malformed response', async () => {
  const services = createServices({ status: 'active' });

  await expect(fetchValidation(services, createOwnedPurchase('daily'))).rejects.toThrow(
    'expiresAt',
  );
});

describe.each(['unknown', 'pending'])('status %s', (status) => {
  it('is inconclusive for a new purchase', async () => {
    const validation = fetchValidation(createServices({ status }), createOwnedPurchase('lifetime'));

    await expect(validation).rejects.toThrow('inconclusive');
  });

  it('is conclusive an hour after the purchase', async () => {
    const purchase = createOwnedPurchase('lifetime', { purchasedAt: Date.now() - HOUR_MS });

    expect(await fetchValidation(createServices({ status }), purchase)).toEqual({ status });
  });
});
