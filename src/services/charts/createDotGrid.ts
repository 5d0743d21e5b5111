import type { PlotDot } from '../../types/chart';
import type { Point, Size } from '../../types/geometry';

/** Bounds the number of dots, and so the SVG path length, on a plot of any size. */
const MAX_CELL_COUNT = 14_000;
const MIN_CELL_SIDE = 2;

/** The strongest quake of a cell. */
export interface BinnedDot extends PlotDot {
  /** The number of quakes in the cell. */
  quakeCount: number;
}

export interface DotGrid {
  cellSide: number;
  /** Ignores a position outside the plot. */
  addQuake(x: number, y: number, quakeIndex: number): void;
  listDots(): BinnedDot[];
  /** Returns the number of quakes in the cells that a rectangle touches. */
  countQuakes(topLeft: Point, size: Size): number;
}

/** Bins quakes into square cells of a plot and retains the strongest of each cell. */
export function createDotGrid({ width, height }: Size, magnitudes: Int16Array): DotGrid {
  const cellSide = Math.max(MIN_CELL_SIDE, Math.sqrt((width * height) / MAX_CELL_COUNT));
  const columnCount = Math.floor(width / cellSide) + 1;
  const dotIndexes = new Int32Array(columnCount * (Math.floor(height / cellSide) + 1)).fill(-1);
  const dots: BinnedDot[] = [];

  return {
    cellSide,
    addQuake(x, y, quakeIndex) {
      if (!(x >= 0 && x <= width && y >= 0 && y <= height)) return;
      // `| 0` truncates without the function call that Math.floor costs an interpreter.
      const cellIndex = ((y / cellSide) | 0) * columnCount + ((x / cellSide) | 0);
      const dotIndex = dotIndexes[cellIndex];
      if (dotIndex < 0) {
        dotIndexes[cellIndex] = dots.length;
        dots.push({ x, y, quakeIndex, quakeCount: 1 });
        return;
      }
      const dot = dots[dotIndex];
      dot.quakeCount++;
      if (magnitudes[quakeIndex] > magnitudes[dot.quakeIndex]) {
        dot.x = x;
        dot.y = y;
        dot.quakeIndex = quakeIndex;
      }
    },
    listDots: () => dots,
    countQuakes({ x, y }, size) {
      const firstColumn = Math.floor(Math.max(0, x) / cellSide);
      const lastColumn = Math.floor(Math.min(width, x + size.width) / cellSide);
      const firstRow = Math.floor(Math.max(0, y) / cellSide);
      const lastRow = Math.floor(Math.min(height, y + size.height) / cellSide);
      let quakeCount = 0;
      for (let row = firstRow; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          const dotIndex = dotIndexes[row * columnCount + column];
          if (dotIndex >= 0) quakeCount += dots[dotIndex].quakeCount;
        }
      }
      return quakeCount;
    },
  };
}
