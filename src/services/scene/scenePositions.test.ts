import fc from 'fast-check';
import { ISLAND_TERRAIN } from '../geometry/islandTerrain';
import { RING_RADIUS_KM, traceIslandCoastline } from './islandOutlines';
import { getGlobePosition, getIslandPosition } from './scenePositions';
import { ISLAND_SPACE } from './sceneSpaces';

const matchVector = (vector, digits = 6) => vector.map((value) => expect.closeTo(value, digits));
const getGlobeRadius = (depthKm, exaggeration) =>
  Math.hypot(...getGlobePosition({ lat: 10, lon: 20, depthKm }, exaggeration));

describe('getIslandPosition', () => {
  it('places Kīlauea east and south of the origin, with depth exaggerated 3 times', () => {
    // 0.273° of longitude at 104.75 km each, and 0.179° of latitude at 111.19 km each.
    const position = getIslandPosition({ lat: 19.421, lon: -155.287, depthKm: 10 });

    expect(position).toEqual(matchVector([28.6, -30, 19.9], 1));
  });

  it('keeps the coastline inside the sea level ring', () => {
    const radiiKm = traceIslandCoastline().map((position) => Math.hypot(...position));

    expect(Math.max(...radiiKm)).toBeLessThan(RING_RADIUS_KM);
  });

  it('has terrain for the whole island space', () => {
    expect(ISLAND_SPACE.bbox).toEqual(ISLAND_TERRAIN.bbox);
  });
});

describe('getGlobePosition', () => {
  it.each([
    [0, 0, [0, 0, 1]],
    [0, 90, [1, 0, 0]],
    [90, 0, [0, 1, 0]],
    [30, -120, [-0.75, 0.5, -Math.sqrt(3) / 4]],
  ])('places latitude %d, longitude %d on the unit sphere', (lat, lon, expectedPosition) => {
    expect(getGlobePosition({ lat, lon, depthKm: 0 }, 5)).toEqual(matchVector(expectedPosition));
  });

  it('is continuous across the antimeridian', () => {
    const westPosition = getGlobePosition({ lat: -20, lon: 179.9999, depthKm: 600 }, 4);
    const eastPosition = getGlobePosition({ lat: -20, lon: -179.9999, depthKm: 600 }, 4);

    expect(westPosition).toEqual(matchVector(eastPosition, 4));
  });

  it('is true to scale at 1x', () => {
    expect(getGlobeRadius(637.1, 1)).toBeCloseTo(0.9, 9);
  });

  it('multiplies a shallow depth by the exaggeration', () => {
    expect((1 - getGlobeRadius(1, 20)) * 6371).toBeCloseTo(20, 1);
  });

  it('keeps a 700 km quake on its side of the center at 20x', () => {
    expect(getGlobePosition({ lat: 0, lon: 0, depthKm: 700 }, 20)[2]).toBeCloseTo(0.0975, 3);
  });

  it('preserves depth order at every exaggeration', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -4, max: 799 }),
        fc.integer({ min: 1, max: 20 }),
        (depthKm, exaggeration) => {
          expect(getGlobeRadius(depthKm + 1, exaggeration)).toBeLessThan(
            getGlobeRadius(depthKm, exaggeration),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
