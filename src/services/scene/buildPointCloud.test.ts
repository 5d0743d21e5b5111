import { createPointCloud } from '../../../dev/factories/createSceneFrame';
import { DAY_MS } from '../time/durations';
import { GLOBE_SPACE } from './sceneSpaces';
import { LAST_TIME_STEP } from './timeSteps';

const TONGA = { lat: -20, lon: -175 };
const createRows = (count, row = {}) => new Array(count).fill(row);

it('draws 5,000 quakes individually', () => {
  expect(createPointCloud(createRows(5000)).quakeIndexes).toHaveLength(5000);
});

it('groups 5,001 quakes', () => {
  expect(createPointCloud(createRows(5001, { time: 0 })).quakeCounts).toEqual(
    Float32Array.of(5001),
  );
});

it('counts only drawn quakes toward the grouping threshold', () => {
  expect(createPointCloud([...createRows(5000, TONGA), {}]).isGrouped).toBe(false);
});

it('counts the quakes outside the terrain', () => {
  expect(createPointCloud([TONGA, {}, TONGA])).toMatchObject({ drawnCount: 1, outsideCount: 2 });
});

it('counts the quakes of unknown depth', () => {
  expect(createPointCloud([{ depthKm: null }, {}])).toMatchObject({
    drawnCount: 1,
    unknownDepthCount: 1,
  });
});

it('stores longitude, latitude and depth for the vertex shader', () => {
  const pointCloud = createPointCloud([{ ...TONGA, depthKm: 600 }], GLOBE_SPACE);

  expect(pointCloud.hypocenters).toEqual(Float32Array.of(-175, -20, 600));
});

it('starts each quake at the first time step that is not before it', () => {
  const rows = [0, 10, 10.05, 30].map((day) => ({ time: day * DAY_MS }));

  expect(createPointCloud(rows).startSteps).toEqual(Float32Array.of(0, 100, 101, 300));
});

it('includes the newest quake in the last time step of a window before 1970', () => {
  const rows = [-4_287_000_000_123, -7].map((time) => ({ time }));

  expect(createPointCloud(rows).cumulativeCounts[LAST_TIME_STEP]).toBe(2);
});

it('draws stronger quakes over weaker ones, and newer over older', () => {
  const rows = [10, 2.95, 2.9, null, 2.1, -1].map((mag) => ({ mag }));

  expect(createPointCloud(rows).drawOrder).toEqual(Uint32Array.of(3, 5, 2, 4, 1, 0));
});

it('accepts an empty selection', () => {
  expect(createPointCloud([])).toMatchObject({ drawnCount: 0, strongestQuakeIndex: null });
});
