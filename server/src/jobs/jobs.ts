import { ALERT_JOBS } from './alertJobs';
import type { JobDefinition } from './JobDefinition';
import { OBSERVATORY_JOBS } from './observatoryJobs';
import { updateCatalogJob } from './updateCatalogJob';

export const JOBS: JobDefinition[] = [...OBSERVATORY_JOBS, ...ALERT_JOBS, updateCatalogJob];
