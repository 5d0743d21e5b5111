import type { FeedId, FeedPeriod, FeedResponse } from '../../types/feed';
import type { Fetch } from '../../types/services';
import { fetchResponse } from '../http/fetchResponse';
import { getServerTime } from '../http/serverTime';
import { HOUR_MS } from '../time/durations';
import { parseFeed } from './parseFeed';

const TIMEOUTS_MS: Record<FeedPeriod, number> = { day: 15_000, week: 45_000, month: 120_000 };
const MAX_GENERATED_LEAD_MS = HOUR_MS;

export async function fetchFeed(
  fetch: Fetch,
  usgsUrl: string,
  feedId: FeedId,
): Promise<FeedResponse & { serverTime: number | null }> {
  const url = `${usgsUrl}/earthquakes/feed/v1.0/summary/${feedId.family}_${feedId.period}.geojson`;
  const response = await fetchResponse(fetch, url, { timeoutMs: TIMEOUTS_MS[feedId.period] });
  const { generated, quakes } = parseFeed(await response.json());
  const serverTime = getServerTime(response);
  // A response from the future would take precedence over every later one.
  if (serverTime !== null && generated > serverTime + MAX_GENERATED_LEAD_MS) {
    throw new Error(`metadata.generated ${generated} is after the response's time ${serverTime}`);
  }
  return { feedId, generated, quakes, serverTime };
}
