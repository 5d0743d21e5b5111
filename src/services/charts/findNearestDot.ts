import { least } from 'd3-array';
import type { PlotDot } from '../../types/chart';
import type { Point } from '../../types/geometry';

/** Returns the dot nearest to `point`, or null if none is within `maxDistance` dp. */
export function findNearestDot(dots: PlotDot[], point: Point, maxDistance: number): PlotDot | null {
  const computeDistance = (dot: PlotDot): number => Math.hypot(dot.x - point.x, dot.y - point.y);
  const nearestDot = least(dots, computeDistance);
  return nearestDot && computeDistance(nearestDot) <= maxDistance ? nearestDot : null;
}
