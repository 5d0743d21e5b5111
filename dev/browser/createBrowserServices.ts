import AsyncStorage from '@react-native-async-storage/async-storage';
import { computeWebSha256 } from '../../src/services/catalog/computeWebSha256';
import type { AppConfig, AppServices, NetworkMonitor } from '../../src/types/services';
import { createFakeServices } from '../createFakeServices';
import { browserFileExchange } from './browserFileExchange';
import { browserFileStore } from './browserFileStore';
import { fetchBundledCatalog } from './fetchBundledCatalog';

const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

/** The fakes, with real HTTP and with storage that survives a reload. */
export function createBrowserServices(config: AppConfig): AppServices {
  return {
    ...createFakeServices(AsyncStorage),
    config,
    fetch: (url, init) => fetch(url, { cache: 'no-cache', ...init }),
    fileStore: browserFileStore,
    fileExchange: browserFileExchange,
    computeSha256: computeWebSha256,
    readBundledCatalog: fetchBundledCatalog,
    network: browserNetworkMonitor,
    getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    async openWebPage(url) {
      window.open(url, '_blank', 'noopener');
    },
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    openSubscriptionSettings: async () => window.alert('A phone opens its subscriptions here.'),
    shareText: async (text) => window.alert(`A phone shares this text:\n\n${text}`),
  };
}
