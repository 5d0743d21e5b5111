import type { Coordinates } from './geometry';

/** Times are epoch milliseconds. A text field that the source omits is the empty string. */
export interface Quake extends Coordinates {
  id: string;
  /** Every id that a network has assigned to the event, `id` included. */
  ids: string[];
  time: number;
  updated: number;
  /** Below sea level; negative above it; null when unknown. */
  depthKm: number | null;
  mag: number | null;
  magType: string;
  place: string;
  url: string;
  /** The USGS event type, such as `earthquake` or `volcanic eruption`. */
  type: string;
  /** The USGS review status: `automatic` or `reviewed`. */
  status: string;
  sourceId: string;
}

export interface QuakeStatistics {
  count: number;
  /** Rounded to one decimal; null when no quake has a magnitude. */
  averageMagnitude: number | null;
  maxMagnitude: number | null;
}

/** The fields other than `id` describe the swarm's quakes of the last 24 hours. */
export interface Swarm {
  id: string;
  centroidLat: number;
  centroidLon: number;
  count: number;
  start: number;
  end: number;
  maxMag: number | null;
  medianDepthKm: number | null;
  quakeIds: string[];
}
