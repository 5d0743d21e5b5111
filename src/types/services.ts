import type { Billing } from './billing';
import type { Coordinates } from './geometry';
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
  network: NetworkMonitor;
  billing: Billing;
  requestLocation(): Promise<LocationResult>;
  /** ISO 3166 code of the device's region setting. */
  getRegionCode(): string | null;
  /** IANA name of the device's time zone. */
  getTimeZone(): string;
  createUuid(): string;
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  playSelectionHaptic(): void;
  hideSplashScreen(): void;
}
