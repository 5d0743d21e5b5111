import { createRecordStore } from '../src/services/storage/createRecordStore';
import type { AppServices } from '../src/types/services';
import type { KeyValueStore } from '../src/types/storage';
import { FakeBilling } from './FakeBilling';
import { FakeFileExchange } from './FakeFileExchange';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeNetwork } from './FakeNetwork';
import { FakePushGateway } from './FakePushGateway';
import { nodeCatalogServices } from './nodeCatalogServices';

const VOLCANO_VILLAGE = { lat: 19.443, lon: -155.234 };

export interface FakeServices extends AppServices {
  fileStore: FakeFileStore;
  fileExchange: FakeFileExchange;
  network: FakeNetwork;
  billing: FakeBilling;
  pushGateway: FakePushGateway;
}

/** A phone in Volcano Village that is set to metric units and HST. */
export function createFakeServices(
  keyValueStore: KeyValueStore = new FakeKeyValueStore(),
): FakeServices {
  const network = new FakeNetwork();
  return {
    config: { usgsUrl: 'https://usgs.test', serverUrl: 'https://server.test', appVersion: '1.0.0' },
    fetch: (url, init) => network.fetch(url, init),
    keyValueStore,
    recordStore: createRecordStore(keyValueStore),
    fileStore: new FakeFileStore(),
    fileExchange: new FakeFileExchange(),
    network,
    billing: new FakeBilling(keyValueStore),
    pushGateway: new FakePushGateway(network),
    runWorklet: async (worklet, ...workletArguments) => worklet(...workletArguments),
    requestLocation: async () => ({ status: 'granted', coordinates: VOLCANO_VILLAGE }),
    getRegionCode: () => null,
    getTimeZone: () => 'Pacific/Honolulu',
    createUuid: () => crypto.randomUUID(),
    ...nodeCatalogServices,
    openWebPage: async () => undefined,
    openSystemSettings: async () => undefined,
    openSubscriptionSettings: async () => undefined,
    shareText: async () => undefined,
    playSelectionHaptic: () => undefined,
    applyNativeTheme: () => undefined,
    hideSplashScreen: () => undefined,
  };
}
