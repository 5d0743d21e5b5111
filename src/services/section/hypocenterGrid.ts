import type { QuakeCatalog } from '../../types/catalog';
import type { Point, Size } from '../../types/geometry';
import type { SectionDot } from '../../types/section';
import type { SlicedTask } from '../../types/slicedTask';
import { computeCellSide } from '../charts/createDotGrid';
import { processInSlices } from '../scheduling/slicedTasks';
import type { SectionLayout } from './createSectionLayout';

const SLICE_CELL_COUNT = 2000;

/** Square cells that cover a plot, in row-major order. */
export interface HypocenterGrid {
  cellSide: number;
  columnCount: number;
  rowCount: number;
  quakeCounts: Uint32Array;
  /** The catalog index of each occupied cell's strongest quake. */
  strongestIndexes: Uint32Array;
  /** The first `occupiedCount` elements are the indexes of the cells that hold a quake. */
  occupiedCells: Uint16Array;
  occupiedCount: number;
}

export function createHypocenterGrid(plotSize: Size): HypocenterGrid {
  const cellSide = computeCellSide(plotSize);
  const columnCount = Math.ceil(plotSize.width / cellSide) + 1;
  const rowCount = Math.ceil(plotSize.height / cellSide) + 1;
  const cellCount = columnCount * rowCount;
  return {
    cellSide,
    columnCount,
    rowCount,
    quakeCounts: new Uint32Array(cellCount),
    strongestIndexes: new Uint32Array(cellCount),
    occupiedCells: new Uint16Array(cellCount),
    occupiedCount: 0,
  };
}

/** Returns the strongest quake of each occupied cell, at its exact position. */
export function* listDots(
  { quakeCounts, strongestIndexes, occupiedCells, occupiedCount }: HypocenterGrid,
  { lats, lons, depthsKm }: QuakeCatalog,
  { projection, getPoint }: SectionLayout,
): SlicedTask<SectionDot[]> {
  const dots: SectionDot[] = [];
  function addDots(start: number, end: number): void {
    for (const cellIndex of occupiedCells.subarray(start, end)) {
      const quakeIndex = strongestIndexes[cellIndex];
      const offset = projection.projectCoordinates({
        lat: lats[quakeIndex],
        lon: lons[quakeIndex],
      });
      const { x, y } = getPoint(offset.alongKm, depthsKm[quakeIndex]);
      dots.push({ x, y, quakeIndex, quakeCount: quakeCounts[cellIndex] });
    }
  }
  yield* processInSlices(occupiedCount, addDots, SLICE_CELL_COUNT);
  return dots;
}

/** Returns the number of quakes in the cells that a rectangle touches. */
export function countCoveredQuakes(
  { cellSide, columnCount, rowCount, quakeCounts }: HypocenterGrid,
  center: Point,
  { width, height }: Size,
): number {
  const firstColumn = Math.max(0, Math.floor((center.x - width / 2) / cellSide));
  const endColumn = Math.min(columnCount, (center.x + width / 2) / cellSide);
  const firstRow = Math.max(0, Math.floor((center.y - height / 2) / cellSide));
  const endRow = Math.min(rowCount, (center.y + height / 2) / cellSide);
  let quakeCount = 0;
  for (let row = firstRow; row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      quakeCount += quakeCounts[row * columnCount + column];
    }
  }
  return quakeCount;
}
