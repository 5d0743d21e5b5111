import type { JobDefinition } from './JobDefinition';

export const JOBS: JobDefinition[] = [];
