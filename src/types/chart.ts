import type { Point } from './geometry';

export interface AxisTick {
  /** In dp from the left or top edge of the plot. */
  position: number;
  label: string;
}

/** A quake at its position in a plot. */
export interface PlotDot extends Point {
  quakeIndex: number;
}
