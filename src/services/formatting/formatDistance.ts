import type { Coordinates } from '../../types/geometry';
import type { Units } from '../../types/settings';
import { formatDecimal, formatInteger } from './formatNumber';

const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

export function convertFromKm(distanceKm: number, units: Units): number {
  return distanceKm / KM_PER_UNIT[units];
}

export function convertToKm(distance: number, units: Units): number {
  return distance * KM_PER_UNIT[units];
}

/** Example: `38 km`. A nonzero distance below one unit keeps one decimal. */
export function formatDistance(distanceKm: number, units: Units): string {
  const distance = convertFromKm(distanceKm, units);
  const isFraction = distance > 0 && distance < 0.95;
  return `${isFraction ? formatDecimal(distance) : formatInteger(distance)} ${units}`;
}

/** Formats the absolute value of `depthKm`. Example: `31.1 km`. */
export function formatDepthValue(depthKm: number, units: Units): string {
  return `${formatDecimal(convertFromKm(Math.abs(depthKm), units))} ${units}`;
}

/** Example: `31.1 km deep`, `0.8 km above sea level`. */
export function formatDepth(depthKm: number | null, units: Units): string {
  if (depthKm === null) return 'depth unknown';
  return `${formatDepthValue(depthKm, units)} ${depthKm < 0 ? 'above sea level' : 'deep'}`;
}

/** Example: `19.187° N, 155.493° W`. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latText = `${Math.abs(lat).toFixed(3)}° ${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon).toFixed(3)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lonText}`;
}

/** Returns the nearest of eight compass points for `bearingDegrees` in [0, 360). */
export function formatBearing(bearingDegrees: number): string {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}
