import type { Quake } from '../../types/quake';
import { MAX_MAGNITUDE, MIN_MAGNITUDE } from './magnitude';

/** The part of a feature that is missing or invalid. */
export type SkipReason = 'geometry' | 'time';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function readNumber(value: unknown, min = -Infinity, max = Infinity): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

function readText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/** Converts one GeoJSON feature. A schema library is too slow for 300,000 calls without a JIT. */
export function parseQuakeFeature(feature: unknown, sourceId: string): Quake | SkipReason {
  if (!isObject(feature) || !isObject(feature.geometry)) return 'geometry';
  const { type, coordinates } = feature.geometry;
  if (type !== 'Point' || !Array.isArray(coordinates)) return 'geometry';
  const lon = readNumber(coordinates[0], -180, 180);
  const lat = readNumber(coordinates[1], -90, 90);
  if (lon === null || lat === null) return 'geometry';

  const properties = isObject(feature.properties) ? feature.properties : {};
  const time = readNumber(properties.time);
  if (time === null) return 'time';

  const id = readText(feature.id);
  const aliases = readText(properties.ids)
    .split(',')
    .filter((alias) => alias !== '' && alias !== id);
  return {
    id,
    ids: [id, ...aliases],
    time,
    updated: readNumber(properties.updated) ?? time,
    lat,
    lon,
    depthKm: readNumber(coordinates[2]),
    mag: readNumber(properties.mag, MIN_MAGNITUDE, MAX_MAGNITUDE),
    magType: readText(properties.magType),
    place: readText(properties.place),
    url: readText(properties.url),
    type: readText(properties.type),
    status: readText(properties.status),
    sourceId,
  };
}
