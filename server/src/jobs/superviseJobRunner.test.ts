import { EventEmitter, once } from 'node:events';
import type { Runner } from 'graphile-worker';
import { Client } from 'pg';
import { pino } from 'pino';
import { createTestServer, type TestServer } from '../../../dev/testing/createTestServer';
import { closeServerContext, createServerContext } from '../createServerContext';
import type { JobDefinition } from './JobDefinition';
import { runWithAdvisoryLock } from './runWithAdvisoryLock';
import { superviseJobRunner } from './superviseJobRunner';

/** Leaves only the run at startup. */
const LEAP_DAY_SCHEDULE = '0 0 29 2 *';

const jobEvents = new EventEmitter();
const stopFunctions: (() => Promise<void>)[] = [];
const logLines: string[] = [];
let server: TestServer;

async function startInstance(jobs: JobDefinition[]): Promise<Runner> {
  const context = {
    ...createServerContext(server.context.config),
    logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }),
  };
  const { getRunner, stopJobs } = await superviseJobRunner(context, jobs);
  stopFunctions.push(() => stopJobs().then(() => closeServerContext(context)));
  return getRunner();
}

/** The job emits its name when it starts, and then awaits `completion`. */
function createJob(name: string, completion?: Promise<unknown>) {
  const runJob = jest.fn(async () => {
    jobEvents.emit(name);
    await completion;
  });
  return { name, schedule: LEAP_DAY_SCHEDULE, runJob };
}

async function terminateConnections() {
  const client = new Client(server.context.config.DATABASE_URL);
  await client.connect();
  await client.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await client.end();
}

beforeAll(async () => {
  server = await createTestServer();
});

afterEach(async () => {
  jobEvents.emit('complete');
  await Promise.all(stopFunctions.splice(0).map((stopInstance) => stopInstance()));
});

afterAll(() => server.destroyServer());

it('does not repeat a job that another instance is running', async () => {
  const job = createJob('shared', once(jobEvents, 'complete'));
  const [, firstRunner] = await Promise.all([once(jobEvents, 'shared'), startInstance([job])]);
  const skippedByFirst = once(firstRunner.events, 'job:success');

  const secondRunner = await startInstance([job]);
  await Promise.race([skippedByFirst, once(secondRunner.events, 'job:success')]);

  expect(job.runJob).toHaveBeenCalledTimes(1);
});

it('runs a job after the job that it follows', async () => {
  const dependentJob = { ...createJob('evaluate'), schedule: undefined, runsAfter: ['fetch'] };

  await Promise.all([
    once(jobEvents, 'evaluate'),
    startInstance([createJob('fetch'), dependentJob]),
  ]);

  expect(dependentJob.runJob).toHaveBeenCalledTimes(1);
});

it('repeats a dependent job that is queued while it runs', async () => {
  const job = { ...createJob('busy', once(jobEvents, 'complete')), runsAfter: ['fetch'] };
  const [, runner] = await Promise.all([once(jobEvents, 'busy'), startInstance([job])]);
  await Promise.all([once(runner.events, 'job:success'), runner.addJob('busy', {})]);

  jobEvents.emit('complete');
  await once(jobEvents, 'busy');

  expect(job.runJob).toHaveBeenCalledTimes(2);
});

it('runs a job again after losing every connection during it', async () => {
  const job = createJob('interrupted', once(jobEvents, 'complete'));
  const [, runner] = await Promise.all([once(jobEvents, 'interrupted'), startInstance([job])]);

  await terminateConnections();
  jobEvents.emit('complete');
  await Promise.all([once(jobEvents, 'interrupted'), runner.addJob('interrupted', {})]);

  expect(job.runJob).toHaveBeenCalledTimes(2);
});

it('replaces a runner that exits', async () => {
  const job = createJob('restarted');
  const [, runner] = await Promise.all([once(jobEvents, 'restarted'), startInstance([job])]);

  await Promise.all([once(jobEvents, 'restarted'), runner.stop()]);

  expect(job.runJob).toHaveBeenCalledTimes(2);
});

it('logs the error code of a failed job without the rejected value', async () => {
  const job: JobDefinition = {
    name: 'invalidQuery',
    async runJob({ pool }) {
      await pool.query('select $1::uuid', ['secret']);
    },
  };
  const runner = await startInstance([job]);

  await Promise.all([once(runner.events, 'job:complete'), runner.addJob(job.name, {})]);

  expect(logLines.join('')).not.toContain('secret');
  expect(logLines.join('')).toContain('"code":"22P02"');
});

it('releases the lock of a task that fails', async () => {
  const { pool } = server.context;

  await expect(
    runWithAdvisoryLock(pool, 'failing', () => Promise.reject(new Error('Failed'))),
  ).rejects.toThrow('Failed');

  const { rowCount } = await pool.query(`select from pg_locks join pg_database on oid = database
    where locktype = 'advisory' and datname = current_database()`);
  expect(rowCount).toBe(0);
});
