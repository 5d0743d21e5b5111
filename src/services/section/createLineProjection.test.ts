import fc from 'fast-check';
import { computeDistanceKm } from '../geometry/greatCircle';
import { createLineProjection } from './createLineProjection';
import { getEndpoint, hasMinimumLength, LINE_BBOX } from './sectionLine';

const LINE = { startLat: 19.06, startLon: -155.555, endLat: 19.5, endLon: -155.198 };

const lat = fc.double({ min: LINE_BBOX.minLat, max: LINE_BBOX.maxLat, noNaN: true });
const lon = fc.double({ min: LINE_BBOX.minLon, max: LINE_BBOX.maxLon, noNaN: true });
const lines = fc
  .record({ startLat: lat, startLon: lon, endLat: lat, endLon: lon })
  .filter(hasMinimumLength);

// Expected values are along-track and cross-track distances on a sphere of radius 6371 km,
// calculated from unit vectors.
it('measures the length of the great circle', () => {
  expect(createLineProjection(LINE).lengthKm).toBeCloseTo(61.626, 2);
});

it.each([
  { name: 'Halemaʻumaʻu', lat: 19.4066, lon: -155.2835, alongKm: 47.929, acrossKm: -0.792 },
  { name: 'Pāhala', lat: 19.203, lon: -155.479, alongKm: 17.481, acrossKm: -3.315 },
  { name: 'Hilina Pali', lat: 19.2906, lon: -155.3038, alongKm: 36.397, acrossKm: 5.366 },
  { name: 'Nāʻālehu', lat: 19.062, lon: -155.583, alongKm: -1.61, acrossKm: -2.473 },
])('projects $name within 50 m of its spherical offset', ({ alongKm, acrossKm, ...point }) => {
  expect(createLineProjection(LINE).projectCoordinates(point)).toEqual({
    alongKm: expect.closeTo(alongKm, 1),
    acrossKm: expect.closeTo(acrossKm, 1),
  });
});

it('agrees with the haversine length of any line within 50 m', () => {
  fc.assert(
    fc.property(lines, (line) => {
      const expectedKm = computeDistanceKm(getEndpoint(line, 'start'), getEndpoint(line, 'end'));

      expect(createLineProjection(line).lengthKm).toBeCloseTo(expectedKm, 1);
    }),
    { seed: 1 },
  );
});

it('inverts its own projection', () => {
  fc.assert(
    fc.property(lines, fc.record({ lat, lon }), (line, coordinates) => {
      const { projectCoordinates, unprojectOffset } = createLineProjection(line);

      expect(unprojectOffset(projectCoordinates(coordinates))).toEqual({
        lat: expect.closeTo(coordinates.lat, 8),
        lon: expect.closeTo(coordinates.lon, 8),
      });
    }),
    { seed: 1 },
  );
});
