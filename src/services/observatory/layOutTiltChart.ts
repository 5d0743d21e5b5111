import { extent, least } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Point, Size } from '../../types/geometry';
import type { TiltSample } from '../../types/observatory';
import { clampNumber } from '../geometry/clampNumber';
import type { TiltTrend } from './findTiltTrends';

export const VALUE_TICK_COUNT = 5;

/** The space that a label such as "Deflation −33.9" takes, with a margin, in dp. */
const TREND_LABEL_SIZE = { width: 96, height: 20 };

/** Candidate label centers around a trend's midpoint, in label sizes, nearest first. */
const LABEL_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4].flatMap((y) =>
  [0.55, -0.55, 0].map((x) => ({ x, y })),
);

export interface TiltChartLayout {
  size: Size;
  getX: ScaleLinear<number, number>;
  getY: ScaleLinear<number, number>;
  radialPoints: Point[];
  tangentialPoints: Point[];
}

export function layOutTiltChart(samples: TiltSample[], size: Size): TiltChartLayout {
  const values = samples.flatMap((sample) => [sample.radialMicrorad, sample.tangentialMicrorad]);
  const [minValue = 0, maxValue = 0] = extent(values);
  const getX = scaleLinear([samples[0].time, samples[samples.length - 1].time], [0, size.width]);
  const getY = scaleLinear([minValue, maxValue], [size.height, 0]).nice(VALUE_TICK_COUNT);
  return {
    size,
    getX,
    getY,
    radialPoints: samples.map((sample) => ({
      x: getX(sample.time),
      y: getY(sample.radialMicrorad),
    })),
    tangentialPoints: samples.map((sample) => ({
      x: getX(sample.time),
      y: getY(sample.tangentialMicrorad),
    })),
  };
}

export function createLinePath(points: Point[]): string {
  return (
    line<Point>(
      ({ x }) => x,
      ({ y }) => y,
    )(points) ?? ''
  );
}

export function createAreaPath(points: Point[], baselineY: number): string {
  return (
    area<Point>(
      ({ x }) => x,
      baselineY,
      ({ y }) => y,
    )(points) ?? ''
  );
}

function countPointsNear(center: Point, points: Point[], sizeRatio: number): number {
  return points.filter(
    ({ x, y }) =>
      Math.abs(x - center.x) < TREND_LABEL_SIZE.width * sizeRatio &&
      Math.abs(y - center.y) < TREND_LABEL_SIZE.height * sizeRatio,
  ).length;
}

/** Returns a label center for each trend that avoids the other labels, and then the traces. */
export function placeTrendLabels(trends: TiltTrend[], layout: TiltChartLayout): Point[] {
  const { size, getX, getY } = layout;
  const { width, height } = TREND_LABEL_SIZE;
  const tracePoints = [...layout.radialPoints, ...layout.tangentialPoints];
  const centers: Point[] = [];
  for (const { from, to } of trends) {
    const midpoint = {
      x: getX((from.time + to.time) / 2),
      y: getY((from.radialMicrorad + to.radialMicrorad) / 2),
    };
    const candidates = LABEL_OFFSETS.map((offset) => ({
      x: clampNumber(midpoint.x + offset.x * width, width / 2, size.width - width / 2),
      y: clampNumber(midpoint.y + offset.y * height, height / 2, size.height - height / 2),
    }));
    const computeOverlap = (center: Point): number =>
      countPointsNear(center, centers, 1) * tracePoints.length +
      countPointsNear(center, tracePoints, 0.5);
    centers.push(least(candidates, computeOverlap) ?? midpoint);
  }
  return centers;
}
