import { createFeature, createFeatureFile } from '../../../dev/factories/createFeatureFile';
import { createPickedFile } from '../../../dev/FakeFileExchange';
import { getQuake } from '../catalog/getQuake';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { describeImportReport } from './describeImport';
import { importQuakeFile } from './importQuakeFile';

const VALID_TEXT = JSON.stringify({
  type: 'FeatureCollection',
  features: [createFeature({ place: 'Pāhala, México' })],
});

const importFile = (file) => runTaskSynchronously(importQuakeFile(file));
const importFeatures = (features) => importFile(createFeatureFile(features));

it.each(['quakes.json', 'QUAKES.GeoJSON'])('accepts the filename %s', (name) => {
  expect(importFile(createPickedFile(name, VALID_TEXT)).catalog.count).toBe(1);
});

it.each([
  [{ name: 'quakes.geojson.txt' }, 'unsupportedExtension'],
  [{ byteCount: 200 * 1024 * 1024 + 1 }, 'fileTooLarge'],
])('refuses a file with %p before reading it', (overrides, expectedCode) => {
  const file = { ...createFeatureFile([]), ...overrides, readBytes: jest.fn() };

  expect(() => importFile(file)).toThrow(expectedCode);
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('ignores a byte order mark', () => {
  expect(importFile(createPickedFile('quakes.json', `\uFEFF${VALID_TEXT}`)).catalog.count).toBe(1);
});

it('decodes a character that spans two reads', () => {
  const file = createPickedFile('quakes.json', VALID_TEXT);

  const { catalog } = importFile({ ...file, readBytes: () => file.readBytes(1) });

  expect(getQuake(catalog, 0).place).toBe('Pāhala, México');
});

it.each([
  ['Latin-1', Buffer.from(VALID_TEXT, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${VALID_TEXT}`, 'utf16le')],
])('refuses %s text', (_encoding, bytes) => {
  expect(() => importFile(createPickedFile('quakes.json', bytes))).toThrow('invalidEncoding');
});

it('reports how many features were skipped for each reason', () => {
  const deletedFeature = createFeature({ status: 'deleted' });

  const { report } = importFeatures([createFeature(), deletedFeature, null, { geometry: null }]);

  expect(describeImportReport(report)).toContain(
    'Skipped 3 features: 2 with no Point geometry; 1 marked as deleted.',
  );
});

it('skips a feature without a magnitude', () => {
  const { report } = importFeatures([createFeature(), createFeature({ mag: null })]);

  expect(report.skipCounts).toEqual(new Map([['magnitude', 1]]));
});

it('keeps and reports quakes whose id repeats', () => {
  const { catalog, report } = importFeatures(
    ['hv1', 'hv1', '', ''].map((id) => createFeature({ id })),
  );

  expect(catalog.count).toBe(4);
  expect(report.repeatedIdCount).toBe(1);
});

it('treats an isolated impossible depth as unknown', () => {
  const { report } = importFeatures([5, 8, -999].map((depth) => createFeature({ depth })));

  expect(report.unknownDepthCount).toBe(1);
});

it.each([
  ['meters', [500, 8200, 33_000]],
  ['elevations', [0, -2.5, -7, -33]],
])('refuses depths that are %s', (_unit, depths) => {
  const features = depths.map((depth) => createFeature({}, [-155, 19, depth]));

  expect(() => importFeatures(features)).toThrow('invalidDepthUnit');
});

it('accepts a file in which every quake is above sea level', () => {
  const { catalog } = importFeatures([-3.2, -1].map((depth) => createFeature({ depth })));

  expect([...catalog.depthsKm]).toEqual([-3.2, -1]);
});

it.each([1525473174, '1525473174.37', 20180504, 2018])('refuses the time %p', (time) => {
  expect(() => importFeatures([createFeature({ time })])).toThrow('invalidTimeUnit');
});

it.each([
  ['ISO 8601', ['1970-01-08T17:12:39Z']],
  ['epoch milliseconds beside later times', [666_759_000, 1525473174000]],
])('accepts a time in January 1970 as %s', (_description, times) => {
  const { catalog } = importFeatures(times.map((time) => createFeature({ time })));

  expect(catalog.times[0]).toBe(Date.UTC(1970, 0, 8, 17, 12, 39));
});

it('refuses a worldwide file with latitude first, though some of its points are in range', () => {
  const features = [createFeature({}, [19, -155]), createFeature({}, [42, 13])];

  expect(() => importFeatures(features)).toThrow('swappedAxes');
});

it('skips an isolated feature with latitude first', () => {
  const { report } = importFeatures([createFeature({}, [-155, 19]), createFeature({}, [19, -155])]);

  expect(report.skipCounts).toEqual(new Map([['axisOrder', 1]]));
});
