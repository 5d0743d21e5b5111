import { mean } from 'd3-array';
import type { Position } from 'geojson';
import { BufferGeometry, Float32BufferAttribute, ShapeUtils, Vector2 } from 'three';
import type { Point } from '../../../types/geometry';
import { getNearestAngle } from '../orbitCamera';
import { getGlobePosition } from '../scenePositions';

/** A chord of this length stays within 0.25% of the sphere's radius. */
const MAX_EDGE_DEGREES = 8;

/** `x` is the longitude and `y` is the latitude. */
interface Vertex extends Point {
  index: number;
}

/**
 * Converts a spherical ring to a planar one. Longitudes start near `referenceLon` and continue past
 * ±180° instead of wrapping, and a ring around a pole is closed through that pole.
 */
function unwrapRing(ring: Position[], referenceLon: number): Vector2[] {
  let previousLon = referenceLon;
  const points = ring.map(([lon, lat]) => {
    previousLon = getNearestAngle(lon, previousLon);
    return new Vector2(previousLon, lat);
  });
  const [start] = points;
  if (Math.abs(previousLon - start.x) < 180) return points;
  const poleLat = Math.sign(start.y) * 90;
  return [...points, new Vector2(previousLon, poleLat), new Vector2(start.x, poleLat)];
}

function getSquaredLength(start: Point, end: Point): number {
  return (end.x - start.x) * (end.x - start.x) + (end.y - start.y) * (end.y - start.y);
}

/** Triangulates GeoJSON polygons on the unit sphere. */
export function createLandGeometry(polygons: Position[][][]): BufferGeometry {
  const positions: number[] = [];
  const indexes: number[] = [];

  function addVertex({ x, y }: Point): Vertex {
    positions.push(...getGlobePosition({ lon: x, lat: y, depthKm: 0 }, 1));
    return { x, y, index: positions.length / 3 - 1 };
  }

  // Bisecting the longest edge splits an edge identically in both triangles that share it.
  function addTriangle(first: Vertex, second: Vertex, third: Vertex): void {
    const firstLength = getSquaredLength(first, second);
    const otherLength = Math.max(getSquaredLength(second, third), getSquaredLength(third, first));
    if (Math.max(firstLength, otherLength) <= MAX_EDGE_DEGREES * MAX_EDGE_DEGREES) {
      indexes.push(first.index, second.index, third.index);
    } else if (firstLength < otherLength) {
      addTriangle(second, third, first);
    } else {
      const midpoint = addVertex({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      addTriangle(third, first, midpoint);
      addTriangle(second, third, midpoint);
    }
  }

  for (const [exteriorRing, ...holeRings] of polygons) {
    const contour = unwrapRing(exteriorRing, 0);
    const holes = holeRings.map((ring) => unwrapRing(ring, mean(contour, (point) => point.x) ?? 0));
    // This call removes repeated end points from `contour` and `holes`, so it precedes their use.
    const triangles = ShapeUtils.triangulateShape(contour, holes);
    const vertices = [contour, ...holes].flat().map(addVertex);
    for (const [first, second, third] of triangles) {
      addTriangle(vertices[first], vertices[second], vertices[third]);
    }
  }

  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setIndex(indexes);
}
