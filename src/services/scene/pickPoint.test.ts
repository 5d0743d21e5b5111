import { createPointCloud, createSceneFrame } from '../../../dev/factories/createSceneFrame';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { DAY_MS } from '../time/durations';
import { createSceneProjection } from './createSceneProjection';
import { pickPoint } from './pickPoint';

const SUMMIT = { lat: 19.4, lon: -155.28, depthKm: 2 };
const PAHALA = { lat: 19.2, lon: -155.45, depthKm: 33 };

const { space, camera, viewport, appearance } = createSceneFrame();
const projection = createSceneProjection(space, camera, viewport);

function tapHypocenter(rows, hypocenter, timeStep = appearance.timeStep) {
  const tapPosition = projection.projectHypocenter(hypocenter, 1);
  return runTaskSynchronously(
    pickPoint(createPointCloud(rows), { ...appearance, timeStep }, projection, tapPosition),
  );
}

it('picks the quake under the tap', () => {
  expect(tapHypocenter([SUMMIT, PAHALA, { ...PAHALA, depthKm: 35 }], PAHALA)).toBe(1);
});

it('picks nothing far from every quake', () => {
  expect(tapHypocenter([SUMMIT], PAHALA)).toBeNull();
});

it('prefers a much stronger quake that is also under the finger', () => {
  expect(
    tapHypocenter(
      [
        { ...SUMMIT, depthKm: 2.5, mag: 5 },
        { ...SUMMIT, mag: 1 },
      ],
      SUMMIT,
    ),
  ).toBe(0);
});

it('ignores a quake that the time slider hides', () => {
  expect(
    tapHypocenter(
      [
        { ...SUMMIT, time: 0 },
        { ...PAHALA, time: DAY_MS },
      ],
      PAHALA,
      150,
    ),
  ).toBeNull();
});
