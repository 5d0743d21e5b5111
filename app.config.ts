import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.olai';
const PRODUCTION_SETTINGS = ['OLAI_SERVER_URL'];
const ANDROID_PRODUCTION_SETTINGS = ['GOOGLE_MAPS_API_KEY', 'GOOGLE_SERVICES_JSON'];

function assertProductionSettings(environment: NodeJS.ProcessEnv): void {
  const requiredNames =
    environment.EAS_BUILD_PLATFORM === 'android'
      ? [...PRODUCTION_SETTINGS, ...ANDROID_PRODUCTION_SETTINGS]
      : PRODUCTION_SETTINGS;
  const missingNames = requiredNames.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A ${environment.EAS_BUILD_PROFILE} build requires ${missingNames.join(', ')}`);
  }
  if (!environment.OLAI_SERVER_URL?.startsWith('https://')) {
    throw new Error(`OLAI_SERVER_URL must use https; received ${environment.OLAI_SERVER_URL}`);
  }
}

if (['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? ''))
  assertProductionSettings(process.env);

const config: ExpoConfig = {
  name: 'Ōlaʻi',
  slug: 'olai',
  scheme: 'olai',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundColor: '#0B0F14',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 128,
        backgroundColor: '#F6F3ED',
        dark: { backgroundColor: '#0B0F14' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ōlaʻi uses your location once, when you ask, to set your home point.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: '#F98A3C' }],
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
  extra: {
    serverUrl: (process.env.OLAI_SERVER_URL ?? 'http://localhost:3000').replace(/\/$/, ''),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default config;
