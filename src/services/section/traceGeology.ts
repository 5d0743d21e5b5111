import { area, line } from 'd3-shape';
import type { Point } from '../../types/geometry';
import { traceEllipse } from '../charts/traceEllipse';
import type { BoundaryName, SectionLayout } from './createSectionLayout';
import type { BodyIntersection, Interval, SectionStructures } from './intersectStructures';

/** SVG path data. */
export interface GeologyPaths {
  ocean: string;
  edifice: string;
  crust: string;
  mantle: string;
  surface: string;
  moho: string;
  bodies: string;
  decollements: string;
}

const traceLine = line<Point>(
  (point) => point.x,
  (point) => point.y,
);

function traceBody(body: BodyIntersection, { getPoint }: SectionLayout): string {
  const { x: left, y: top } = getPoint(body.startKm, body.topKm);
  const { x: right, y: bottom } = getPoint(body.endKm, body.bottomKm);
  if (body.shape === 'prism') return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return traceEllipse(center, right - center.x, bottom - center.y);
}

export function traceGeology(
  layout: SectionLayout,
  { bodies, decollements }: SectionStructures,
): GeologyPaths {
  const { profile, projection, size, getPoint, getBoundaryPoint } = layout;
  const wholeLine = { startKm: 0, endKm: projection.lengthKm };

  function listBoundaryPoints(boundaryName: BoundaryName, { startKm, endKm }: Interval): Point[] {
    const innerDistancesKm = profile
      .map((sample) => sample.alongKm)
      .filter((alongKm) => alongKm > startKm && alongKm < endKm);
    return [startKm, ...innerDistancesKm, endKm].map((alongKm) =>
      getBoundaryPoint(alongKm, boundaryName),
    );
  }

  function traceBand(topPoints: Point[], getBottomY: (index: number) => number): string {
    const traceArea = area<Point>()
      .x((point) => point.x)
      .y0((_, index) => getBottomY(index))
      .y1((point) => point.y);
    return traceArea(topPoints) ?? '';
  }

  const surface = listBoundaryPoints('surfaceKm', wholeLine);
  const crustTop = listBoundaryPoints('crustTopKm', wholeLine);
  const moho = listBoundaryPoints('mohoKm', wholeLine);
  const seaLevelY = getPoint(0, 0).y;
  const decollementPaths = decollements.map((interval) =>
    traceLine(listBoundaryPoints('crustTopKm', interval)),
  );
  return {
    ocean: traceBand(surface, (index) => Math.min(seaLevelY, surface[index].y)),
    edifice: traceBand(surface, (index) => crustTop[index].y),
    // Each layer starts at the surface and is painted over, so antialiasing leaves no seams.
    crust: traceBand(surface, (index) => moho[index].y),
    mantle: traceBand(surface, (index) => Math.max(size.height, moho[index].y)),
    surface: traceLine(surface) ?? '',
    moho: traceLine(moho) ?? '',
    bodies: bodies.map((body) => traceBody(body, layout)).join(''),
    decollements: decollementPaths.join(''),
  };
}
