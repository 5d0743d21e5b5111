import fc from 'fast-check';
import { parseTime } from './parseTime';

it.each([
  1525473174000,
  '1525473174000',
  '2018-05-04T22:32:54Z',
  '2018-05-04T22:32:54',
  '2018-05-04 22:32:54 UTC',
  '2018-05-04T12:32:54-10:00',
  '2018-05-05T04:17:54+0545',
  '2018/05/04 22:32:54+00',
  '20180504T223254Z',
  '2018-05-04T22:32:53.999998',
  '2018-05-04T22:32:53,9999Z',
])('reads %p as 22:32:54 UTC on May 4, 2018', (value) => {
  expect(parseTime(value)).toBe(Date.UTC(2018, 4, 4, 22, 32, 54));
});

it('reads a date alone as midnight UTC', () => {
  expect(parseTime('1868-04-03')).toBe(Date.UTC(1868, 3, 3));
});

it('agrees with Date for any ISO 8601 time in its range', () => {
  const bounds = { min: new Date('0200-01-01'), max: new Date('2099-12-31'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(bounds), (date) => parseTime(date.toISOString()) === date.getTime()),
    { seed: 1 },
  );
});

it.each([
  ['an ambiguous day and month', '04/05/2018'],
  ['a day that the month lacks', '2018-02-30'],
  ['an impossible hour', '2018-05-04T25:00:00'],
  ['a named time zone', '2018-05-04 12:32:54 HST'],
  ['a 12-hour clock', '2018-05-04 10:32 PM'],
  ['a time of day alone', '22:32:54'],
  ['a placeholder year', '0001-01-01T00:00:00'],
  ['epoch microseconds', 1525473174000000],
  ['an empty string', ''],
  ['a boolean', true],
])('refuses %s', (_description, value) => {
  expect(parseTime(value)).toBeNull();
});
