import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  formatAge,
  formatDateTime,
  formatDeviceTime,
  formatRecentTime,
  formatUtcDateTime,
} from './formatTime';

const TIME = Date.UTC(2024, 1, 9, 20, 6, 31);

it('formats a time in HST', () => {
  expect(formatDateTime(TIME)).toBe('Feb 9, 2024, 10:06 AM HST');
});

it('formats a time in UTC', () => {
  expect(formatUtcDateTime(TIME)).toBe('Feb 9, 2024, 20:06:31');
});

it.each([
  [13, '10:06 AM HST'],
  [14, 'Feb 9, 10:06 AM HST'],
])('adds the date only after midnight HST: %i hours later it is %p', (ageHours, expectedText) => {
  expect(formatRecentTime(TIME, TIME + ageHours * HOUR_MS)).toBe(expectedText);
});

it.each([
  [-MINUTE_MS, 'just now'],
  [12 * MINUTE_MS, '12 min ago'],
  [6.5 * HOUR_MS, '6 h ago'],
  [2 * DAY_MS, '2 d ago'],
  [8 * DAY_MS, 'Feb 9, 2024'],
])('formats an age of %i ms as %p', (ageMs, expectedText) => {
  expect(formatAge(TIME, TIME + ageMs)).toBe(expectedText);
});

it('formats the device time of another zone', () => {
  expect(formatDeviceTime(TIME, 'America/New_York')).toMatch(/^Feb 9, 3:06\sPM EST$/);
});

it('has no separate device time in Hawaii', () => {
  expect(formatDeviceTime(TIME, 'Pacific/Honolulu')).toBeNull();
});
