import { GOOGLE_TOKEN_PATH } from '../../../../dev/providers/google/MockGoogleOAuth';
import { startMockProviders } from '../../../../dev/providers/startMockProviders';
import { MINUTE_MS } from '../../../../src/services/time/durations';
import { createAccessTokenProvider } from './createAccessTokenProvider';
import { serviceAccountSchema } from './serviceAccountSchema';

const SCOPE = 'test-scope';

let providers;
let getAccessToken;

beforeAll(async () => {
  providers = await startMockProviders();
});

beforeEach(() => {
  const keyFileText = providers.googleOAuth.createServiceAccountJson(providers.url);
  getAccessToken = createAccessTokenProvider(serviceAccountSchema.parse(keyFileText), SCOPE);
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => providers.stopProviders());

it('obtains a token for the scope', async () => {
  const accessToken = await getAccessToken();

  expect(providers.googleOAuth.isAuthorized(`Bearer ${accessToken}`, SCOPE)).toBe(true);
});

it('reuses an unexpired token', async () => {
  const firstToken = await getAccessToken();

  expect(await getAccessToken()).toBe(firstToken);
});

it('replaces a token shortly before it expires', async () => {
  const firstToken = await getAccessToken();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 56 * MINUTE_MS);

  expect(await getAccessToken()).not.toBe(firstToken);
});

it('does not cache a failure', async () => {
  providers.faults.set(GOOGLE_TOKEN_PATH, 'down');
  await expect(getAccessToken()).rejects.toThrow('503');
  providers.faults.clear();

  await expect(getAccessToken()).resolves.toEqual(expect.any(String));
});
