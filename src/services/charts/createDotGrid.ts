import type { PlotDot } from '../../types/chart';
import type { Size } from '../../types/geometry';

/** Bounds the number of dots, and so the SVG path length, on a plot of any size. */
const MAX_CELL_COUNT = 14_000;
const MIN_CELL_SIDE = 2;

interface DotGrid {
  /** Ignores a position outside the plot. */
  addQuake(x: number, y: number, quakeIndex: number): void;
  listDots(): PlotDot[];
}

export function computeCellSide({ width, height }: Size): number {
  return Math.max(MIN_CELL_SIDE, Math.sqrt((width * height) / MAX_CELL_COUNT));
}

/** Bins quakes into square cells of a plot and retains the strongest of each cell. */
export function createDotGrid({ width, height }: Size, magnitudes: Int16Array): DotGrid {
  const cellSide = computeCellSide({ width, height });
  const columnCount = Math.floor(width / cellSide) + 1;
  const dotIndexes = new Int32Array(columnCount * (Math.floor(height / cellSide) + 1)).fill(-1);
  const dots: PlotDot[] = [];

  return {
    addQuake(x, y, quakeIndex) {
      if (!(x >= 0 && x <= width && y >= 0 && y <= height)) return;
      const cellIndex = Math.floor(y / cellSide) * columnCount + Math.floor(x / cellSide);
      const dotIndex = dotIndexes[cellIndex];
      if (dotIndex < 0) {
        dotIndexes[cellIndex] = dots.length;
        dots.push({ x, y, quakeIndex });
      } else if (magnitudes[quakeIndex] > magnitudes[dots[dotIndex].quakeIndex]) {
        dots[dotIndex] = { x, y, quakeIndex };
      }
    },
    listDots: () => dots,
  };
}
