import { range } from 'd3-array';
import { formatHst } from '../../../../src/services/formatting/formatTime';
import { convertFromHst } from '../../../../src/services/time/hawaiiTime';
import type { TimeWindow } from '../../../../src/types/filter';
import {
  CAPTION,
  FRAME,
  getBitmapWidth,
  GLYPH_HEIGHT,
  GLYPHS,
  Y_LABEL_OFFSET,
  Y_LABEL_RIGHT,
  Y_MULTIPLIER_CELL,
} from './plotLayout';
import { readBitmap, type RasterImage } from './rasterImage';

const CAPTION_TIME_FORMAT = 'YYYY-MM-DD HH:mm:ss';
const MIN_LABEL_COUNT = 3;
const MAX_LABEL_LENGTH = 7;
const MAX_LABEL_ROW_ERROR = 2;
const MAX_LABEL_VALUE_ERROR = 1e-6;

/** Widest first, because the edge of a wide glyph can equal a narrow one. */
const GLYPH_ENTRIES = Object.entries(GLYPHS)
  .map(([character, bitmap]) => ({ character, bitmap, width: getBitmapWidth(bitmap) }))
  .sort((first, second) => second.width - first.width);

function matchGlyph(
  image: RasterImage,
  top: number,
  getLeft: (width: number) => number,
): (typeof GLYPH_ENTRIES)[number] | undefined {
  return GLYPH_ENTRIES.find(
    ({ bitmap, width }) =>
      readBitmap(image, { left: getLeft(width), top, width, height: GLYPH_HEIGHT }) === bitmap,
  );
}

/** Reads right to left up to a space. Returns null unless every glyph matches exactly. */
function readLabel(image: RasterImage, top: number): number | null {
  let text = '';
  let endColumn = Y_LABEL_RIGHT + 1;
  while (!text.startsWith(' ') && text.length <= MAX_LABEL_LENGTH) {
    const glyph = matchGlyph(image, top, (width) => endColumn - width);
    if (!glyph) return null;
    text = glyph.character + text;
    endColumn -= glyph.width;
  }
  return /^ -?\d+(\.\d+)?$/.test(text) ? Number(text) : null;
}

/** Returns the values at the top and bottom of the frame, in µrad. */
export function readValueAxis(image: RasterImage): { top: number; bottom: number } {
  if (readBitmap(image, Y_MULTIPLIER_CELL).includes('#')) {
    throw new Error('Plot y axis must have no power-of-ten multiplier');
  }
  const labels = range(FRAME.top, FRAME.bottom + 2).flatMap((row) => {
    const value = readLabel(image, row - Y_LABEL_OFFSET);
    return value === null ? [] : [{ row, value }];
  });
  if (labels.length < MIN_LABEL_COUNT) {
    throw new Error(`Plot needs ${MIN_LABEL_COUNT} readable y labels; found ${labels.length}`);
  }
  const top = labels[0].value;
  const bottom = labels[labels.length - 1].value;
  const isLinear = labels.every(({ row, value }, index) => {
    const fraction = index / (labels.length - 1);
    const expectedRow = FRAME.top + fraction * (FRAME.bottom - FRAME.top);
    return (
      Math.abs(row - expectedRow) <= MAX_LABEL_ROW_ERROR &&
      Math.abs(value - (top + fraction * (bottom - top))) <= MAX_LABEL_VALUE_ERROR
    );
  });
  if (!isLinear || top <= bottom) {
    const values = labels.map(({ value }) => value).join(', ');
    throw new Error(`Plot y labels must descend evenly across the frame; read ${values}`);
  }
  return { top, bottom };
}

function readCaptionTime(image: RasterImage, left: number): number {
  let text = '';
  let column = left;
  while (text.length < CAPTION_TIME_FORMAT.length) {
    const glyph = matchGlyph(image, CAPTION.top, () => column);
    if (!glyph) break;
    text += glyph.character;
    column += glyph.width;
  }
  const time = convertFromHst(text);
  if (formatHst(time, CAPTION_TIME_FORMAT) !== text) {
    throw new Error(`Plot caption must have a time at column ${left}; read "${text.trim()}"`);
  }
  return time;
}

export function readTimeAxis(image: RasterImage): TimeWindow {
  const start = readCaptionTime(image, CAPTION.startTimeLeft);
  const end = readCaptionTime(image, CAPTION.endTimeLeft);
  if (start >= end) throw new Error(`Plot start ${start} must precede its end ${end}`);
  return { start, end };
}
