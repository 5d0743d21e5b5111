import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { parseNumber, parseText } from './featureProperties';

/** `Date.UTC` and dayjs read a year below 100 as 19xx, and a chart's axis rounds years down. */
const MIN_YEAR = 200;
const MIN_TIME = Date.UTC(MIN_YEAR, 0, 1);
const MAX_TIME = Date.UTC(2100, 0, 1);

// ISO 8601, and the variant with slashes and a space that GDAL writes.
const DATE = /(\d{4})[-/]?(0[1-9]|1[0-2])[-/]?(\d\d)/.source;
const CLOCK = /([01]\d|2[0-3]|\d(?=:)):?([0-5]\d)(?::?((?:[0-5]\d|60)(?:[.,]\d+)?))?/.source;
const ZONE = /(?:Z|UTC|GMT)?(?:([+-])([01]\d):?([0-5]\d)?)?/.source;
const DATE_TIME_PATTERN = new RegExp(`^${DATE}(?:[T ]${CLOCK})? ?${ZONE}$`, 'i');
const MIDNIGHT_PATTERN = /^(\d{4}[-/]?\d\d[-/]?\d\d)(?:[T ][0:.]+)?([+-][\d:]+)?$/;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** `Date.parse` is unsuitable: it reads a time without a zone as local, and differs by engine. */
function parseDateTime(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hour = 0, minute = 0, second = '0'] = match;
  const [zoneSign, zoneHour = 0, zoneMinute = 0] = match.slice(7);
  const dayStart = Date.UTC(Number(year), Number(month) - 1, Number(day));
  if (Number(year) < MIN_YEAR || new Date(dayStart).getUTCDate() !== Number(day)) return null;

  const zoneMinutes = (Number(zoneHour) * 60 + Number(zoneMinute)) * (zoneSign === '-' ? -1 : 1);
  const utcMinutes = Number(hour) * 60 + Number(minute) - zoneMinutes;
  return dayStart + utcMinutes * MINUTE_MS + Number(second.replace(',', '.')) * SECOND_MS;
}

/** Parses epoch milliseconds or ISO 8601 (UTC without a zone) in the years 200 to 2099. */
export function parseTime(value: unknown): number | null {
  const time = parseNumber(value) ?? (typeof value === 'string' ? parseDateTime(value) : null);
  return time !== null && time >= MIN_TIME && time < MAX_TIME ? Math.round(time) : null;
}

/** Returns `timeOfDay` on `date`, in the zone of `date`, or `date` itself if it is not a midnight. */
export function parseDateAndTime(date: unknown, timeOfDay: string): number | null {
  const dateTime = parseTime(date);
  if (dateTime === null || timeOfDay === '') return dateTime;
  const isUtcMidnight = dateTime % DAY_MS === 0;
  const dateText = isUtcMidnight
    ? new Date(dateTime).toISOString().slice(0, ISO_DATE_LENGTH)
    : parseText(date);
  const match = MIDNIGHT_PATTERN.exec(dateText);
  if (!match) return dateTime;
  const [, day, zone = ''] = match;
  return parseTime(`${day}T${timeOfDay}${zone}`);
}
