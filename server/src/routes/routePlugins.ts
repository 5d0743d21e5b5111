import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../createServerContext';

export const ROUTE_PLUGINS: FastifyPluginAsyncZod<ServerContext>[] = [];
