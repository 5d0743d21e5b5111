import { runInNewContext } from 'node:vm';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { createQuakeSelection } from '../../../dev/factories/createQuakeSelection';
import { buildPointCloud } from '../scene/buildPointCloud';
import { panCamera } from '../scene/orbitCamera';
import { ISLAND_SPACE } from '../scene/sceneSpaces';
import { createWorkletRunner } from './createWorkletRunner';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
}));

/** Rebuilds a worklet from its compiled source and closure alone, as another runtime does. */
function unpackWorklet(value) {
  if (typeof value !== 'function') return value;
  if (!value.__initData) throw new Error(`${value.name} is not a worklet`);
  const entries = Object.entries(value.__closure).map(([name, captured]) => [
    name,
    unpackWorklet(captured),
  ]);
  return runInNewContext(`(${value.__initData.code})`).bind({
    __closure: Object.fromEntries(entries),
  });
}

beforeEach(() => {
  createWorkletRuntime.mockReset().mockReturnValue({});
  runOnRuntimeAsync.mockImplementation(async (_runtime, worklet, ...workletArguments) =>
    unpackWorklet(worklet)(...workletArguments),
  );
});

it.each([10, 5001])(
  'builds the point cloud of %d quakes in another runtime',
  async (quakeCount) => {
    const { catalog, quakeIndexes } = createQuakeSelection(new Array(quakeCount).fill({}));
    const expectedCloud = buildPointCloud(catalog, quakeIndexes, ISLAND_SPACE.bbox);

    const pointCloud = await createWorkletRunner()(
      buildPointCloud,
      catalog,
      quakeIndexes,
      ISLAND_SPACE.bbox,
    );

    expect(JSON.stringify(pointCloud)).toBe(JSON.stringify(expectedCloud));
  },
);

it('creates no runtime at launch', () => {
  createWorkletRunner();

  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it('reuses one runtime', async () => {
  const runWorklet = createWorkletRunner();
  const panArguments = [ISLAND_SPACE.openingCamera, { x: 1, y: 1 }, ISLAND_SPACE, 1000];

  await runWorklet(panCamera, ...panArguments);
  await runWorklet(panCamera, ...panArguments);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});
