import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { USGS_URL } from '../../../src/services/http/officialLinks';
import { FDSN_QUERY_PATH } from '../../../src/services/quakes/fetchFdsnPages';
import { parseTime } from '../../../src/services/quakes/parseTime';
import { DAY_MS } from '../../../src/services/time/durations';
import { createUsgsFeature } from './createUsgsFeature';
import type { MockFdsn } from './MockFdsn';

const MAX_EVENT_COUNT = 20_000;

const timeSchema = z.string().transform(parseTime).pipe(z.number());

/** The parameters of the USGS service that the mock implements. Any other is refused. */
const querySchema = z.strictObject({
  format: z.literal('geojson'),
  orderby: z.literal('time-asc'),
  starttime: timeSchema.default(() => Date.now() - 30 * DAY_MS),
  endtime: timeSchema.default(() => Date.now()),
  minlatitude: z.coerce.number().default(-90),
  maxlatitude: z.coerce.number().default(90),
  minlongitude: z.coerce.number().default(-180),
  maxlongitude: z.coerce.number().default(180),
  minmagnitude: z.coerce.number().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_EVENT_COUNT).optional(),
});

export function registerFdsnRoutes(app: FastifyInstance, fdsn: MockFdsn): void {
  app.get(FDSN_QUERY_PATH, (request, reply) => {
    const { data: query, error } = querySchema.safeParse(request.query);
    if (error) return reply.code(400).send(`Error 400: Bad Request\n\n${z.prettifyError(error)}`);
    if (!fdsn.admitRequest(query.starttime)) return reply.code(429).send('Too Many Requests');

    const eventQuery = {
      timeWindow: { start: query.starttime, end: query.endtime },
      bbox: {
        minLat: query.minlatitude,
        maxLat: query.maxlatitude,
        minLon: query.minlongitude,
        maxLon: query.maxlongitude,
      },
      minMagnitude: query.minmagnitude ?? -Infinity,
    };
    const quakes = fdsn.listQuakes(eventQuery, query.limit ?? MAX_EVENT_COUNT + 1);
    if (quakes.length > MAX_EVENT_COUNT) {
      return reply
        .code(400)
        .send(`Error 400: Bad Request\n\nMatching events exceed the limit of ${MAX_EVENT_COUNT}.`);
    }
    return reply.send({
      type: 'FeatureCollection',
      metadata: {
        generated: Date.now(),
        url: USGS_URL + request.url,
        title: 'Simulated earthquakes',
        status: 200,
      },
      features: quakes.map(createUsgsFeature),
    });
  });
}
