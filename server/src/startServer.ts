import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { closeServerContext, type ServerContext } from './createServerContext';
import { migrateDatabase } from './database/migrateDatabase';
import { superviseJobRunner } from './jobs/superviseJobRunner';

export interface RunningServer {
  url: string;
  /** The current job runner. */
  readonly runner: Runner;
  /** Completes the requests and jobs in progress, then closes every connection. */
  stopServer(): Promise<void>;
}

export async function startServer(
  context: ServerContext,
  app: FastifyInstance,
): Promise<RunningServer> {
  await migrateDatabase(context);
  const url = await app.listen({ host: context.config.HOST, port: context.config.PORT });
  const supervisor = await superviseJobRunner(context);
  return {
    url,
    get runner() {
      return supervisor.getRunner();
    },
    async stopServer() {
      await Promise.all([app.close(), supervisor.stopJobs()]);
      await closeServerContext(context);
    },
  };
}
