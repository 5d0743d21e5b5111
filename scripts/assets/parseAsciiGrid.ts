import type { ElevationGrid } from '../../src/services/geometry/elevationGrid';

/** Parses an Esri ASCII grid whose header locates either the corner or the center of a cell. */
export function parseAsciiGrid(text: string): ElevationGrid {
  const tokens = text.trim().split(/\s+/);
  const header = new Map<string, number>();
  let tokenIndex = 0;
  for (; /^[a-z]/i.test(tokens[tokenIndex] ?? ''); tokenIndex += 2) {
    header.set(tokens[tokenIndex].toLowerCase(), Number(tokens[tokenIndex + 1]));
  }

  function getField(name: string): number {
    const value = header.get(name);
    if (value === undefined) throw new Error(`The grid header has no ${name}`);
    return value;
  }

  const columnCount = getField('ncols');
  const rowCount = getField('nrows');
  const cellDegrees = getField('cellsize');
  const minLon = header.get('xllcenter') ?? getField('xllcorner') + cellDegrees / 2;
  const minLat = header.get('yllcenter') ?? getField('yllcorner') + cellDegrees / 2;
  const elevationsM = tokens
    .slice(tokenIndex)
    .map(Number)
    .filter((value) => Number.isFinite(value) && value !== header.get('nodata_value'))
    .map(Math.round);
  if (elevationsM.length !== columnCount * rowCount) {
    throw new Error(`Expected ${columnCount * rowCount} elevations; read ${elevationsM.length}`);
  }

  const maxLat = minLat + (rowCount - 1) * cellDegrees;
  const maxLon = minLon + (columnCount - 1) * cellDegrees;
  return { bbox: { minLat, maxLat, minLon, maxLon }, columnCount, rowCount, elevationsM };
}
