import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFeature } from '../../dev/factories/createFeatureFile';
import { inspectQuakes } from './inspectQuakes';

const directory = mkdtempSync(path.join(tmpdir(), 'olai-inspect-'));

function inspectFeatures(features) {
  const filePath = path.join(directory, 'quakes.geojson');
  writeFileSync(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
  return inspectQuakes([filePath]);
}

afterAll(() => rmSync(directory, { recursive: true }));

it('summarizes the imported quakes', async () => {
  const summary = await inspectFeatures([
    createFeature({ mag: 6.9, depth: 5.8, time: '2018-05-04' }),
    createFeature({ mag: 7.7, depth: -1, time: '1975-11-29' }),
    createFeature({ mag: 6.5, time: '1929-10-06' }),
    createFeature({ mag: null }),
  ]);

  expect(summary).toEqual({
    quakeCount: 3,
    skippedCount: 1,
    maxMagnitude: 7.7,
    newestTime: Date.UTC(2018, 4, 4),
    minDepthKm: -1,
    maxDepthKm: 5.8,
  });
});

it('rejects with the cause when no feature is valid', async () => {
  await expect(inspectFeatures([createFeature({ time: null })])).rejects.toThrow(
    'No earthquakes found in file. Skipped 1 feature with no recognized time property',
  );
});
