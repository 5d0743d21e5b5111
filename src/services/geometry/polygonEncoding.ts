import { range } from 'd3-array';
import type { MultiPolygon, Position } from 'geojson';

const UNITS_PER_DEGREE = 100_000;

/** Each ring is one flat array of integers, which takes a quarter of the bytecode of positions. */
type EncodedPolygons = number[][][];

export function encodePolygons(polygons: Position[][][]): EncodedPolygons {
  return polygons.map((rings) =>
    rings.map((ring) => ring.flat().map((degrees) => Math.round(degrees * UNITS_PER_DEGREE))),
  );
}

function decodeRing(values: number[]): Position[] {
  return range(0, values.length, 2).map((index) => [
    values[index] / UNITS_PER_DEGREE,
    values[index + 1] / UNITS_PER_DEGREE,
  ]);
}

export function decodePolygons(polygons: EncodedPolygons): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(decodeRing)) };
}
