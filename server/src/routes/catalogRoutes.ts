import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { CATALOG_LENGTH_HEADER, CATALOG_PATH } from '../../../src/services/historic/catalogApi';
import type { ServerContext } from '../createServerContext';
import {
  findCatalogVersion,
  readCatalogFile,
  type CatalogFile,
} from '../database/catalogRepository';

const RETRY_AFTER_SECONDS = 300;

const headersSchema = z.looseObject({ 'if-none-match': z.string().optional() });

export const catalogRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { database }) => {
  let cachedFile: CatalogFile | undefined;

  app.get(CATALOG_PATH, { schema: { headers: headersSchema } }, async (request, reply) => {
    const version = await findCatalogVersion(database);
    if (!version) {
      return reply
        .code(503)
        .header('Retry-After', RETRY_AFTER_SECONDS)
        .send({ message: 'The catalog file is not published yet' });
    }

    reply.header('Cache-Control', 'public, no-cache');
    if (request.headers['if-none-match']?.includes(version.etag)) {
      return reply.code(304).header('ETag', version.etag).send();
    }
    if (cachedFile?.etag !== version.etag) cachedFile = await readCatalogFile(database);
    return reply
      .type('application/octet-stream')
      .header('Content-Encoding', 'gzip')
      .header('ETag', cachedFile.etag)
      .header(CATALOG_LENGTH_HEADER, cachedFile.uncompressedLength)
      .send(cachedFile.gzipContent);
  });
};
