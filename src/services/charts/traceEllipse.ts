import type { Point } from '../../types/geometry';

/** A tenth of a dp is finer than a pixel, and keeps path data short. */
function roundLength(length: number): number {
  return Math.round(length * 10) / 10;
}

/** Returns SVG path data, so that many shapes can share one path element. */
export function traceEllipse(center: Point, radiusX: number, radiusY = radiusX): string {
  const roundedRadiusX = roundLength(radiusX);
  const arc = `a${roundedRadiusX} ${roundLength(radiusY)} 0 1 0`;
  const start = `M${roundLength(center.x - radiusX)} ${roundLength(center.y)}`;
  return `${start}${arc} ${2 * roundedRadiusX} 0${arc} ${-2 * roundedRadiusX} 0`;
}
