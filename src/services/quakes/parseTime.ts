import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { parseNumber } from './featureProperties';

/** `Date.UTC` and dayjs read a year below 100 as 19xx, and a chart's axis rounds years down. */
const MIN_YEAR = 200;
const MIN_TIME = Date.UTC(MIN_YEAR, 0, 1);
const MAX_TIME = Date.UTC(2100, 0, 1);

// ISO 8601, and the variant with slashes and a space that GDAL writes.
const DATE = /(\d{4})[-/]?(0[1-9]|1[0-2])[-/]?(\d\d)/.source;
const CLOCK = /([01]\d|2[0-3]|\d(?=:)):?([0-5]\d)(?::?((?:[0-5]\d|60)(?:\.\d+)?))?/.source;
const ZONE = /(?:Z|UTC|GMT)?(?:([+-])([01]\d):?([0-5]\d)?)?/.source;
const DATE_TIME_PATTERN = new RegExp(`^${DATE}(?:[T ]${CLOCK})? ?${ZONE}$`, 'i');

/** `Date.parse` is unsuitable: it reads a time without a zone as local, and differs by engine. */
function parseDateTime(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hour = 0, minute = 0, second = 0] = match;
  const [zoneSign, zoneHour = 0, zoneMinute = 0] = match.slice(7);
  const dayStart = Date.UTC(Number(year), Number(month) - 1, Number(day));
  if (Number(year) < MIN_YEAR || new Date(dayStart).getUTCDate() !== Number(day)) return null;

  const zoneMinutes = (Number(zoneHour) * 60 + Number(zoneMinute)) * (zoneSign === '-' ? -1 : 1);
  const utcMinutes = Number(hour) * 60 + Number(minute) - zoneMinutes;
  return dayStart + utcMinutes * MINUTE_MS + Number(second) * SECOND_MS;
}

/** Parses epoch milliseconds or ISO 8601 (UTC without a zone) in the years 200 to 2099. */
export function parseTime(value: unknown): number | null {
  const time = parseNumber(value) ?? (typeof value === 'string' ? parseDateTime(value) : null);
  return time !== null && time >= MIN_TIME && time < MAX_TIME ? Math.round(time) : null;
}
