import type { Quake } from '../../types/quake';
import {
  getMember,
  parseNumber,
  parseText,
  readFeatureProperties,
  type FeatureProperties,
} from './featureProperties';
import { MAX_MAGNITUDE, MIN_MAGNITUDE } from './magnitude';
import { parseDateAndTime, parseTime } from './parseTime';

/** The part of a feature that is missing or invalid. */
export type SkipReason = 'geometry' | 'coordinates' | 'axisOrder' | 'magnitude' | 'time';

type Hypocenter = Pick<Quake, 'lat' | 'lon' | 'depthKm'>;

function readHypocenter(geometry: unknown, properties: FeatureProperties): Hypocenter | SkipReason {
  const coordinates = getMember(geometry, 'coordinates');
  const isPoint = parseText(getMember(geometry, 'type')).toLowerCase() === 'point';
  if (!isPoint || !Array.isArray(coordinates)) return 'geometry';

  const lon = parseNumber(coordinates[0]);
  const lat = parseNumber(coordinates[1]);
  if (lon === null || lat === null || Math.abs(lon) > 360) return 'coordinates';
  if (Math.abs(lat) > 90) {
    return Math.abs(lon) <= 90 && Math.abs(lat) <= 360 ? 'axisOrder' : 'coordinates';
  }
  if (lon !== lat && lon === parseNumber(properties.lat ?? properties.latitude)) return 'axisOrder';

  return {
    lat,
    // Catalogs that span the antimeridian continue past 180 degrees.
    lon: Math.abs(lon) > 180 ? lon - 360 * Math.sign(lon) : lon,
    // The property takes precedence because EMSC negates the third coordinate.
    depthKm: parseNumber(properties.depthkm ?? properties.depth) ?? parseNumber(coordinates[2]),
  };
}

function readMagnitude(properties: FeatureProperties): number | null {
  const mag = parseNumber(properties.mag) ?? parseNumber(properties.magnitude);
  return mag !== null && mag >= MIN_MAGNITUDE && mag <= MAX_MAGNITUDE ? mag : null;
}

function readOriginTime(properties: FeatureProperties): number | null {
  const { time, origintime, timestamp, datetime, date } = properties;
  return (
    parseTime(time) ??
    parseTime(origintime) ??
    parseTime(timestamp) ??
    parseTime(datetime) ??
    parseDateAndTime(date, parseText(time ?? origintime))
  );
}

/** Converts one GeoJSON feature. A schema library is too slow for 300,000 calls without a JIT. */
export function parseQuakeFeature(
  feature: unknown,
  sourceId: string,
  options?: { isMagnitudeRequired: boolean },
): Quake | SkipReason {
  const properties = readFeatureProperties(feature);
  const hypocenter = readHypocenter(getMember(feature, 'geometry'), properties);
  if (typeof hypocenter === 'string') return hypocenter;
  const mag = readMagnitude(properties);
  if (mag === null && options?.isMagnitudeRequired) return 'magnitude';
  const time = readOriginTime(properties);
  if (time === null) return 'time';

  const { place, locality, location, flynnregion, region } = properties;
  // GIS tools put a row number in the feature's `id`, and keep the event's id as a property.
  const id = parseText(
    properties.id ?? properties.eventid ?? properties.publicid ?? getMember(feature, 'id'),
  );
  const aliases = parseText(properties.ids)
    .split(',')
    .filter((alias) => alias !== '' && alias !== id);
  return {
    id,
    ids: [id, ...aliases],
    time,
    updated: parseTime(properties.updated) ?? time,
    lat: hypocenter.lat,
    lon: hypocenter.lon,
    depthKm: hypocenter.depthKm,
    mag,
    magType: parseText(properties.magtype ?? properties.magnitudetype),
    place: parseText(place ?? locality ?? location ?? flynnregion ?? region),
    url: parseText(properties.url),
    type: parseText(properties.type),
    status: parseText(properties.status),
    sourceId,
  };
}
