import { geoEquirectangular, geoPath } from 'd3-geo';
import type { Position } from 'geojson';
import { BufferGeometry, Float32BufferAttribute, ShapePath, ShapeUtils, type Shape } from 'three';
import type { Point } from '../../../types/geometry';
import type { Vector } from '../../../types/scene';
import { RADIANS_PER_DEGREE } from '../../geometry/greatCircle';
import { getGlobePosition } from '../scenePositions';

/** A chord of this length stays within 0.25% of the sphere's radius. */
const MAX_EDGE_DEGREES = 8;

/** `x` is the longitude and `y` is the latitude. */
interface Vertex extends Point {
  index: number;
}

const degreeProjection = geoEquirectangular()
  .scale(1 / RADIANS_PER_DEGREE)
  .translate([0, 0])
  .reflectY(true)
  .precision(0);

/** Cuts a spherical polygon at the antimeridian into planar shapes, in degrees. */
function convertToShapes(rings: Position[][]): Shape[] {
  const path = new ShapePath();
  const ignoreCommand = (): void => undefined;
  geoPath(degreeProjection, {
    moveTo: (x, y) => path.moveTo(x, y),
    lineTo: (x, y) => path.lineTo(x, y),
    beginPath: ignoreCommand,
    closePath: ignoreCommand,
    arc: ignoreCommand,
  })({ type: 'Polygon', coordinates: rings });
  return path.toShapes();
}

function getSquaredLength(start: Point, end: Point): number {
  return (end.x - start.x) * (end.x - start.x) + (end.y - start.y) * (end.y - start.y);
}

/** Triangulates GeoJSON polygons on the unit sphere. */
export function createLandGeometry(polygons: Position[][][]): BufferGeometry {
  const positions: Vector[] = [];
  const indexes: number[] = [];

  function addVertex({ x, y }: Point): Vertex {
    positions.push(getGlobePosition({ lon: x, lat: y, depthKm: 0 }, 1));
    return { x, y, index: positions.length - 1 };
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

  for (const planarShape of polygons.flatMap(convertToShapes)) {
    const { shape, holes } = planarShape.extractPoints(1);
    // This call removes repeated end points from `shape` and `holes`, so it precedes their use.
    const triangles = ShapeUtils.triangulateShape(shape, holes);
    const vertices = [shape, ...holes].flat().map(addVertex);
    for (const [first, second, third] of triangles) {
      addTriangle(vertices[first], vertices[second], vertices[third]);
    }
  }

  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions.flat(), 3))
    .setIndex(indexes);
}
