import fc from 'fast-check';
import {
  convertDragToRotation,
  getCameraAxes,
  getNearestAngle,
  panCamera,
  rotateCamera,
  zoomCamera,
} from './orbitCamera';
import { GLOBE_SPACE, ISLAND_SPACE } from './sceneSpaces';

const FOCAL_LENGTH = 1000;
const SOUTH_CAMERA = {
  ...ISLAND_SPACE.openingCamera,
  azimuthDegrees: 0,
  elevationDegrees: 0,
  distance: 500,
};

function dragIsland(camera, drag) {
  return rotateCamera(camera, convertDragToRotation(drag, camera, ISLAND_SPACE, FOCAL_LENGTH));
}

it('tilts the island toward the viewer on an upward drag', () => {
  expect(dragIsland(SOUTH_CAMERA, { x: 0, y: -100 }).elevationDegrees).toBeCloseTo(35);
});

it('moves the camera west on a drag to the right', () => {
  expect(dragIsland(SOUTH_CAMERA, { x: 100, y: 0 }).azimuthDegrees).toBeCloseTo(-35);
});

it('stays upright and level after any sequence of drags', () => {
  const distance = fc.integer({ min: -900, max: 900 });
  fc.assert(
    fc.property(fc.array(fc.record({ x: distance, y: distance })), (drags) => {
      const { right, up } = getCameraAxes(drags.reduce(dragIsland, SOUTH_CAMERA));

      expect(right[1]).toBe(0);
      expect(up[1]).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});

it('turns the globe by the arc under the finger', () => {
  // The surface is 5 radii from the camera, so one radius spans 200 dp and 20 dp is 0.1 rad.
  const camera = { ...GLOBE_SPACE.openingCamera, elevationDegrees: 0, distance: 6 };

  const rotation = convertDragToRotation({ x: 20, y: 20 }, camera, GLOBE_SPACE, FOCAL_LENGTH);

  expect(rotation).toEqual({
    azimuthDegrees: expect.closeTo(-5.73),
    elevationDegrees: expect.closeTo(5.73),
  });
});

it('turns the globe twice as far at 60° N, where a parallel is half as long', () => {
  const camera = { ...GLOBE_SPACE.openingCamera, elevationDegrees: 60, distance: 6 };

  const rotation = convertDragToRotation({ x: 20, y: 0 }, camera, GLOBE_SPACE, FOCAL_LENGTH);

  expect(rotation.azimuthDegrees).toBeCloseTo(-11.46);
});

it.each([
  [2, 250],
  [100, ISLAND_SPACE.minDistance],
  [0.01, ISLAND_SPACE.maxDistance],
])('zooms by %d to the distance %d', (scale, expectedDistance) => {
  expect(zoomCamera(SOUTH_CAMERA, scale, ISLAND_SPACE).distance).toBe(expectedDistance);
});

it('pans the target opposite to the drag', () => {
  const camera = panCamera(SOUTH_CAMERA, { x: 40, y: 20 }, ISLAND_SPACE, FOCAL_LENGTH);

  expect(camera).toEqual({ ...SOUTH_CAMERA, targetX: -20, targetY: SOUTH_CAMERA.targetY + 10 });
});

it('limits a pan so that the scene cannot be lost', () => {
  const camera = panCamera(SOUTH_CAMERA, { x: -9000, y: 0 }, ISLAND_SPACE, FOCAL_LENGTH);

  expect(camera.targetX).toBeCloseTo(ISLAND_SPACE.maxPanDistance);
});

it.each([
  [20, 100, 20],
  [20, 350, 380],
  [20, -1000, -1060],
])('turns to azimuth %d from %d by the shorter way', (azimuth, reference, expectedAzimuth) => {
  expect(getNearestAngle(azimuth, reference)).toBe(expectedAzimuth);
});
