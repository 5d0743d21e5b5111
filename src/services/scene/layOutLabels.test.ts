import { cross } from 'd3-array';
import fc from 'fast-check';
import { createSceneFrame } from '../../../dev/factories/createSceneFrame';
import { createSceneProjection } from './createSceneProjection';
import { listLabelAnchors } from './labelAnchors';
import { LABEL_HEIGHT, layOutLabels } from './layOutLabels';
import { GLOBE_SPACE, ISLAND_SPACE } from './sceneSpaces';

function listLabels(overrides = {}, region = 'hawaii') {
  const frame = createSceneFrame(overrides);
  const projection = createSceneProjection(frame.space, frame.camera, frame.viewport);
  return layOutLabels(listLabelAnchors(frame, region, projection), frame.viewport, 0);
}

const listTexts = (...parameters) => listLabels(...parameters).map((label) => label.text);

it('names all five volcanoes in the opening view', () => {
  expect(listTexts()).toEqual(
    expect.arrayContaining(['Kīlauea', 'Mauna Loa', 'Hualālai', 'Mauna Kea', 'Kamaʻehuakanaloa']),
  );
});

it('omits the seamount when the region excludes its quakes', () => {
  expect(listTexts({}, 'bigIsland')).not.toContain('Kamaʻehuakanaloa');
});

it.each([
  ['km', ['Sea level', '20 km', '40 km']],
  ['mi', ['Sea level', '12 mi', '24 mi']],
])('labels the depth rings in %s', (units, expectedTexts) => {
  expect(listTexts({ units })).toEqual(expect.arrayContaining(expectedTexts));
});

it('hides Hawaiʻi on the far side of the globe', () => {
  const camera = { ...GLOBE_SPACE.openingCamera, azimuthDegrees: 25 };

  expect(listTexts({ space: GLOBE_SPACE, camera })).toEqual([]);
});

it('overlaps no two labels from any camera', () => {
  const poses = fc.record({
    azimuthDegrees: fc.integer({ min: 0, max: 359 }),
    elevationDegrees: fc.integer({ min: -85, max: 85 }),
    distance: fc.integer({ min: ISLAND_SPACE.minDistance, max: ISLAND_SPACE.maxDistance }),
  });
  fc.assert(
    fc.property(poses, (pose) => {
      const labels = listLabels({ camera: { ...ISLAND_SPACE.openingCamera, ...pose } });

      const overlappingPairs = cross(labels, labels).filter(
        ([first, second]) =>
          first !== second &&
          Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
          Math.abs(first.y - second.y) < LABEL_HEIGHT,
      );

      expect(overlappingPairs).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
