import { z } from 'zod';
import type { Quake } from '../../types/quake';
import { REGIONS } from '../geometry/regions';
import { fetchResponse } from '../http/fetchResponse';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { parseFeed } from './parseFeed';

export const FDSN_QUERY_PATH = '/fdsnws/event/1/query';
export const CATALOG_START_TIME = Date.UTC(1900, 0, 1);
/** USGS allows 500 requests in 5 minutes, which is one in 600 ms. */
export const FDSN_REQUEST_INTERVAL_MS = SECOND_MS;

/** USGS allows 20,000, but parsing a response of that size blocks the event loop. */
const PAGE_SIZE = 1000;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

const pageSchema = z.object({ features: z.array(z.unknown()) });

interface FdsnQuery {
  usgsUrl: string;
  startTime: number;
  endTime: number;
  minMagnitude?: number;
  requestIntervalMs: number;
  signal?: AbortSignal;
}

/** Every quake in the half-open interval [startTime, endTime). */
export interface FdsnPage {
  startTime: number;
  endTime: number;
  quakes: Quake[];
}

function createPageUrl({ usgsUrl, startTime, endTime, minMagnitude }: FdsnQuery): string {
  const { bbox } = REGIONS.hawaii;
  const parameters = new URLSearchParams({
    format: 'geojson',
    orderby: 'time-asc',
    limit: String(PAGE_SIZE),
    starttime: new Date(startTime).toISOString(),
    endtime: new Date(endTime).toISOString(),
    minlatitude: String(bbox.minLat),
    maxlatitude: String(bbox.maxLat),
    minlongitude: String(bbox.minLon),
    maxlongitude: String(bbox.maxLon),
  });
  if (minMagnitude !== undefined) parameters.set('minmagnitude', String(minMagnitude));
  return `${usgsUrl}${FDSN_QUERY_PATH}?${parameters}`;
}

async function fetchPage(query: FdsnQuery): Promise<FdsnPage> {
  const { startTime, signal } = query;
  const requestOptions = { timeoutMs: REQUEST_TIMEOUT_MS, signal };
  const response = await fetchResponse(fetch, createPageUrl(query), requestOptions);
  const body: unknown = await response.json();
  const { quakes } = parseFeed(body);
  const isLastPage = pageSchema.parse(body).features.length < PAGE_SIZE;

  // The limit can fall between simultaneous events, so the last second belongs to the next page.
  const endTime = isLastPage
    ? query.endTime
    : Math.floor(quakes[quakes.length - 1].time / SECOND_MS) * SECOND_MS;
  if (endTime <= startTime)
    throw new Error(`FDSN paging does not advance at startTime ${startTime}`);
  return { startTime, endTime, quakes: quakes.filter(({ time }) => time < endTime) };
}

/**
 * Yields the Hawaii events of the USGS FDSN service in consecutive pages, oldest first. It pages by
 * time, because `offset` skips or repeats events when the catalog changes between requests.
 */
export async function* fetchFdsnPages(query: FdsnQuery): AsyncGenerator<FdsnPage> {
  let page = await fetchPage(query);
  yield page;
  while (page.endTime < query.endTime) {
    await new Promise((resolve) => setTimeout(resolve, query.requestIntervalMs));
    page = await fetchPage({ ...query, startTime: page.endTime });
    yield page;
  }
}
