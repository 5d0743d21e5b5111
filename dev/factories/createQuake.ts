import { getEventPageUrl } from '../../src/services/http/officialLinks';
import { LIVE_SOURCE_ID } from '../../src/services/quakes/parseFeed';
import { HOUR_MS } from '../../src/services/time/durations';
import type { Quake } from '../../src/types/quake';

let nextQuakeNumber = 1;

/** Defaults to a reviewed M2.0 at Kīlauea's summit, one hour ago, with a unique id. */
export function createQuake(overrides: Partial<Quake> = {}): Quake {
  const { id = `test${nextQuakeNumber++}`, time = Date.now() - HOUR_MS } = overrides;
  return {
    id,
    ids: [id],
    time,
    updated: time,
    lat: 19.4,
    lon: -155.28,
    depthKm: 2,
    mag: 2,
    magType: 'ml',
    place: '7 km SW of Volcano, Hawaii',
    url: getEventPageUrl(id),
    type: 'earthquake',
    status: 'reviewed',
    sourceId: LIVE_SOURCE_ID,
    ...overrides,
  };
}

export function createQuakes(
  count: number,
  getOverrides: (index: number) => Partial<Quake> = () => ({}),
): Quake[] {
  return Array.from({ length: count }, (_, index) => createQuake(getOverrides(index)));
}
