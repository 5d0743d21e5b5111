import type { QuakeCatalog } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import { decodeMagnitude } from '../quakes/magnitude';
import { decodeQuakeText } from './quakeText';
import { getRowText } from './textColumn';

/** Builds the object for one row. It decodes text, so call it for visible rows only. */
export function getQuake(catalog: QuakeCatalog, quakeIndex: number): Quake {
  const depthKm = catalog.depthsKm[quakeIndex];
  return {
    time: catalog.times[quakeIndex],
    updated: catalog.updatedTimes[quakeIndex],
    lat: catalog.lats[quakeIndex],
    lon: catalog.lons[quakeIndex],
    depthKm: Number.isNaN(depthKm) ? null : depthKm,
    mag: decodeMagnitude(catalog.magnitudes[quakeIndex]),
    sourceId: catalog.sourceId,
    // A leading spread would double the time of an export without a JIT.
    ...decodeQuakeText((columnName) => getRowText(catalog.text[columnName], quakeIndex)),
  };
}
