import type { QuietHours } from '../../../types/alertRule';
import { isMagnitudeAtLeast } from '../../quakes/magnitude';

export const QUIET_OVERRIDE_MAGNITUDE = 5;

/** Constructing a format costs far more than using one. */
const clockFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns `HH:mm`, which sorts by time of day. */
function getClockTime(time: number, timeZone: string): string {
  const format =
    clockFormatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    });
  clockFormatByTimeZone.set(timeZone, format);
  return format.format(time);
}

export function isInQuietHours(
  { quietStart, quietEnd }: QuietHours,
  time: number,
  timeZone: string,
): boolean {
  if (quietStart === undefined || quietEnd === undefined) return false;
  const clockTime = getClockTime(time, timeZone);
  return quietStart <= quietEnd
    ? clockTime >= quietStart && clockTime < quietEnd
    : clockTime >= quietStart || clockTime < quietEnd;
}

export function isQuietOverridden({ hasQuietOverride }: QuietHours, mag: number | null): boolean {
  return hasQuietOverride === true && isMagnitudeAtLeast(mag, QUIET_OVERRIDE_MAGNITUDE);
}

/** Example: `10 PM` for `22:00`, and `6:30 AM` for `06:30`. */
export function formatClockTime(clockTime: string): string {
  const [hourText, minuteText] = clockTime.split(':');
  const hour = Number(hourText);
  const minuteSuffix = minuteText === '00' ? '' : `:${minuteText}`;
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Example: `Los Angeles` for `America/Los_Angeles`. */
export function formatTimeZone(timeZone: string): string {
  if (timeZone === 'Pacific/Honolulu') return 'Hawaiʻi';
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
