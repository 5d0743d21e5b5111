import type { QuakeCatalog } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { createCatalogBuilder } from './createCatalogBuilder';

/** Builds a catalog without yielding, which suits the size of a live feed. */
export function createCatalog(quakes: Quake[], sourceId: string): QuakeCatalog {
  const builder = createCatalogBuilder(sourceId);
  quakes.forEach(builder.addQuake);
  return runTaskSynchronously(builder.buildCatalog());
}
