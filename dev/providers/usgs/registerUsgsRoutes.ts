import type { FastifyInstance } from 'fastify';
import { FEED_PERIODS_MS } from '../../../src/services/quakes/feedWindows';
import { parseFeedId } from '../../../src/services/quakes/parseFeed';
import { MINUTE_MS, SECOND_MS } from '../../../src/services/time/durations';
import { createFeedBody, SUMMARY_PATH } from './createFeedBody';
import { createUsgsFeature } from './createUsgsFeature';
import type { MockUsgs } from './MockUsgs';
import { SEISMIC_ZONES } from './seismicZones';
import { simulateSwarm } from './simulateHawaiiQuakes';
import { simulateQuake } from './simulateQuake';

const DEFAULT_SIMULATED_MAGNITUDE = 4.2;

export function registerUsgsRoutes(app: FastifyInstance, usgs: MockUsgs): void {
  app.get(`${SUMMARY_PATH}/:filename`, (request, reply) => {
    const feedId = parseFeedId(request.url);
    if (feedId === null) return reply.code(404).type('text/plain').send('404 File Not Found');
    const now = Date.now();
    return reply
      .header('Cache-Control', 'public, max-age=60')
      .header('Last-Modified', new Date(now).toUTCString())
      .header('Expires', new Date(now + MINUTE_MS).toUTCString())
      .send(createFeedBody(feedId, usgs.listQuakes(now, FEED_PERIODS_MS[feedId.period]), now));
  });

  app.get<{ Params: { quakeId: string } }>(
    '/earthquakes/feed/v1.0/detail/:quakeId.geojson',
    (request, reply) => {
      const quake = usgs
        .listQuakes(Date.now())
        .find(({ ids }) => ids.includes(request.params.quakeId));
      return quake ? reply.send(createUsgsFeature(quake)) : reply.code(404).send('Not Found');
    },
  );

  app.post<{ Querystring: { mag?: string } }>('/simulate/quake', (request) => {
    const time = Date.now();
    const quake = simulateQuake(SEISMIC_ZONES.southFlank, Math.random, {
      id: `hv${time}`,
      time,
      mag: Number(request.query.mag ?? DEFAULT_SIMULATED_MAGNITUDE),
      status: 'automatic',
    });
    usgs.addQuakes([quake]);
    return { message: `Added an M${quake.mag} ${quake.place}` };
  });

  app.post('/simulate/swarm', () => {
    const now = Date.now();
    const quakes = simulateSwarm(SEISMIC_ZONES.maunaLoa, { start: now - SECOND_MS, end: now });
    usgs.addQuakes(quakes);
    return { message: `Added ${quakes.length} quakes at Mauna Loa's summit` };
  });
}
