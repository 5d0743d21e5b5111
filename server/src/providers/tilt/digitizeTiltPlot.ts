import { median, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { TimeWindow } from '../../../../src/types/filter';
import type { TiltSample } from '../../../../src/types/observatory';
import { assertKnownLegend } from './assertKnownLegend';
import { FRAME, getTraceColor, PLOT_SIZE, type TraceName } from './plotLayout';
import { getColor, type RasterImage } from './rasterImage';
import { readTimeAxis, readValueAxis } from './readPlotAxes';

const STATION = 'UWD';
const BLACK = 0x000000;
/** A trace may cover the rest of an edge. */
const MIN_BLACK_EDGE_FRACTION = 0.5;
const MIN_TRACE_COLUMN_COUNT = 10;

const FRAME_COLUMNS = range(FRAME.left, FRAME.right);
const FRAME_ROWS = range(FRAME.top, FRAME.bottom + 1);

function assertKnownFrame(image: RasterImage): void {
  const { width, height } = PLOT_SIZE;
  if (image.width !== width || image.height !== height) {
    throw new Error(
      `Plot must be ${width}x${height} pixels; received ${image.width}x${image.height}`,
    );
  }
  const edges = [
    ...[FRAME.top, FRAME.bottom].map((row) =>
      FRAME_COLUMNS.map((column) => getColor(image, column, row)),
    ),
    ...[FRAME.left, FRAME.right].map((column) =>
      FRAME_ROWS.map((row) => getColor(image, column, row)),
    ),
  ];
  const hasFrame = edges.every(
    (colors) =>
      colors.filter((color) => color === BLACK).length >= colors.length * MIN_BLACK_EDGE_FRACTION,
  );
  if (!hasFrame) throw new Error(`Plot has no frame at ${JSON.stringify(FRAME)}`);
}

/** Returns the median row of the trace in each column where it is visible. */
function readTrace(image: RasterImage, trace: TraceName): { column: number; row: number }[] {
  const points = FRAME_COLUMNS.flatMap((column) => {
    const medianRow = median(
      FRAME_ROWS.filter(
        (row) => getColor(image, column, row) === getTraceColor(trace, column, row),
      ),
    );
    return medianRow === undefined ? [] : [{ column, row: medianRow }];
  });
  if (points.length < MIN_TRACE_COLUMN_COUNT) {
    throw new Error(`Plot has a ${trace} trace in only ${points.length} columns`);
  }
  return points;
}

/** Reads a `UWD-TILT-*` plot. Throws unless its frame, legend and both axes are recognized. */
export function digitizeTiltPlot(image: RasterImage): {
  timeWindow: TimeWindow;
  samples: TiltSample[];
} {
  assertKnownFrame(image);
  assertKnownLegend(image);
  const valueAxis = readValueAxis(image);
  const timeWindow = readTimeAxis(image);
  const getValue = scaleLinear([FRAME.top, FRAME.bottom], [valueAxis.top, valueAxis.bottom]);
  const getTime = scaleLinear([FRAME.left, FRAME.right], [timeWindow.start, timeWindow.end]);
  const getMicrorad = (row: number): number => Number(getValue(row).toFixed(3));

  const radialPoints = readTrace(image, 'radial');
  const tangentialPoints = readTrace(image, 'tangential');
  // Interpolates the columns in which the legend or the other trace hides this one.
  const getTangentialRow = scaleLinear(
    tangentialPoints.map(({ column }) => column),
    tangentialPoints.map(({ row }) => row),
  ).clamp(true);

  const samples = radialPoints.map(({ column, row }) => ({
    station: STATION,
    time: Math.round(getTime(column + 0.5)),
    radialMicrorad: getMicrorad(row),
    tangentialMicrorad: getMicrorad(getTangentialRow(column)),
  }));
  return { timeWindow, samples };
}
