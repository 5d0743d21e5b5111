import type { Quake } from './quake';

export type FeedFamily = 'all' | '2.5' | 'significant';

export type FeedPeriod = 'day' | 'week' | 'month';

export interface FeedId {
  family: FeedFamily;
  period: FeedPeriod;
}

export interface FeedResponse {
  /** Null for an FDSN reply, which is authoritative for no time window. */
  feedId: FeedId | null;
  /** When USGS generated the response, by the USGS clock. */
  generated: number;
  quakes: Quake[];
}

/** The time span for which one response listed every quake of its family. */
export interface FeedWindow {
  start: number;
  generated: number;
}

/** The merged responses of one feed family. */
export interface FeedStore {
  quakes: Quake[];
  /** Newest first. */
  windows: FeedWindow[];
}

export type FeedStores = Record<FeedFamily, FeedStore>;
