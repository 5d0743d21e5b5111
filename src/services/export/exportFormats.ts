import { unparse } from 'papaparse';
import type { Quake } from '../../types/quake';

/** Spreadsheets need it to read the kahakō in place names as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const CSV_NEWLINE = '\r\n';
/** Named as in the USGS CSV format. */
const CSV_HEADER = 'time,latitude,longitude,depth,mag,magType,id,updated,place,type,status,url';
/** Papa Parse applies it to strings only, so a negative number stays a number. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** A file is `header`, then batches of quakes with `separator` between them, then `footer`. */
export interface ExportFormat {
  extension: string;
  mimeType: string;
  header: string;
  separator: string;
  footer: string;
  formatQuakes(quakes: Quake[]): string;
}

function formatIsoTime(time: number): string {
  return new Date(time).toISOString();
}

function createCsvRow(quake: Quake): unknown[] {
  const { lat, lon, depthKm, mag, magType, id, place, type, status, url } = quake;
  const time = formatIsoTime(quake.time);
  const updated = formatIsoTime(quake.updated);
  return [time, lat, lon, depthKm, mag, magType, id, updated, place, type, status, url];
}

function formatFeature(quake: Quake): string {
  const { id, lat, lon, depthKm, mag, magType, place, type, status, url } = quake;
  const time = formatIsoTime(quake.time);
  const updated = formatIsoTime(quake.updated);
  const ids = quake.ids.filter((alias) => alias !== id).join(',');
  return JSON.stringify({
    type: 'Feature',
    id,
    // Depth is a property, because RFC 7946 defines a third coordinate as height in meters.
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { time, mag, magType, depth: depthKm, place, type, status, updated, url, ids },
  });
}

export const CSV_FORMAT: ExportFormat = {
  extension: 'csv',
  mimeType: 'text/csv',
  header: BYTE_ORDER_MARK + CSV_HEADER + CSV_NEWLINE,
  separator: CSV_NEWLINE,
  footer: CSV_NEWLINE,
  formatQuakes: (quakes) =>
    unparse(quakes.map(createCsvRow), { newline: CSV_NEWLINE, escapeFormulae: FORMULA_PATTERN }),
};

export const GEOJSON_FORMAT: ExportFormat = {
  extension: 'geojson',
  mimeType: 'application/geo+json',
  header: '{"type":"FeatureCollection","features":[\n',
  separator: ',\n',
  footer: '\n]}\n',
  formatQuakes: (quakes) => quakes.map(formatFeature).join(',\n'),
};
