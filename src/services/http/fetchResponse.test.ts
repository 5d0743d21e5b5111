import { startMockProviders } from '../../../dev/providers/startMockProviders';
import { fetchResponse } from './fetchResponse';

let providers;
beforeAll(async () => {
  providers = await startMockProviders();
});
afterAll(() => providers.stopProviders());

it('rejects when the server does not answer within timeoutMs', async () => {
  providers.faults.set('/', 'timeout');

  await expect(fetchResponse(fetch, providers.url, { timeoutMs: 20 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('rejects with the status of an error response', async () => {
  providers.faults.set('/', 'down');

  await expect(fetchResponse(fetch, providers.url)).rejects.toMatchObject({ status: 503 });
});
