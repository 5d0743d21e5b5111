import { geoArea } from 'd3-geo';
import { Triangle } from 'three';
import { WORLD_LAND } from '../../geometry/coastlines';
import { createLandGeometry } from './createLandGeometry';

function computeMeshArea(polygons) {
  const { index, attributes } = createLandGeometry(polygons);
  const triangle = new Triangle();
  let area = 0;
  for (let offset = 0; offset < index.count; offset += 3) {
    area += triangle
      .setFromAttributeAndIndices(attributes.position, ...index.array.slice(offset, offset + 3))
      .getArea();
  }
  return area;
}

it('fills a polygon across the antimeridian by the shorter way', () => {
  const ring = [
    [179, -1],
    [179, 1],
    [-179, 1],
    [-179, -1],
    [179, -1],
  ];

  expect(computeMeshArea([[ring]])).toBeCloseTo((Math.PI / 90) ** 2, 5);
});

it('covers the spherical area of the world’s land', () => {
  expect(computeMeshArea(WORLD_LAND.coordinates) / geoArea(WORLD_LAND)).toBeCloseTo(1, 1);
});
