import fc from 'fast-check';
import { parse } from 'papaparse';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { fileQuakesArbitrary } from '../../../dev/factories/fileQuakesArbitrary';
import { createPickedFile } from '../../../dev/FakeFileExchange';
import { listCatalogQuakes } from '../../../dev/testing/listCatalogQuakes';
import { createCatalog } from '../catalog/createCatalog';
import { createSelection } from '../catalog/createSelection';
import { importQuakeFile } from '../import/importQuakeFile';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { CSV_FORMAT, GEOJSON_FORMAT } from './exportFormats';
import { exportSelection } from './exportSelection';

function exportChunks(quakes, format) {
  const chunks = [];
  const fileExchange = { createSharedFile: () => ({ appendText: (text) => chunks.push(text) }) };
  const selection = createSelection(createCatalog(quakes, 'file'));
  runTaskSynchronously(exportSelection(fileExchange, selection, format));
  return chunks;
}

function exportCsvRows(quakes) {
  const text = exportChunks(quakes, CSV_FORMAT).join('');
  return parse(text, { header: true, skipEmptyLines: true }).data;
}

function exportAndImport(quakes) {
  const file = createPickedFile('export.geojson', exportChunks(quakes, GEOJSON_FORMAT).join(''));
  return listCatalogQuakes(runTaskSynchronously(importQuakeFile(file)).catalog);
}

it('exports GeoJSON that imports to the same quakes', () => {
  fc.assert(
    fc.property(fileQuakesArbitrary, (quakes) => {
      expect(new Set(exportAndImport(quakes))).toEqual(new Set(quakes));
    }),
    { seed: 1 },
  );
});

it('keeps the aliases of a quake in GeoJSON', () => {
  const [quake] = exportAndImport([createQuake({ id: 'hv1', ids: ['hv1', 'us1'] })]);

  expect(quake.ids).toEqual(['hv1', 'us1']);
});

it.each([
  ['CSV', exportCsvRows],
  ['GeoJSON', exportAndImport],
])('joins the batches of a large %s export', (_format, readExport) => {
  const quakes = createQuakes(450, (index) => ({ time: index }));

  expect(readExport(quakes).map(({ id }) => id)).toEqual(quakes.map(({ id }) => id));
});

it('writes a large selection in small chunks', () => {
  const chunkLengths = exportChunks(createQuakes(2000), GEOJSON_FORMAT).map((text) => text.length);

  expect(Math.max(...chunkLengths)).toBeLessThan(100_000);
});

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1', '=1\n+2'])(
  'keeps the CSV text %p from running as a formula',
  (place) => {
    expect(exportCsvRows([createQuake({ place })])[0].place).toBe(`'${place}`);
  },
);

it('writes negative numbers to CSV as numbers', () => {
  const [row] = exportCsvRows([createQuake({ lon: -155.28, depthKm: -1.5, mag: -0.3 })]);

  expect(row).toMatchObject({ longitude: '-155.28', depth: '-1.5', mag: '-0.3' });
});

it('leaves the CSV cells of unknown values empty', () => {
  const [row] = exportCsvRows([createQuake({ depthKm: null, mag: null })]);

  expect(row).toMatchObject({ depth: '', mag: '' });
});
