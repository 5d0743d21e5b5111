import type { PlotDot } from './chart';
import type { Point } from './geometry';

/** WGS 84 degrees. The start is labelled A, and the end A′. */
export interface LineEndpoints {
  startLat: number;
  startLon: number;
  endLat: number;
  endLon: number;
}

export type EndpointName = 'start' | 'end';

export interface CrossSectionLine extends LineEndpoints {
  id: string;
  name: string;
  /** The full width of the swath, which extends half of it to each side of the line. */
  widthKm: number;
  /** The bottom of the depth axis. */
  maxDepthKm: number;
  preset: boolean;
}

/** A horizontal position relative to a line. */
export interface LineOffset {
  /** From the start toward the end. */
  alongKm: number;
  /** Positive to the right when facing the end. */
  acrossKm: number;
}

/** The layer boundaries under one point of a line, as depths below sea level. */
export interface ProfileSample {
  alongKm: number;
  surfaceKm: number;
  crustTopKm: number;
  mohoKm: number;
}

/** The strongest quake of a cell of the plot. */
export interface SectionDot extends PlotDot {
  /** The number of quakes in the cell. */
  quakeCount: number;
}

/** SVG path data for the marks whose bins hold a similar number of quakes. */
export interface DensityLayer {
  path: string;
  opacity: number;
}

export type SectionLabelKind = 'summit' | 'surface' | 'structure' | 'layer' | 'ocean';

export interface LabelRequest {
  text: string;
  kind: SectionLabelKind;
  /** Possible centers, in order of preference. */
  candidates: Point[];
  /** The point that a leader line connects the label to. */
  target?: Point;
}

/** The coordinates are those of the label's center. */
export interface SectionLabel extends Omit<LabelRequest, 'candidates'>, Point {
  coveredQuakeCount: number;
}
