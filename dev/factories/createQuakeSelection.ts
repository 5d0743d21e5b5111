import { createCatalog } from '../../src/services/catalog/createCatalog';
import { createSelection } from '../../src/services/catalog/createSelection';
import { LIVE_SOURCE_ID } from '../../src/services/quakes/parseFeed';
import type { QuakeSelection } from '../../src/types/catalog';
import type { Quake } from '../../src/types/quake';
import { createQuake } from './createQuake';

/** Unless a row sets `time`, its index in `rows` is its index in the catalog. */
export function createQuakeSelection(rows: Partial<Quake>[]): QuakeSelection {
  const quakes = rows.map((row, rowIndex) => createQuake({ time: rowIndex, ...row }));
  return createSelection(createCatalog(quakes, LIVE_SOURCE_ID));
}
