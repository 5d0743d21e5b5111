import type { QuakeCatalog, TextColumn, TextColumnName } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import { encodeMagnitude } from '../quakes/magnitude';
import { encodeQuakeText } from './quakeText';
import { createTextColumn } from './textColumn';

export function createCatalog(unsortedQuakes: Quake[], sourceId: string): QuakeCatalog {
  const quakes = [...unsortedQuakes].sort((first, second) => first.time - second.time);
  const textRows = quakes.map(encodeQuakeText);
  const createColumn = (columnName: TextColumnName): TextColumn =>
    createTextColumn(textRows.map((row) => row[columnName]));

  return {
    sourceId,
    count: quakes.length,
    times: Float64Array.from(quakes, (quake) => quake.time),
    updatedTimes: Float64Array.from(quakes, (quake) => quake.updated),
    lats: Float64Array.from(quakes, (quake) => quake.lat),
    lons: Float64Array.from(quakes, (quake) => quake.lon),
    depthsKm: Float64Array.from(quakes, (quake) => quake.depthKm ?? NaN),
    magnitudes: Int16Array.from(quakes, (quake) => encodeMagnitude(quake.mag)),
    text: {
      id: createColumn('id'),
      aliases: createColumn('aliases'),
      placeOffset: createColumn('placeOffset'),
      placeName: createColumn('placeName'),
      urlTemplate: createColumn('urlTemplate'),
      magType: createColumn('magType'),
      type: createColumn('type'),
      status: createColumn('status'),
    },
  };
}
