import { getQuake } from '../../src/services/catalog/getQuake';
import type { QuakeCatalog } from '../../src/types/catalog';
import type { Quake } from '../../src/types/quake';

export function listCatalogQuakes(catalog: QuakeCatalog): Quake[] {
  return Array.from({ length: catalog.count }, (_, quakeIndex) => getQuake(catalog, quakeIndex));
}
