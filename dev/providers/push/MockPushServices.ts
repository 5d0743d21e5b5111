import { generateKeyPairSync } from 'node:crypto';
import type { Http2Server, Http2Session } from 'node:http2';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Environment } from '../../../server/src/config';
import { PUSH_INBOX_PATH } from '../../pollMockPushes';
import type { MockGoogleOAuth } from '../google/MockGoogleOAuth';
import { PushInbox } from './PushInbox';
import { APNS_KEY_ID, APNS_TEAM_ID, registerApnsRoute } from './registerApnsRoute';
import { registerFcmRoute } from './registerFcmRoute';

/** APNs and FCM on one cleartext HTTP/2 port, with an APNs key that is generated at run time. */
export class MockPushServices {
  readonly inbox = new PushInbox();
  private readonly app: FastifyInstance<Http2Server> = Fastify({ http2: true });
  private readonly sessions = new Set<Http2Session>();
  private readonly apnsKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly googleOAuth: MockGoogleOAuth;

  constructor(googleOAuth: MockGoogleOAuth) {
    this.googleOAuth = googleOAuth;
    registerApnsRoute(this.app, this.inbox, this.apnsKeyPair.publicKey);
    registerFcmRoute(this.app, this.inbox, googleOAuth);
    this.app.server.on('session', (session) => this.sessions.add(session));
  }

  /** Adds the route from which a dev entry's `FakePushGateway` takes its pushes. */
  registerInboxRoute(providersApp: FastifyInstance): void {
    providersApp.post<{ Params: { token: string } }>(`${PUSH_INBOX_PATH}/:token`, ({ params }) =>
      this.inbox.takePushes(params.token).map(({ notification }) => notification),
    );
  }

  /** Listens on a free loopback port, and returns the server settings for it. */
  async startServices(providersUrl: string): Promise<Environment> {
    const url = await this.app.listen({ host: '127.0.0.1', port: 0 });
    const privateKey = this.apnsKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' });
    return {
      APNS_URL: url,
      APNS_TEAM_ID,
      APNS_KEY_ID,
      APNS_PRIVATE_KEY: privateKey.toString(),
      FCM_URL: url,
      FCM_SERVICE_ACCOUNT: this.googleOAuth.createServiceAccountJson(providersUrl),
    };
  }

  closeConnections(): void {
    this.sessions.forEach((session) => session.destroy());
    this.sessions.clear();
  }

  async stopServices(): Promise<void> {
    this.closeConnections();
    await this.app.close();
  }
}
