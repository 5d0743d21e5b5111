import etag from '@fastify/etag';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../createServerContext';
import { readImage } from '../database/imageRepository';
import { createReportCache, type ReportReader } from '../reports/createReportCache';
import { readCameraReport } from '../reports/readCameraReport';
import { readNewsReport } from '../reports/readNewsReport';
import { readStatusReport } from '../reports/readStatusReport';
import { readTiltReport } from '../reports/readTiltReport';

const SHORT_CACHE_CONTROL = 'public, max-age=15';
const VERSIONED_CACHE_CONTROL = 'public, max-age=604800, immutable';

const REPORT_READERS: Record<string, ReportReader> = {
  '/status': readStatusReport,
  '/news': readNewsReport,
  '/tilt': readTiltReport,
  '/cameras': readCameraReport,
};

const imageRequestSchema = {
  params: z.object({ filename: z.string().regex(/^[\w.-]+$/) }),
  querystring: z.object({ v: z.string().optional() }),
};

/** Serves what the jobs have stored. No request reaches a provider. */
export const observatoryRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  await app.register(etag);

  for (const [path, readReport] of Object.entries(REPORT_READERS)) {
    const getReport = createReportCache(context, readReport);
    app.get(path, async (request, reply) => {
      const report = await getReport();
      if (!report) {
        return reply
          .code(503)
          .header('Retry-After', 30)
          .send({ message: `${path} has no data yet` });
      }
      reply.type('application/json; charset=utf-8').headers({
        ETag: report.etag,
        'Cache-Control': SHORT_CACHE_CONTROL,
        Vary: 'Accept-Encoding',
      });
      if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(report.json);
      return reply.header('Content-Encoding', 'gzip').send(report.gzippedJson);
    });
  }

  app.get('/images/:filename', { schema: imageRequestSchema }, async (request, reply) => {
    const image = await readImage(context.database, request.params.filename);
    if (!image) return reply.callNotFound();
    const cacheControl =
      request.query.v === image.hash ? VERSIONED_CACHE_CONTROL : SHORT_CACHE_CONTROL;
    return reply
      .type(image.content_type)
      .headers({ ETag: `"${image.hash}"`, 'Cache-Control': cacheControl })
      .send(image.bytes);
  });
};
