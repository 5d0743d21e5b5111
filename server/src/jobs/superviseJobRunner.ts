import { setTimeout as waitFor } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { ServerContext } from '../createServerContext';
import { JOBS } from './jobs';
import { startJobRunner } from './startJobRunner';

const RESTART_DELAY_MS = 2000;

export interface JobSupervisor {
  getRunner(): Runner;
  /** Completes the jobs in progress. */
  stopJobs(): Promise<void>;
}

/**
 * Starts a job runner and replaces it whenever it exits. graphile-worker exits if PostgreSQL is
 * unreachable just as a job ends, and the server would then serve aging data indefinitely.
 */
export async function superviseJobRunner(
  context: ServerContext,
  jobs = JOBS,
): Promise<JobSupervisor> {
  let runner = await startJobRunner(context, jobs);
  let requestStop = (): void => undefined;
  const stopRequest = new Promise<'stop'>((resolve) => (requestStop = () => resolve('stop')));

  async function restartUntilStopped(): Promise<void> {
    while ((await Promise.race([runner.promise, stopRequest])) !== 'stop') {
      context.logger.error(`The job runner is stopped; restarting in ${RESTART_DELAY_MS} ms`);
      if ((await Promise.race([waitFor(RESTART_DELAY_MS), stopRequest])) === 'stop') return;
      // After a failed start, the exited runner makes the loop repeat.
      runner = await startJobRunner(context, jobs).catch(() => runner);
    }
    await runner.stop();
  }

  const supervision = restartUntilStopped();
  return {
    getRunner: () => runner,
    stopJobs() {
      requestStop();
      return supervision;
    },
  };
}
