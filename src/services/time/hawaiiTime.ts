import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { HOUR_MS } from './durations';

dayjs.extend(utc);

/** HST is UTC-10 all year. A fixed offset avoids dayjs's timezone plugin, which fails on Hermes. */
export const HST_OFFSET_MS = -10 * HOUR_MS;

/** Returns a UTC-mode date whose calendar fields are those of `time` in HST. */
export function convertToHst(time: number): Dayjs {
  return dayjs.utc(time + HST_OFFSET_MS);
}

/** Returns the epoch time of an HST date: a `convertToHst` result, or ISO 8601 without a zone. */
export function convertFromHst(hstDate: Dayjs | string): number {
  return dayjs.utc(hstDate).valueOf() - HST_OFFSET_MS;
}
