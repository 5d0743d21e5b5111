interface MagnitudeStyle {
  color: string;
  /** Of a map marker, in dp. */
  diameter: number;
}

/** Indexed by magnitude class: unknown, below 2, 2, 3, and so on to 8 or more. */
export const MAGNITUDE_STYLES: MagnitudeStyle[] = [
  { color: '#C9CFD8', diameter: 6 },
  { color: '#F8E3A1', diameter: 6 },
  { color: '#FBBF54', diameter: 8 },
  { color: '#F98A3C', diameter: 12 },
  { color: '#F4645A', diameter: 16 },
  { color: '#EC5FB0', diameter: 21 },
  { color: '#EC5FB0', diameter: 26 },
  { color: '#EC5FB0', diameter: 32 },
  { color: '#EC5FB0', diameter: 38 },
];

/** The labels of magnitude classes 1 to 5, the classes with distinct colors. */
export const MAGNITUDE_LEGEND_LABELS = ['<2', '2', '3', '4', '5+'];

/** The side of a marker's touchable square, in dp. Larger squares hide their neighbors. */
export function getMarkerSide(magnitudeClass: number): number {
  return Math.max(24, MAGNITUDE_STYLES[magnitudeClass].diameter + 2);
}
