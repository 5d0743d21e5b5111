import type { FeedId, FeedPeriod, FeedResponse } from '../../types/feed';
import type { Fetch } from '../../types/services';
import { fetchResponse } from '../http/fetchResponse';
import { parseFeed } from './parseFeed';

const TIMEOUTS_MS: Record<FeedPeriod, number> = { day: 15_000, week: 45_000, month: 120_000 };

export async function fetchFeed(
  fetch: Fetch,
  usgsUrl: string,
  { family, period }: FeedId,
): Promise<FeedResponse> {
  const url = `${usgsUrl}/earthquakes/feed/v1.0/summary/${family}_${period}.geojson`;
  const response = await fetchResponse(fetch, url, { timeoutMs: TIMEOUTS_MS[period] });
  return { ...parseFeed(await response.json()), feedId: { family, period } };
}
