import type { BoundingBox, Coordinates } from '../../types/geometry';
import { clampNumber } from './clampNumber';

export interface ElevationGrid {
  /** The positions of the outermost nodes. */
  bbox: BoundingBox;
  columnCount: number;
  rowCount: number;
  /** Row-major, northern row first; negative below sea level. */
  elevationsM: number[];
}

/** Interpolates bilinearly. Outside `grid.bbox` it returns the elevation at the nearest edge. */
export function sampleElevationM(grid: ElevationGrid, { lat, lon }: Coordinates): number {
  const { bbox, columnCount, rowCount, elevationsM } = grid;
  const x =
    clampNumber((lon - bbox.minLon) / (bbox.maxLon - bbox.minLon), 0, 1) * (columnCount - 1);
  const y = clampNumber((bbox.maxLat - lat) / (bbox.maxLat - bbox.minLat), 0, 1) * (rowCount - 1);
  const columnIndex = Math.min(Math.floor(x), columnCount - 2);
  const rowIndex = Math.min(Math.floor(y), rowCount - 2);

  function interpolateRow(nodeIndex: number): number {
    const westM = elevationsM[nodeIndex];
    return westM + (elevationsM[nodeIndex + 1] - westM) * (x - columnIndex);
  }
  const northM = interpolateRow(rowIndex * columnCount + columnIndex);
  const southM = interpolateRow((rowIndex + 1) * columnCount + columnIndex);
  return northM + (southM - northM) * (y - rowIndex);
}
