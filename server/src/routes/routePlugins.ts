import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../createServerContext';
import { catalogRoutes } from './catalogRoutes';
import { deviceRoutes } from './deviceRoutes';
import { feedbackRoutes } from './feedbackRoutes';
import { healthRoutes } from './healthRoutes';
import { observatoryRoutes } from './observatoryRoutes';
import { purchaseRoutes } from './purchaseRoutes';

export const ROUTE_PLUGINS: FastifyPluginAsyncZod<ServerContext>[] = [
  healthRoutes,
  observatoryRoutes,
  feedbackRoutes,
  deviceRoutes,
  catalogRoutes,
  purchaseRoutes,
];
