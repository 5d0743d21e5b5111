import fc from 'fast-check';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { createSectionLine } from '../../../dev/factories/createSectionLine';
import { simulateQuakes } from '../../../dev/factories/simulateQuakes';
import { createCatalog } from '../catalog/createCatalog';
import { createSelection } from '../catalog/createSelection';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { buildSection } from './buildSection';
import { locateQuake } from './createSectionLayout';
import { describeCaveats, describeQuakeCount, getStrongestQuake } from './describeSection';
import { estimateLabelSize } from './positionLabels';
import { hasMinimumLength } from './sectionLine';

const PLOT_SIZE = { width: 400, height: 300 };

function buildTestSection(quakes, line = createSectionLine()) {
  const selection = createSelection(createCatalog(quakes, 'test'));
  return runTaskSynchronously(buildSection(selection, line, PLOT_SIZE));
}

describe('hypocenters', () => {
  it('plots distance from the start on x and depth on y', () => {
    const { dots } = buildTestSection([createQuake({ lat: 19.3, depthKm: 40 })]);

    expect(dots).toMatchObject([{ x: expect.closeTo(100), y: expect.closeTo(300) }]);
  });

  it('plots a quake above sea level above the zero of the depth axis', () => {
    const { dots, layout } = buildTestSection([createQuake({ depthKm: -0.8 })]);

    expect(dots[0].y).toBeLessThan(layout.getPoint(0, 0).y);
  });

  // One degree of longitude is 104.88 km at 19.4° N.
  it.each([
    { position: '4.9 km east', lon: -155.28 + 4.9 / 104.88, expectedCount: 1 },
    { position: '4.9 km west', lon: -155.28 - 4.9 / 104.88, expectedCount: 1 },
    { position: '5.1 km east', lon: -155.28 + 5.1 / 104.88, expectedCount: 0 },
    { position: '5.1 km west', lon: -155.28 - 5.1 / 104.88, expectedCount: 0 },
    { position: 'before the start', lat: 19.199, expectedCount: 0 },
    { position: 'beyond the end', lat: 19.601, expectedCount: 0 },
    { position: 'on the opposite meridian', lon: 24.72, expectedCount: 0 },
  ])('counts $expectedCount for a quake $position of a 10 km swath', (testCase) => {
    const { lat = 19.4, lon = -155.28, expectedCount } = testCase;

    expect(buildTestSection([createQuake({ lat, lon })]).quakes.swathCount).toBe(expectedCount);
  });

  it('locates a selected quake on its own dot', () => {
    const quake = createQuake({ lat: 19.33, lon: -155.26, depthKm: 8 });
    const { layout, dots } = buildTestSection([quake]);

    expect(dots[0]).toMatchObject(locateQuake(layout, quake));
  });
});

describe('dense data', () => {
  it('retains the strongest quake of a cell', () => {
    const section = buildTestSection([2, 4.1, null, 3].map((mag) => createQuake({ mag })));

    expect(section.dots).toHaveLength(1);
    expect(getStrongestQuake(section).mag).toBe(4.1);
  });

  it('says that quakes are grouped', () => {
    expect(describeQuakeCount(buildTestSection(createQuakes(1001)))).toBe('1,001 quakes, grouped');
  });

  it('yields before it draws more than 500 dots', () => {
    const quakes = createQuakes(501, (index) => ({
      lat: 19.21 + (index % 30) / 100,
      depthKm: Math.floor(index / 30),
    }));
    const selection = createSelection(createCatalog(quakes, 'test'));

    expect(buildSection(selection, createSectionLine(), PLOT_SIZE).next().done).toBe(false);
  });

  it('draws at most six paths of dots', () => {
    expect(buildTestSection(simulateQuakes(5000)).hypocenterLayers.length).toBeLessThanOrEqual(6);
  });
});

describe('caveats', () => {
  it('counts quakes of unknown depth and quakes below the axis', () => {
    const section = buildTestSection([null, null, 41].map((depthKm) => createQuake({ depthKm })));

    expect(describeCaveats(section)).toContain('Not shown: 2 of unknown depth, 1 out of range');
  });

  it('gives a quake of unknown depth an epicenter tick but no dot', () => {
    const section = buildTestSection([createQuake({ depthKm: null })]);

    expect(section.epicenterLayers).toHaveLength(1);
    expect(section.hypocenterLayers).toEqual([]);
  });

  it('states the vertical exaggeration', () => {
    // Offshore, the axis spans -0.5 to 10 km: (300 dp / 10.5 km) / (400 dp / 44.48 km) = 3.18.
    const line = createSectionLine({ startLon: -154.6, endLon: -154.6, maxDepthKm: 10 });

    expect(describeCaveats(buildTestSection([], line))).toContain('Vertical exaggeration 3.2×');
  });
});

it('never overlaps two labels', () => {
  const lat = fc.integer({ min: 1900, max: 1970 }).map((hundredths) => hundredths / 100);
  const lon = fc.integer({ min: -15580, max: -15500 }).map((hundredths) => hundredths / 100);
  const maxDepthKm = fc.integer({ min: 5, max: 80 });
  const lines = fc
    .record({ startLat: lat, startLon: lon, endLat: lat, endLon: lon, maxDepthKm })
    .filter(hasMinimumLength);

  fc.assert(
    fc.property(lines, (line) => {
      const { labels } = buildTestSection([], createSectionLine(line));
      const boxes = labels.map((label) => ({ ...label, ...estimateLabelSize(label.text) }));

      const overlappingBoxes = boxes.filter((box) =>
        boxes.some(
          (other) =>
            other !== box &&
            2 * Math.abs(box.x - other.x) < box.width + other.width &&
            2 * Math.abs(box.y - other.y) < box.height + other.height,
        ),
      );
      expect(overlappingBoxes).toEqual([]);
    }),
    { seed: 1 },
  );
});
