import { MINUTE_MS, SECOND_MS } from '../time/durations';

/** A smaller difference can be caused by HTTP caches and the transfer itself. */
const MIN_CLOCK_ERROR_MS = 3 * MINUTE_MS;

/** Returns the sender's current time from the Date and Age headers, or null without them. */
export function getServerTime({ headers }: Response): number | null {
  const serverTime = Date.parse(headers.get('date') ?? '') + Number(headers.get('age')) * SECOND_MS;
  return Number.isNaN(serverTime) ? null : serverTime;
}

export function computeClockOffsetMs(serverTime: number | null, deviceTime: number): number {
  const offsetMs = (serverTime ?? deviceTime) - deviceTime;
  return Math.abs(offsetMs) < MIN_CLOCK_ERROR_MS ? 0 : offsetMs;
}
