import type { Swarm } from '../../types/quake';
import { formatCoordinates } from '../formatting/formatDistance';
import { formatCount } from '../formatting/formatNumber';
import { formatMagnitude } from '../formatting/formatQuake';
import { findNearestLandmark } from '../geometry/findNearestLandmark';
import { isInRegion } from '../geometry/regions';
import { HOUR_MS } from '../time/durations';

/** The approximate base of the crust under Kīlauea. */
const MIN_DEEP_DEPTH_KM = 13;

function describeDepthClass(medianDepthKm: number | null): string {
  if (medianDepthKm === null) return 'Swarm';
  return medianDepthKm >= MIN_DEEP_DEPTH_KM ? 'Deep swarm' : 'Shallow swarm';
}

/** Example: `Deep swarm near Pāhala` and `48 quakes in 6 hours, up to M5.9`. */
export function describeSwarm(swarm: Swarm): { title: string; summary: string } {
  const centroid = { lat: swarm.centroidLat, lon: swarm.centroidLon };
  const area = isInRegion(centroid, 'hawaii')
    ? findNearestLandmark(centroid).name
    : formatCoordinates(centroid);
  const hourCount = Math.max(1, Math.ceil((swarm.end - swarm.start) / HOUR_MS));
  const magnitudeText = swarm.maxMag === null ? '' : `, up to M${formatMagnitude(swarm.maxMag)}`;
  return {
    title: `${describeDepthClass(swarm.medianDepthKm)} near ${area}`,
    summary: `${formatCount(swarm.count, 'quake')} in ${formatCount(hourCount, 'hour')}${magnitudeText}`,
  };
}
