import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { convertToHst, HST_OFFSET_MS } from '../time/hawaiiTime';

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

/** Formats `time` in HST with a dayjs `template`. */
export function formatHst(time: number, template: string): string {
  return convertToHst(time).format(template);
}

/** Example: `Feb 9, 2024`. */
export function formatDate(time: number): string {
  return formatHst(time, 'MMM D, YYYY');
}

/** Example: `Feb 9, 2024, 10:06 AM HST`. */
export function formatDateTime(time: number): string {
  return formatHst(time, 'MMM D, YYYY, h:mm A [HST]');
}

/** Example: `Feb 9, 2024, 20:06:31`. */
export function formatUtcDateTime(time: number): string {
  return formatHst(time - HST_OFFSET_MS, 'MMM D, YYYY, HH:mm:ss');
}

/** Formats the HST time of day, preceded by the date unless it is the date of `now`. */
export function formatRecentTime(time: number, now: number, clockTemplate = 'h:mm A'): string {
  const isToday = convertToHst(time).isSame(convertToHst(now), 'day');
  return formatHst(time, `${isToday ? '' : 'MMM D, '}${clockTemplate} [HST]`);
}

/** Example: `12 min ago`. Returns the date for a time more than a week before `now`. */
export function formatAge(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  if (ageMs < MAX_RELATIVE_AGE_MS) return `${Math.floor(ageMs / DAY_MS)} d ago`;
  return formatDate(time);
}

function formatInTimeZone(time: number, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat('en-US', {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    ...options,
  }).format(time);
}

/** Formats `time` in the IANA zone `timeZone`, or returns null if clocks there read as in Hawaii. */
export function formatDeviceTime(time: number, timeZone: string): string | null {
  const hawaiiText = formatInTimeZone(time, { timeZone: 'Pacific/Honolulu' });
  if (formatInTimeZone(time, { timeZone }) === hawaiiText) return null;
  return formatInTimeZone(time, { timeZone, timeZoneName: 'short' });
}
