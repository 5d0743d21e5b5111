import type { JobDefinition } from './JobDefinition';
import { updateCatalogJob } from './updateCatalogJob';

export const JOBS: JobDefinition[] = [updateCatalogJob];
