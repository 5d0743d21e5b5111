import { buildPointCloud } from '../../src/services/scene/buildPointCloud';
import { fitViewport } from '../../src/services/scene/fitViewport';
import { ISLAND_SPACE } from '../../src/services/scene/sceneSpaces';
import { LAST_TIME_STEP } from '../../src/services/scene/timeSteps';
import type { Quake } from '../../src/types/quake';
import type { PointCloud, SceneFrame } from '../../src/types/scene';
import { createQuakeSelection } from './createQuakeSelection';

export function createPointCloud(rows: Partial<Quake>[], space = ISLAND_SPACE): PointCloud {
  const { catalog, quakeIndexes } = createQuakeSelection(rows);
  return buildPointCloud(catalog, quakeIndexes, space.bbox);
}

/** Defaults to the island's opening view on a phone, without quakes. */
export function createSceneFrame(overrides: Partial<SceneFrame> = {}): SceneFrame {
  const { space = ISLAND_SPACE } = overrides;
  return {
    space,
    units: 'km',
    camera: space.openingCamera,
    viewport: fitViewport(space, { width: 390, height: 600 }),
    pointCloud: null,
    appearance: {
      colorMode: 'depth',
      depthExaggeration: 1,
      timeStep: LAST_TIME_STEP,
      isPlaying: false,
    },
    ...overrides,
  };
}
