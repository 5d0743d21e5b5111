import type { JobHelpers } from 'graphile-worker';
import type { ServerContext } from '../createServerContext';

export interface JobDefinition {
  name: string;
  /** A cron expression in UTC. A scheduled job also runs at startup, and never overlaps itself. */
  schedule?: string;
  /** The names of other jobs. This job is queued whenever one of them succeeds. */
  runsAfter?: string[];
  runJob(context: ServerContext, payload: unknown, helpers: JobHelpers): Promise<void>;
}
