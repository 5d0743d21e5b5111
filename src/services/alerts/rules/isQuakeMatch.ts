import type { AlertCriteria } from '../../../types/alertRule';
import type { Coordinates } from '../../../types/geometry';
import type { Quake } from '../../../types/quake';
import { computeDistanceKm } from '../../geometry/greatCircle';
import { isInRegion } from '../../geometry/regions';
import { isMagnitudeAtLeast } from '../../quakes/magnitude';

function hasMinMagnitude(quake: Quake, minMag: number | undefined): boolean {
  return minMag === undefined || isMagnitudeAtLeast(quake.mag, minMag);
}

export function isQuakeMatch(
  quake: Quake,
  criteria: AlertCriteria,
  homePoint: Coordinates | null,
): boolean {
  switch (criteria.type) {
    case 'mag':
      return hasMinMagnitude(quake, criteria.minMag) && isInRegion(quake, criteria.region);
    case 'depth':
      return (
        quake.depthKm !== null &&
        quake.depthKm <= criteria.maxDepthKm &&
        hasMinMagnitude(quake, criteria.minMag) &&
        isInRegion(quake, criteria.region)
      );
    case 'proximity':
      return (
        homePoint !== null &&
        hasMinMagnitude(quake, criteria.minMag) &&
        computeDistanceKm(homePoint, quake) <= criteria.radiusKm
      );
    default:
      return false;
  }
}
