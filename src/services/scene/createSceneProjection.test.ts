import fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three';
import { createSceneFrame } from '../../../dev/factories/createSceneFrame';
import { createSceneProjection } from './createSceneProjection';
import { fitViewport } from './fitViewport';
import { getRevealingCamera } from './getRevealingCamera';
import { applyOrbitCamera } from './rendering/applyOrbitCamera';
import { GLOBE_SPACE, ISLAND_SPACE } from './sceneSpaces';

const VIEWPORT = { width: 400, height: 600, center: { x: 200, y: 250 }, focalLength: 1000 };
const CAMERA = {
  azimuthDegrees: 0,
  elevationDegrees: 0,
  distance: 500,
  targetX: 0,
  targetY: 0,
  targetZ: 0,
};

it.each([
  ['south', { azimuthDegrees: 0 }, { x: 200 + 100_000 / 250, y: 250 + 50_000 / 250 }],
  ['east', { azimuthDegrees: 90 }, { x: 200 - 250_000 / 400, y: 250 + 50_000 / 400 }],
  ['zenith', { elevationDegrees: 90 }, { x: 200 + 100_000 / 550, y: 250 + 250_000 / 550 }],
])('projects by similar triangles from the %s', (_direction, angles, { x, y }) => {
  const projection = createSceneProjection(ISLAND_SPACE, { ...CAMERA, ...angles }, VIEWPORT);

  expect(projection.projectPosition([100, -50, 250])).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

it('omits a position behind the camera', () => {
  expect(
    createSceneProjection(ISLAND_SPACE, CAMERA, VIEWPORT).projectPosition([0, 0, 501]),
  ).toBeNull();
});

it('omits a quake on the far side of the globe', () => {
  const projection = createSceneProjection(GLOBE_SPACE, { ...CAMERA, distance: 10 }, VIEWPORT);

  expect(projection.projectHypocenter({ lat: 0, lon: 100, depthKm: 600 }, 20)).toBeNull();
});

it('agrees with the three camera that draws the scene', () => {
  const coordinate = fc.integer({ min: -100, max: 100 });
  const cameras = fc.record({
    azimuthDegrees: fc.integer({ min: -720, max: 720 }),
    elevationDegrees: fc.integer({ min: -85, max: 85 }),
    distance: fc.integer({ min: 400, max: 1200 }),
    targetX: coordinate,
    targetY: coordinate,
    targetZ: coordinate,
  });
  fc.assert(
    fc.property(cameras, fc.tuple(coordinate, coordinate, coordinate), (camera, position) => {
      const threeCamera = new PerspectiveCamera();
      applyOrbitCamera(threeCamera, { space: ISLAND_SPACE, camera, viewport: VIEWPORT });
      threeCamera.updateMatrixWorld();
      const { x, y } = new Vector3(...position).project(threeCamera);

      expect(
        createSceneProjection(ISLAND_SPACE, camera, VIEWPORT).projectPosition(position),
      ).toEqual({
        x: expect.closeTo((x + 1) * 200),
        y: expect.closeTo((1 - y) * 300),
      });
    }),
    { seed: 1 },
  );
});

it('centers the scene between the insets', () => {
  const viewport = fitViewport(
    ISLAND_SPACE,
    { width: 400, height: 700 },
    { top: 150, bottom: 50, left: 0, right: 100 },
  );

  expect(viewport.center).toEqual({ x: 150, y: 400 });
});

describe('getRevealingCamera', () => {
  it('leaves the camera alone for a quake in clear view', () => {
    expect(
      getRevealingCamera(createSceneFrame(), { lat: 19.2, lon: -155.4, depthKm: 33 }),
    ).toBeNull();
  });

  it('turns the globe to a quake on its far side', () => {
    const camera = getRevealingCamera(createSceneFrame({ space: GLOBE_SPACE }), {
      lat: 38,
      lon: 23,
      depthKm: 10,
    });

    expect(camera).toMatchObject({ azimuthDegrees: 23, elevationDegrees: 38 });
  });
});
