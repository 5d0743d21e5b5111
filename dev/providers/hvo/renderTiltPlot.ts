import { extent, mean, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import sharp from 'sharp';
import {
  CAPTION,
  FRAME,
  getBitmapWidth,
  getTraceColor,
  GLYPHS,
  LEGEND_BOX,
  LEGEND_LINES,
  LEGEND_TEXT,
  PLOT_SIZE,
  TRACE_COLORS,
  Y_LABEL_OFFSET,
  Y_LABEL_RIGHT,
  type TraceName,
} from '../../../server/src/providers/tilt/plotLayout';
import type { RasterImage } from '../../../server/src/providers/tilt/rasterImage';
import { formatHst } from '../../../src/services/formatting/formatTime';
import type { TimeWindow } from '../../../src/types/filter';
import { LEGEND_FONT } from './legendFont';

const TRACE_NAMES: TraceName[] = ['radial', 'tangential'];
const GRID_COLOR = 0x808080;
const TICK_LENGTH = 8;
const COLUMNS = range(FRAME.left, FRAME.right);

export interface TiltPlotOptions {
  timeWindow: TimeWindow;
  /** Returns both components in µrad. */
  getTilt(time: number): Record<TraceName, number>;
  legendTexts?: string[];
}

/** The bounds are inclusive. `color` is 0xRRGGBB. */
export function fillRectangle(image: RasterImage, bounds: typeof FRAME, color = 0x000000): void {
  for (let row = bounds.top; row <= bounds.bottom; row++) {
    for (let column = bounds.left; column <= bounds.right; column++) {
      setPixel(image, column, row, color);
    }
  }
}

function setPixel(image: RasterImage, column: number, row: number, color = 0x000000): void {
  image.pixels.writeUIntBE(color, (row * image.width + column) * 3, 3);
}

function strokeRectangle(image: RasterImage, bounds: typeof FRAME): void {
  fillRectangle(image, { ...bounds, bottom: bounds.top });
  fillRectangle(image, { ...bounds, top: bounds.bottom });
  fillRectangle(image, { ...bounds, right: bounds.left });
  fillRectangle(image, { ...bounds, left: bounds.right });
}

function drawGlyphs(
  image: RasterImage,
  bitmaps: string[],
  left: number,
  top: number,
  gap = 0,
): void {
  let glyphLeft = left;
  for (const bitmap of bitmaps) {
    for (const [rowIndex, rowText] of bitmap.split(' ').entries()) {
      for (const [columnIndex, cell] of [...rowText].entries()) {
        if (cell === '#') setPixel(image, glyphLeft + columnIndex, top + rowIndex);
      }
    }
    glyphLeft += getBitmapWidth(bitmap) + gap;
  }
}

function getBitmaps(text: string, font = GLYPHS): string[] {
  return [...text].map((character) => font[character]);
}

function drawTick(image: RasterImage, value: number, row: number): void {
  for (const column of range(FRAME.left, FRAME.right, 3)) setPixel(image, column, row, GRID_COLOR);
  fillRectangle(image, {
    left: FRAME.right - TICK_LENGTH,
    right: FRAME.right,
    top: row,
    bottom: row,
  });
  const bitmaps = getBitmaps(String(value));
  const width = bitmaps.reduce((total, bitmap) => total + getBitmapWidth(bitmap), 0);
  drawGlyphs(image, bitmaps, Y_LABEL_RIGHT + 1 - width, row - Y_LABEL_OFFSET);
}

function drawTrace(image: RasterImage, trace: TraceName, rows: number[]): void {
  for (const [index, column] of COLUMNS.entries()) {
    // Each column extends halfway to its neighbors, so that a steep line has no gaps.
    const edgeRows = [index - 1, index, index + 1].map((neighborIndex) =>
      Math.round((rows[index] + (rows[neighborIndex] ?? rows[index])) / 2),
    );
    for (const row of range(Math.min(...edgeRows), Math.max(...edgeRows) + 1)) {
      setPixel(image, column, row, getTraceColor(trace, column, row));
    }
  }
}

function drawLegend(image: RasterImage, texts: string[]): void {
  strokeRectangle(image, LEGEND_BOX);
  for (const [index, { top }] of LEGEND_LINES.entries()) {
    const sampleLine = {
      left: LEGEND_BOX.left + 3,
      right: LEGEND_TEXT.left - 3,
      top: top + 4,
      bottom: top + 4,
    };
    fillRectangle(image, sampleLine, TRACE_COLORS[TRACE_NAMES[index]].normal);
    drawGlyphs(image, getBitmaps(texts[index], LEGEND_FONT), LEGEND_TEXT.left + 2, top, 1);
  }
}

/** Draws a plot in HVO's layout. As in the original, each trace has its mean subtracted. */
export function renderTiltPlot({
  timeWindow,
  getTilt,
  legendTexts = LEGEND_LINES.map(({ text }) => text),
}: TiltPlotOptions): RasterImage {
  const image = {
    ...PLOT_SIZE,
    pixels: Buffer.alloc(PLOT_SIZE.width * PLOT_SIZE.height * 3, 0xff),
  };
  const getTime = scaleLinear([FRAME.left, FRAME.right], [timeWindow.start, timeWindow.end]);
  const readings = COLUMNS.map((column) => getTilt(getTime(column + 0.5)));
  const traces = TRACE_NAMES.map((trace) => {
    const meanValue = mean(readings, (reading) => reading[trace]) ?? 0;
    return readings.map((reading) => reading[trace] - meanValue);
  });
  const [minValue = 0, maxValue = 0] = extent(traces.flat());
  const getRow = scaleLinear([minValue - 0.1, maxValue + 0.1], [FRAME.bottom, FRAME.top]).nice(6);

  for (const value of getRow.ticks(6)) drawTick(image, value, Math.round(getRow(value)));
  strokeRectangle(image, FRAME);
  TRACE_NAMES.forEach((trace, index) => drawTrace(image, trace, traces[index].map(getRow)));
  drawLegend(image, legendTexts);
  for (const [time, left] of [
    [timeWindow.start, CAPTION.startTimeLeft],
    [timeWindow.end, CAPTION.endTimeLeft],
  ]) {
    drawGlyphs(image, getBitmaps(formatHst(time, 'YYYY-MM-DD HH:mm:ss')), left, CAPTION.top);
  }
  drawGlyphs(image, getBitmaps('SIMULATED', LEGEND_FONT), FRAME.left, CAPTION.top, 2);
  return image;
}

export function encodePng({ width, height, pixels }: RasterImage): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
}
