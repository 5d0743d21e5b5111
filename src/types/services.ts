import type { Billing } from './billing';
import type { ComputeSha256 } from './digest';
import type { FileExchange } from './fileExchange';
import type { Coordinates } from './geometry';
import type { PushGateway } from './push';
import type { WorkletRunner } from './scene';
import type { ThemePreference } from './settings';
import type { FileStore, KeyValueStore, RecordStore } from './storage';

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export interface AppConfig {
  /** Origins, without a trailing slash. */
  usgsUrl: string;
  serverUrl: string;
  appVersion: string;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type LocationResult =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** Everything that the app needs from outside JavaScript. An entry point supplies it. */
export interface AppServices {
  config: AppConfig;
  fetch: Fetch;
  keyValueStore: KeyValueStore;
  recordStore: RecordStore;
  fileStore: FileStore;
  fileExchange: FileExchange;
  network: NetworkMonitor;
  billing: Billing;
  pushGateway: PushGateway;
  runWorklet: WorkletRunner;
  requestLocation(): Promise<LocationResult>;
  /** ISO 3166 code of the device's region setting. */
  getRegionCode(): string | null;
  /** IANA name of the device's time zone. */
  getTimeZone(): string;
  createUuid(): string;
  computeSha256: ComputeSha256;
  readBundledCatalog(): Promise<Uint8Array>;
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  playSelectionHaptic(): void;
  hideSplashScreen(): void;
  /** Applies the theme to system dialogs, the keyboard and the window behind the app. */
  applyNativeTheme(preference: ThemePreference, backgroundColor: string): void;
}
