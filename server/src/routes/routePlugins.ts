import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../createServerContext';
import { catalogRoutes } from './catalogRoutes';

export const ROUTE_PLUGINS: FastifyPluginAsyncZod<ServerContext>[] = [catalogRoutes];
