// The geometry of HVO's tilt plots, in zero-based pixels with inclusive bounds.

export const PLOT_SIZE = { width: 900, height: 300 };
export const FRAME = { left: 75, right: 825, top: 20, bottom: 244 };
export const LEGEND_BOX = { left: 81, right: 239, top: 26, bottom: 64 };

/** The legend is translucent, so a trace behind it is lighter. */
export const TRACE_COLORS = {
  radial: { normal: 0x0000ff, behindLegend: 0xc0c0ff },
  tangential: { normal: 0x00ff00, behindLegend: 0xc0ffc0 },
};

export type TraceName = keyof typeof TRACE_COLORS;

export const Y_LABEL_RIGHT = 72;
/** A label's cell starts this many rows above its tick, or one fewer. */
export const Y_LABEL_OFFSET = 6;

/** Where the plotter starts "x 10^n" if the values are below 0.001 or reach 100,000 µrad. */
export const Y_MULTIPLIER_CELL = { left: 20, top: 228, width: 10, height: 12 };

export const CAPTION = { top: 262, startTimeLeft: 395, endTimeLeft: 511 };

export const GLYPH_HEIGHT = 10;

/** The font of the axis labels and the caption, in the format of `readBitmap`. */
export const GLYPHS: Record<string, string> = {
  '0': '...... ..##.. .#..#. .#..#. .....# .....# .#..#. .#..#. ..##.. ......',
  '1': '...... ...#.. ..##.. ...#.. ...#.. ...#.. ...#.. ...#.. ...#.. ......',
  '2': '...... ..###. .#..#. .....# ....#. ...#.. .##... .#.... ###### ......',
  '3': '...... .###.. .#..#. ....#. ...##. ....#. ....#. .#..#. .####. ......',
  '4': '...... ...##. ...##. ..#.#. .#..#. .#..#. ###### ....#. ....#. ......',
  '5': '...... .####. .#.... .#.... .####. ....#. .....# .#..#. .####. ......',
  '6': '...... ..###. .#..#. .#.... .####. ##..#. .#...# .#..#. ..###. ......',
  '7': '...... .##### ....#. ....#. ...#.. ...#.. ..#... ..#... ..#... ......',
  '8': '...... ..###. .#..#. .#..#. .####. .#..#. #....# .#..#. .####. ......',
  '9': '...... ..##.. .#..#. #...#. .#..## .##### ....#. .#..#. .###.. ......',
  '-': '.... .... .... .... .... .##. .... .... .... ....',
  '.': '... ... ... ... ... ... ... ... .#. ...',
  ':': '... ... ... .#. ... ... ... ... .#. ...',
  ' ': '... ... ... ... ... ... ... ... ... ...',
};

export const LEGEND_TEXT = { left: 113, right: 237, height: 9 };

export const LEGEND_LINES = [
  { top: 33, text: 'UWD Raw Data 300.0' },
  { top: 49, text: 'UWD Raw Data 30.0' },
];

export const LEGEND_GLYPH_WIDTHS: Record<string, number> = {
  U: 7,
  W: 11,
  D: 7,
  R: 7,
  a: 5,
  w: 8,
  t: 3,
  '3': 6,
  '0': 5,
  '.': 1,
};

export function getBitmapWidth(bitmap: string): number {
  return bitmap.indexOf(' ');
}

export function getTraceColor(trace: TraceName, column: number, row: number): number {
  const { left, right, top, bottom } = LEGEND_BOX;
  const isInLegend = column >= left && column <= right && row >= top && row <= bottom;
  return TRACE_COLORS[trace][isInLegend ? 'behindLegend' : 'normal'];
}
