import { formatClockTime, isInQuietHours } from './quietHours';

const NIGHT = { quietStart: '22:00', quietEnd: '06:00' };
const AFTERNOON = { quietStart: '13:00', quietEnd: '15:00' };

it.each([
  [NIGHT, '21:59', false],
  [NIGHT, '22:00', true],
  [NIGHT, '00:00', true],
  [NIGHT, '05:59', true],
  [NIGHT, '06:00', false],
  [AFTERNOON, '14:00', true],
  [AFTERNOON, '00:30', false],
])('tests %j at %s', (quietHours, clockTime, expected) => {
  const time = Date.parse(`2026-02-09T${clockTime}-10:00`);

  expect(isInQuietHours(quietHours, time, 'Pacific/Honolulu')).toBe(expected);
});

it.each([
  ['2026-01-15T05:30Z', false],
  ['2026-07-15T05:30Z', true],
])('follows the daylight saving time of the device at %s', (isoTime, expected) => {
  expect(isInQuietHours(NIGHT, Date.parse(isoTime), 'America/Los_Angeles')).toBe(expected);
});

it.each([
  ['00:00', '12 AM'],
  ['12:05', '12:05 PM'],
  ['22:00', '10 PM'],
])('formats %s as %s', (clockTime, expectedText) => {
  expect(formatClockTime(clockTime)).toBe(expectedText);
});
