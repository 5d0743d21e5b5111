import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../createServerContext';
import { catalogRoutes } from './catalogRoutes';
import { purchaseRoutes } from './purchaseRoutes';

export const ROUTE_PLUGINS: FastifyPluginAsyncZod<ServerContext>[] = [
  catalogRoutes,
  purchaseRoutes,
];
