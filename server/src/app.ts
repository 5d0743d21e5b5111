import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MINUTE_MS, SECOND_MS } from '../../src/services/time/durations';
import type { ServerContext } from './createServerContext';
import { LOG_SERIALIZERS } from './logSerializers';
import { handleRequestError } from './routes/handleRequestError';
import { ROUTE_PLUGINS } from './routes/routePlugins';

const BODY_LIMIT_BYTES = 256 * 1024;
/** The time that a client has to send its whole request. */
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const IDLE_CONNECTION_TIMEOUT_MS = 75 * SECOND_MS;

export function createApp(context: ServerContext): FastifyInstance {
  const { config, logger } = context;
  const loggerInstance: FastifyBaseLogger = logger.child({}, { serializers: LOG_SERIALIZERS });
  const app = Fastify({
    loggerInstance,
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleRequestError);
  // The default handler logs the requested URL.
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not found' }));
  app.register(rateLimit, { max: config.RATE_LIMIT_PER_MINUTE, timeWindow: MINUTE_MS });
  for (const plugin of ROUTE_PLUGINS) app.register(plugin, context);
  return app;
}
