import { parseFeedId } from '../../src/services/quakes/parseFeed';
import type { Quake } from '../../src/types/quake';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { createFeedBody, SUMMARY_PATH } from '../providers/usgs/createFeedBody';

/** Answers every USGS summary feed request from `quakes`. */
export function serveQuakes({ network }: FakeServices, quakes: Quake[]): void {
  network.addRoute(SUMMARY_PATH, ({ path }) => {
    const feedId = parseFeedId(path);
    if (feedId === null) return new Response(null, { status: 404 });
    return Response.json(createFeedBody(feedId, quakes, Date.now()));
  });
}

export function createServicesWithQuakes(quakes: Quake[]): FakeServices {
  const services = createFakeServices();
  serveQuakes(services, quakes);
  return services;
}
