import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerContext } from './createServerContext';
import { ROUTE_PLUGINS } from './routes/routePlugins';

export function createApp(context: ServerContext): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({ loggerInstance, trustProxy: context.config.TRUSTED_PROXIES });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  for (const plugin of ROUTE_PLUGINS) app.register(plugin, context);
  return app;
}
