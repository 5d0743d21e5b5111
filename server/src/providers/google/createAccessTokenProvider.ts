import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { fetchResponse } from '../../../../src/services/http/fetchResponse';
import { MINUTE_MS, SECOND_MS } from '../../../../src/services/time/durations';
import type { ServiceAccount } from './serviceAccountSchema';

const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface AccessToken {
  value: string;
  expiresAt: number;
}

/** Exchanges a signed assertion for an access token (RFC 7523). */
async function fetchAccessToken(account: ServiceAccount, scope: string): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(await importPKCS8(account.private_key, 'RS256'));
  const response = await fetchResponse(fetch, account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  const body = tokenResponseSchema.parse(await response.json());
  return { value: body.access_token, expiresAt: Date.now() + body.expires_in * SECOND_MS };
}

/** The returned function resolves to an OAuth access token for `scope`, cached until it expires. */
export function createAccessTokenProvider(
  account: ServiceAccount,
  scope: string,
): () => Promise<string> {
  let accessToken: AccessToken | undefined;
  return async () => {
    if (!accessToken || Date.now() >= accessToken.expiresAt - EXPIRY_MARGIN_MS) {
      accessToken = await fetchAccessToken(account, scope);
    }
    return accessToken.value;
  };
}
