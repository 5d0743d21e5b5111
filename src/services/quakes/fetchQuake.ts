import type { Quake } from '../../types/quake';
import type { Fetch } from '../../types/services';
import { fetchResponse, HttpError } from '../http/fetchResponse';
import { LIVE_SOURCE_ID } from './parseFeed';
import { parseQuakeFeature } from './parseQuakeFeature';

/** USGS answers 404 for an unknown event and 409 for a deleted one. */
const MISSING_EVENT_STATUSES = [404, 409];

/** Fetches one event by any of its ids. Resolves to null if USGS does not list it. */
export async function fetchQuake(
  fetch: Fetch,
  usgsUrl: string,
  quakeId: string,
): Promise<Quake | null> {
  const url = `${usgsUrl}/earthquakes/feed/v1.0/detail/${encodeURIComponent(quakeId)}.geojson`;
  try {
    const response = await fetchResponse(fetch, url);
    const quake = parseQuakeFeature(await response.json(), LIVE_SOURCE_ID);
    if (typeof quake === 'string') throw new Error(`Event ${quakeId} has an invalid ${quake}`);
    return quake.status === 'deleted' ? null : quake;
  } catch (error) {
    if (error instanceof HttpError && MISSING_EVENT_STATUSES.includes(error.status)) return null;
    throw error;
  }
}
