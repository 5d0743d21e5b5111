import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../createServerContext';
import { LOG_SERIALIZERS } from '../logSerializers';
import type { JobDefinition } from './JobDefinition';
import { JOBS } from './jobs';
import { runWithAdvisoryLock } from './runWithAdvisoryLock';

/** Exceeds the number of scheduled jobs, so that a slow provider delays no other job. */
const CONCURRENCY = 12;

const LOCK_RETRY_DELAY_MS = 1000;

/** The next scheduled run is the retry, and the key keeps runs from accumulating. */
function getQueueOptions(jobName: string): { jobKey: string; maxAttempts: number } {
  return { jobKey: jobName, maxAttempts: 1 };
}

function createTask(context: ServerContext, job: JobDefinition, jobs: JobDefinition[]): Task {
  const dependentJobs = jobs.filter(({ runsAfter }) => runsAfter?.includes(job.name));
  return async (payload, helpers) => {
    async function runJob(): Promise<void> {
      await job.runJob(context, payload, helpers);
      for (const { name } of dependentJobs) await helpers.addJob(name, {}, getQueueOptions(name));
    }
    if (!job.schedule) return runJob();

    const hasRun = await runWithAdvisoryLock(context.pool, job.name, runJob);
    if (hasRun || !job.runsAfter) return;
    // The run in progress may have read its input before the preceding job stored it.
    const runAt = new Date(Date.now() + LOCK_RETRY_DELAY_MS);
    await helpers.addJob(job.name, {}, { ...getQueueOptions(job.name), runAt });
  };
}

function createWorkerLogger(context: ServerContext): Logger {
  const logger = context.logger.child({}, { serializers: LOG_SERIALIZERS });
  return new Logger(() => (level, message, metadata) => {
    // A failed job's message ends with the error's, which can quote a token or coordinates.
    if (metadata?.failure) logger.error({ err: metadata.error }, message.split(' with error ')[0]);
    else if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

/** Queues every scheduled job to run now. */
export async function enqueueScheduledJobs(runner: Runner, jobs = JOBS): Promise<void> {
  for (const { name, schedule } of jobs) {
    if (schedule) await runner.addJob(name, {}, getQueueOptions(name));
  }
}

export async function startJobRunner(context: ServerContext, jobs = JOBS): Promise<Runner> {
  const { pool, logger } = context;
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: getQueueOptions(name) }] : [],
  );
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Only in batch mode does the worker await and retry the write that records a job's result.
    // Otherwise a lost connection during that write is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(context),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job, jobs)])),
    parsedCronItems: parseCronItems(cronItems),
  });
  // The runner is already active, and its schedule queues these jobs anyway.
  await enqueueScheduledJobs(runner, jobs).catch((error: Error) =>
    logger.warn(`The startup jobs were not queued: ${error.message}`),
  );
  return runner;
}
