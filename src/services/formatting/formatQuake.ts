import type { Quake } from '../../types/quake';
import type { Units } from '../../types/settings';
import { roundMagnitude } from '../quakes/magnitude';
import { splitPlace } from '../quakes/splitPlace';
import { formatCoordinates, formatDistance } from './formatDistance';
import { formatDecimal } from './formatNumber';
import { formatPlaceName } from './formatPlaceName';

/** Example: `3.4`; an em dash for a null magnitude. */
export function formatMagnitude(mag: number | null): string {
  return mag === null ? '—' : formatDecimal(roundMagnitude(mag));
}

/** Example: `Magnitude 3.4`. */
export function describeMagnitude(mag: number | null): string {
  return mag === null ? 'Unknown magnitude' : `Magnitude ${formatMagnitude(mag)}`;
}

/** Example: `Quarry blast`. Returns null for an ordinary earthquake. */
export function formatEventType(type: string): string | null {
  if (type === '' || type.toLowerCase() === 'earthquake') return null;
  return type[0].toUpperCase() + type.slice(1);
}

/** Returns the place text in `units`, or the coordinates of a quake that has none. */
export function formatPlace(quake: Pick<Quake, 'place' | 'lat' | 'lon'>, units: Units): string {
  if (quake.place === '') return formatCoordinates(quake);
  const { offset, name } = splitPlace(quake.place);
  const placeName = formatPlaceName(name);
  if (offset === null) return placeName;
  if (offset.distanceKm === 0) return `Near ${placeName}`;
  return `${formatDistance(offset.distanceKm, units)} ${offset.direction} of ${placeName}`;
}
