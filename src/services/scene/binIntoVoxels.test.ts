import { max, sum } from 'd3-array';
import fc from 'fast-check';
import { createQuakeSelection } from '../../../dev/factories/createQuakeSelection';
import { binIntoVoxels } from './binIntoVoxels';

const DEGREES_PER_KM = 1 / 111.195;

/** Returns the voxels that are visible at `timeStep`. */
function listVoxels(
  rows,
  cumulativeCounts = [rows.length],
  timeStep = cumulativeCounts.length - 1,
) {
  const { catalog, quakeIndexes } = createQuakeSelection(rows);
  const points = binIntoVoxels(catalog, quakeIndexes, Uint32Array.from(cumulativeCounts));
  return [...points.quakeIndexes].flatMap((quakeIndex, pointIndex) =>
    points.startSteps[pointIndex] <= timeStep && timeStep < points.endSteps[pointIndex]
      ? { count: points.quakeCounts[pointIndex], maxMag: rows[quakeIndex].mag }
      : [],
  );
}

const listCounts = (rows) => listVoxels(rows).map((voxel) => voxel.count);

it('bins by 2 km from south to north', () => {
  const rows = [-0.1, 0.1, 1.9, 2.1].map((northKm) => ({ lat: northKm * DEGREES_PER_KM, lon: 0 }));

  expect(listCounts(rows)).toEqual([1, 2, 1]);
});

it('bins by 2 km from west to east at 60° N, where a degree is half as long', () => {
  const rows = [-0.1, 0.1, 1.9, 2.1].map((eastKm) => ({
    lat: 60,
    lon: 2 * eastKm * DEGREES_PER_KM,
  }));

  expect(listCounts(rows)).toEqual([1, 2, 1]);
});

it('bins by 1 km of depth, also above sea level', () => {
  expect(listCounts([-0.1, 0, 0.9, 1].map((depthKm) => ({ depthKm })))).toEqual([1, 2, 1]);
});

it('separates quakes at the extremes of the grid', () => {
  const rows = [-89.9, 0, 89.9].flatMap((lat) =>
    [-179.9, 0, 179.9].flatMap((lon) => [-3, 0, 700].map((depthKm) => ({ lat, lon, depthKm }))),
  );

  expect(listVoxels(rows)).toHaveLength(27);
});

it('represents a voxel by its strongest quake', () => {
  expect(listVoxels([{ mag: 2 }, { mag: 4.5 }, { mag: null }])).toEqual([
    { count: 3, maxMag: 4.5 },
  ]);
});

it('excludes later quakes from a voxel at an earlier time step', () => {
  expect(listVoxels([{ mag: 2 }, { mag: 1 }, { mag: 6 }], [1, 2, 3], 1)).toEqual([
    { count: 2, maxMag: 2 },
  ]);
});

it('accounts for each quake exactly once at every time step', () => {
  const row = fc.record({
    lat: fc.constantFrom(19.2, 19.21, 19.4),
    depthKm: fc.constantFrom(1, 1.5, 30),
    mag: fc.integer({ min: 0, max: 7 }),
  });
  const cumulativeCounts = [3, 3, 10, 11, 30];
  fc.assert(
    fc.property(fc.array(row, { minLength: 30, maxLength: 30 }), fc.nat(4), (rows, timeStep) => {
      const expectedRows = rows.slice(0, cumulativeCounts[timeStep]);

      const voxels = listVoxels(rows, cumulativeCounts, timeStep);

      expect(sum(voxels, (voxel) => voxel.count)).toBe(expectedRows.length);
      expect(max(voxels, (voxel) => voxel.maxMag)).toBe(max(expectedRows, ({ mag }) => mag));
    }),
    { seed: 1 },
  );
});
