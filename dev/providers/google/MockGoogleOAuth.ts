import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';

export const GOOGLE_TOKEN_PATH = '/google-oauth/token';

const CLIENT_EMAIL = 'server@olai-dev.test';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

/** Google's token endpoint, for one service account whose key is generated at run time. */
export class MockGoogleOAuth {
  readonly scopeByAccessToken = new Map<string, unknown>();
  private readonly keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

  /** Returns the account's key file for mock providers that listen at `providersUrl`. */
  createServiceAccountJson(providersUrl: string): string {
    return JSON.stringify({
      type: 'service_account',
      project_id: 'olai-dev',
      client_email: CLIENT_EMAIL,
      private_key: this.keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: providersUrl + GOOGLE_TOKEN_PATH,
    });
  }

  isAuthorized(authorizationHeader: string | undefined, scope: string): boolean {
    const accessToken = authorizationHeader?.match(/^Bearer (.+)$/)?.[1] ?? '';
    return this.scopeByAccessToken.get(accessToken) === scope;
  }

  registerRoutes(app: FastifyInstance): void {
    // The plugin keeps the form parser from applying to the other mocks.
    app.register(async (plugin) => {
      plugin.addContentTypeParser(
        'application/x-www-form-urlencoded',
        { parseAs: 'string' },
        (_request, body, done) => done(null, new URLSearchParams(body.toString())),
      );
      plugin.post<{ Body: URLSearchParams }>(GOOGLE_TOKEN_PATH, async ({ body, host }, reply) => {
        const assertion = await jwtVerify(body.get('assertion') ?? '', this.keyPair.publicKey, {
          issuer: CLIENT_EMAIL,
          audience: `http://${host}${GOOGLE_TOKEN_PATH}`,
          requiredClaims: ['iat', 'exp', 'scope'],
        }).catch(() => null);
        if (!assertion || body.get('grant_type') !== GRANT_TYPE) {
          return reply.code(400).send({ error: 'invalid_grant' });
        }
        const accessToken = randomUUID();
        this.scopeByAccessToken.set(accessToken, assertion.payload.scope);
        return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
      });
    });
  }
}
