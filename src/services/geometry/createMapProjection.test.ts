import fc from 'fast-check';
import { createMapProjection } from './createMapProjection';

const SIZE = { width: 400, height: 200 };
const projection = createMapProjection({ minLat: 55, maxLat: 65, minLon: 170, maxLon: 190 }, SIZE);

it('halves the width of a degree at 60 degrees north, across the antimeridian', () => {
  expect(projection.projectCoordinates({ lat: 61, lon: -179 })).toEqual({
    x: expect.closeTo(210),
    y: expect.closeTo(80),
  });
});

it('projects a geometry to the same positions as its coordinates', () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [180, 60],
      [-179, 61],
    ],
  };

  expect(projection.projectGeometry(line)).toBe('M200,100L210,80');
});

it('inverts every point of the view', () => {
  fc.assert(
    fc.property(fc.nat(SIZE.width), fc.nat(SIZE.height), (x, y) => {
      const point = projection.projectCoordinates(projection.unprojectPoint({ x, y }));

      expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    }),
    { seed: 1 },
  );
});
