import type { BoundingBox } from './geometry';

export type RegionId = 'hawaii' | 'bigIsland' | 'bigIslandLoihi' | 'world';

export interface Region {
  id: RegionId;
  label: string;
  shortLabel: string;
  bbox: BoundingBox;
  excludedBbox?: BoundingBox;
}

/** A range that counts back from an anchor time. */
export type RelativeRangeId = 'h24' | 'd7' | 'd30';

/** Inclusive bounds in epoch milliseconds. */
export interface TimeWindow {
  start: number;
  end: number;
}

/** `all` and a custom `TimeWindow` apply to historic sources only. */
export type TimeRange = RelativeRangeId | 'all' | TimeWindow;

export interface Filter {
  region: RegionId;
  range: TimeRange;
  /** The search text as typed; `parseSearchQuery` derives the minimum magnitude from it. */
  query: string;
}

export interface LiveFilter extends Filter {
  range: RelativeRangeId;
}

export interface SearchCriteria {
  minMag: number | null;
  /** Normalized words that must all occur in the place name. */
  placeTerms: string[];
}
