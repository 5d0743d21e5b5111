import type { Swarm } from '../../types/quake';
import { formatCoordinates } from '../formatting/formatDistance';
import { formatCount } from '../formatting/formatNumber';
import { formatMagnitude } from '../formatting/formatQuake';
import { findNearestLandmark } from '../geometry/findNearestLandmark';
import { isInRegion } from '../geometry/regions';
import { HOUR_MS } from '../time/durations';
import { MIN_SWARM_QUAKE_COUNT } from './detectSwarms';

/** The approximate base of the crust under Kīlauea. */
const MIN_DEEP_DEPTH_KM = 13;

function describeDepthClass(medianDepthKm: number | null): string {
  if (medianDepthKm === null) return 'Swarm';
  return medianDepthKm >= MIN_DEEP_DEPTH_KM ? 'Deep swarm' : 'Shallow swarm';
}

function describeRate({ count, start, end }: Swarm): string {
  const quakeText = formatCount(count, 'quake');
  if (count < MIN_SWARM_QUAKE_COUNT) return `Slowing: ${quakeText} in the last day`;
  return `${quakeText} in ${formatCount(Math.max(1, Math.ceil((end - start) / HOUR_MS)), 'hour')}`;
}

/** Example: `Deep swarm near Pāhala` and `48 quakes in 6 hours, up to M5.9`. */
export function describeSwarm(swarm: Swarm): { title: string; summary: string } {
  const centroid = { lat: swarm.centroidLat, lon: swarm.centroidLon };
  const area = isInRegion(centroid, 'hawaii')
    ? findNearestLandmark(centroid).name
    : formatCoordinates(centroid);
  const magnitudeText = swarm.maxMag === null ? '' : `, up to M${formatMagnitude(swarm.maxMag)}`;
  return {
    title: `${describeDepthClass(swarm.medianDepthKm)} near ${area}`,
    summary: describeRate(swarm) + magnitudeText,
  };
}
