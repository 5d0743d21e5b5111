import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../createServerContext';
import type { JobDefinition } from './JobDefinition';
import { JOBS } from './jobs';
import { runWithAdvisoryLock } from './runWithAdvisoryLock';

/** Exceeds the number of scheduled jobs, so that a slow provider delays no other job. */
const CONCURRENCY = 12;

const SCHEDULED_JOBS = JOBS.flatMap(({ name, schedule }) =>
  // The next scheduled run is the retry, and the key keeps runs from accumulating.
  schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: 1 } }] : [],
);

function createTask(context: ServerContext, job: JobDefinition): Task {
  return (payload, helpers) => {
    const runJob = (): Promise<void> => job.runJob(context, payload, helpers);
    return job.schedule ? runWithAdvisoryLock(context.pool, job.name, runJob) : runJob();
  };
}

/** Queues every scheduled job to run now. */
export async function enqueueScheduledJobs(runner: Runner): Promise<void> {
  for (const { task, options } of SCHEDULED_JOBS) await runner.addJob(task, {}, options);
}

export async function startJobRunner(context: ServerContext): Promise<Runner> {
  const { pool, logger } = context;
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message)),
    ),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(SCHEDULED_JOBS),
  });
  await enqueueScheduledJobs(runner);
  return runner;
}
