import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { closeServerContext, type ServerContext } from './createServerContext';
import { migrateDatabase } from './database/migrateDatabase';
import { startJobRunner } from './jobs/startJobRunner';

export interface RunningServer {
  url: string;
  runner: Runner;
  /** Completes the requests and jobs in progress, then closes every connection. */
  stopServer(): Promise<void>;
}

export async function startServer(
  context: ServerContext,
  app: FastifyInstance,
): Promise<RunningServer> {
  await migrateDatabase(context);
  const url = await app.listen({ host: context.config.HOST, port: context.config.PORT });
  const runner = await startJobRunner(context);
  return {
    url,
    runner,
    async stopServer() {
      await Promise.all([app.close(), runner.stop()]);
      await closeServerContext(context);
    },
  };
}
