import type { QuakeCatalog, QuakeSelection } from '../../types/catalog';

/** Returns the selection of every row of `catalog`. */
export function createSelection(catalog: QuakeCatalog): QuakeSelection {
  return { catalog, quakeIndexes: new Uint32Array(catalog.count).map((_, index) => index) };
}
