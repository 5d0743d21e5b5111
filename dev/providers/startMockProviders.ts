import cors from '@fastify/cors';
import Fastify from 'fastify';
import type { Environment } from '../../server/src/config';
import { MockGoogleOAuth } from './google/MockGoogleOAuth';
import { MockHvo } from './hvo/MockHvo';
import { registerHvoRoutes } from './hvo/registerHvoRoutes';
import { MockPushServices } from './push/MockPushServices';
import { registerFaultInjection, type ProviderFault } from './registerFaultInjection';
import { MockAppStore } from './stores/MockAppStore';
import { MockGooglePlay } from './stores/MockGooglePlay';
import { MockFdsn } from './usgs/MockFdsn';
import { MockUsgs } from './usgs/MockUsgs';
import { registerFdsnRoutes } from './usgs/registerFdsnRoutes';
import { registerUsgsRoutes } from './usgs/registerUsgsRoutes';

export interface MockProviders {
  url: string;
  /** The settings that point the server at these mocks. */
  serverEnvironment: Environment;
  /** Maps a path prefix to the fault that its requests get. */
  faults: Map<string, ProviderFault>;
  usgs: MockUsgs;
  fdsn: MockFdsn;
  hvo: MockHvo;
  googleOAuth: MockGoogleOAuth;
  appStore: MockAppStore;
  googlePlay: MockGooglePlay;
  push: MockPushServices;
  /** Calls `listener` after each `POST /simulate/…`. */
  addSimulationListener(listener: () => Promise<void>): void;
  stopProviders(): Promise<void>;
}

/** Starts the mock of every outside service. Port 0 selects a free port. */
export async function startMockProviders(
  address = { host: '127.0.0.1', port: 0 },
): Promise<MockProviders> {
  const app = Fastify({ forceCloseConnections: true });
  const simulationListeners: (() => Promise<void>)[] = [];
  await app.register(cors);
  app.addHook('onResponse', async (request) => {
    if (!request.url.startsWith('/simulate/')) return;
    await Promise.all(simulationListeners.map((listener) => listener()));
  });
  const faults = registerFaultInjection(app);

  const usgs = new MockUsgs();
  registerUsgsRoutes(app, usgs);
  const fdsn = new MockFdsn(usgs);
  registerFdsnRoutes(app, fdsn);
  const hvo = new MockHvo();
  registerHvoRoutes(app, hvo);
  const googleOAuth = new MockGoogleOAuth();
  googleOAuth.registerRoutes(app);
  const appStore = new MockAppStore();
  appStore.registerRoutes(app);
  const googlePlay = new MockGooglePlay(googleOAuth);
  googlePlay.registerRoutes(app);
  const push = new MockPushServices(googleOAuth);
  push.registerInboxRoute(app);

  const url = `http://127.0.0.1:${new URL(await app.listen(address)).port}`;
  return {
    url,
    serverEnvironment: {
      USGS_URL: url,
      HVO_URL: url,
      NOAA_URL: url,
      FDSN_REQUEST_INTERVAL_MS: '0',
      ...appStore.createServerEnvironment(url),
      ...googlePlay.createServerEnvironment(url),
      ...(await push.startServices(url)),
    },
    faults,
    usgs,
    fdsn,
    hvo,
    googleOAuth,
    appStore,
    googlePlay,
    push,
    addSimulationListener: (listener) => simulationListeners.push(listener),
    async stopProviders() {
      await Promise.all([app.close(), push.stopServices()]);
    },
  };
}
