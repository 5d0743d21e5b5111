import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HOUR_MS } from '../../../src/services/time/durations';
import type { ServerContext } from '../createServerContext';
import { listProviderStates, type ProviderState } from '../database/providerStateRepository';

/** Twice the longest job interval. */
const MAX_HEALTHY_AGE_MS = HOUR_MS;

interface ProviderHealth {
  name: string;
  isHealthy: boolean;
  /** The time since the last valid response; null if there was none. */
  ageMs: number | null;
  lastError: { message: string | null; failedAt: number } | null;
}

function getProviderHealth(state: ProviderState): ProviderHealth {
  const { name, fetched_at: fetchedAt, failed_at: failedAt, last_error: message } = state;
  const ageMs = fetchedAt && Date.now() - fetchedAt.getTime();
  const isFailing = failedAt !== null && (fetchedAt === null || failedAt >= fetchedAt);
  return {
    name,
    isHealthy: !isFailing && ageMs !== null && ageMs <= MAX_HEALTHY_AGE_MS,
    ageMs,
    lastError: failedAt && { message, failedAt: failedAt.getTime() },
  };
}

/** A failing provider keeps the status code at 200, since restarting the server would not help. */
export const healthRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { database }) => {
  app.get('/health', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
    const states = await listProviderStates(database).catch(() => null);
    if (states === null)
      return reply.code(503).send({ status: 'databaseUnavailable', providers: [] });
    const providers = states.map(getProviderHealth);
    const isHealthy = providers.length > 0 && providers.every((provider) => provider.isHealthy);
    return { status: isHealthy ? 'ok' : 'degraded', providers };
  });
};
