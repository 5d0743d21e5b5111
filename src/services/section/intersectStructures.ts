import { pairs } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../geometry/greatCircle';
import { VOLCANOES } from '../geometry/volcanoes';
import { isInSwath, type LineProjection } from './createLineProjection';
import {
  BODIES,
  DECOLLEMENT_POLYGONS,
  type Ellipsoid,
  type Prism,
  type Vertex,
} from './structures';
import { SURFACE_TRACES } from './surfaceTraces';

/** A line that follows a trace crosses it repeatedly, at positions that mean nothing. */
const MIN_CROSSING_ANGLE_DEGREES = 45;
/** A summit is wider than its coordinates, so a narrow swath beside them still names it. */
const MIN_SUMMIT_SWATH_KM = 8;

/** A range of distances along the line. It may extend beyond either endpoint. */
export interface Interval {
  startKm: number;
  endKm: number;
}

/** The bounds of a body in the plane of the section. */
export type BodyIntersection = Interval &
  Pick<Ellipsoid | Prism, 'name' | 'shape' | 'topKm' | 'bottomKm'>;

interface SurfaceFeature {
  name: string;
  kind: 'summit' | 'surface';
  alongKm: number;
}

export interface SectionStructures {
  bodies: BodyIntersection[];
  /** Clipped to the line. */
  decollements: Interval[];
  surfaceFeatures: SurfaceFeature[];
}

/** Returns where `polyline` crosses the line or its extension, in ascending order. */
function findCrossings(
  projection: LineProjection,
  polyline: Vertex[],
): { alongKm: number; angleDegrees: number }[] {
  return pairs(polyline.map(([lat, lon]) => projection.projectCoordinates({ lat, lon })))
    .filter(([from, to]) => from.acrossKm < 0 !== to.acrossKm < 0)
    .map(([from, to]) => {
      const alongPerAcross = (to.alongKm - from.alongKm) / (to.acrossKm - from.acrossKm);
      return {
        alongKm: from.alongKm - from.acrossKm * alongPerAcross,
        angleDegrees: Math.atan2(1, Math.abs(alongPerAcross)) / RADIANS_PER_DEGREE,
      };
    })
    .sort((first, second) => first.alongKm - second.alongKm);
}

/** Crossings alternately enter and leave the polygon. */
function intersectPolygon(projection: LineProjection, polygon: Vertex[]): Interval[] {
  return pairs(findCrossings(projection, [...polygon, polygon[0]]))
    .filter((_, pairIndex) => pairIndex % 2 === 0)
    .map(([entry, exit]) => ({ startKm: entry.alongKm, endKm: exit.alongKm }));
}

function intersectBody(projection: LineProjection, body: Ellipsoid | Prism): BodyIntersection[] {
  if (body.shape === 'prism') {
    return intersectPolygon(projection, body.polygon).map((interval) => ({ ...body, ...interval }));
  }
  const [lat, lon] = body.center;
  const { alongKm, acrossKm } = projection.projectCoordinates({ lat, lon });
  if (Math.abs(acrossKm) >= body.radiusKm) return [];
  const scale = Math.sqrt(1 - (acrossKm / body.radiusKm) ** 2);
  const centerDepthKm = (body.topKm + body.bottomKm) / 2;
  const halfHeightKm = (body.bottomKm - centerDepthKm) * scale;
  return [
    {
      ...body,
      startKm: alongKm - body.radiusKm * scale,
      endKm: alongKm + body.radiusKm * scale,
      topKm: centerDepthKm - halfHeightKm,
      bottomKm: centerDepthKm + halfHeightKm,
    },
  ];
}

function findSummits(projection: LineProjection, widthKm: number): SurfaceFeature[] {
  return Object.values(VOLCANOES)
    .filter((volcano) => isInSwath(projection, Math.max(widthKm, MIN_SUMMIT_SWATH_KM), volcano))
    .map((volcano) => ({
      name: volcano.name,
      kind: 'summit',
      alongKm: projection.projectCoordinates(volcano).alongKm,
    }));
}

function findTraceCrossings(projection: LineProjection): SurfaceFeature[] {
  return SURFACE_TRACES.flatMap(({ name, polyline }) => {
    const crossing = findCrossings(projection, polyline).find(
      ({ alongKm, angleDegrees }) =>
        alongKm >= 0 &&
        alongKm <= projection.lengthKm &&
        angleDegrees >= MIN_CROSSING_ANGLE_DEGREES,
    );
    return crossing ? { name, kind: 'surface', alongKm: crossing.alongKm } : [];
  });
}

/** Returns what the vertical plane of the line cuts. `widthKm` affects only the summits. */
export function intersectStructures(
  projection: LineProjection,
  widthKm: number,
): SectionStructures {
  const { lengthKm } = projection;
  const overlapsLine = ({ startKm, endKm }: Interval): boolean => endKm > 0 && startKm < lengthKm;
  return {
    bodies: BODIES.flatMap((body) => intersectBody(projection, body)).filter(overlapsLine),
    decollements: DECOLLEMENT_POLYGONS.flatMap((polygon) => intersectPolygon(projection, polygon))
      .filter(overlapsLine)
      .map(({ startKm, endKm }) => ({
        startKm: Math.max(0, startKm),
        endKm: Math.min(lengthKm, endKm),
      })),
    surfaceFeatures: [...findSummits(projection, widthKm), ...findTraceCrossings(projection)],
  };
}
