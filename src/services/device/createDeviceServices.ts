import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Linking, Share } from 'react-native';
import { z } from 'zod';
import type { AppConfig, AppServices } from '../../types/services';
import { USGS_URL } from '../http/officialLinks';
import { createRecordStore } from '../storage/createRecordStore';
import { createDeviceBilling } from './createDeviceBilling';
import { createDevicePushGateway } from './createDevicePushGateway';
import { createWorkletRunner } from './createWorkletRunner';
import { deviceFileExchange } from './deviceFileExchange';
import { deviceFileStore } from './deviceFileStore';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { openSubscriptionSettings } from './openSubscriptionSettings';
import { readDeviceBundledCatalog } from './readDeviceBundledCatalog';
import { requestDeviceLocation } from './requestDeviceLocation';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ serverUrl: z.string() }),
});

function readBuildConfig(): AppConfig {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return { usgsUrl: USGS_URL, serverUrl: extra.serverUrl, appVersion: version };
}

export function createDeviceServices(config: AppConfig = readBuildConfig()): AppServices {
  return {
    config,
    fetch: (url, init) => fetch(url, init),
    keyValueStore: AsyncStorage,
    recordStore: createRecordStore(AsyncStorage),
    fileStore: deviceFileStore,
    fileExchange: deviceFileExchange,
    network: deviceNetworkMonitor,
    billing: createDeviceBilling(),
    pushGateway: createDevicePushGateway(),
    runWorklet: createWorkletRunner(),
    requestLocation: requestDeviceLocation,
    getRegionCode: () => getLocales()[0].regionCode,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'Pacific/Honolulu',
    createUuid: randomUUID,
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    readBundledCatalog: readDeviceBundledCatalog,
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    openSubscriptionSettings,
    async shareText(message) {
      await Share.share({ message });
    },
    playSelectionHaptic() {
      // Rejects on a device without a haptic engine.
      selectionAsync().catch(() => undefined);
    },
    applyNativeTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
