import fc from 'fast-check';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { fileQuakesArbitrary } from '../../../dev/factories/fileQuakesArbitrary';
import { listCatalogQuakes } from '../../../dev/testing/listCatalogQuakes';
import { createCatalog } from './createCatalog';

it('retains every field of every quake', () => {
  fc.assert(
    fc.property(fileQuakesArbitrary, (quakes) => {
      expect(new Set(listCatalogQuakes(createCatalog(quakes, 'file')))).toEqual(new Set(quakes));
    }),
    { seed: 1 },
  );
});

it('sorts the rows by time', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -9, max: 9 })), (times) => {
      const quakes = times.map((time) => createQuake({ time }));

      expect(createCatalog(quakes, 'file').times).toEqual(Float64Array.from(times).sort());
    }),
    { seed: 1 },
  );
});

it('keeps each row intact when the sort spans several slices', () => {
  const rowCount = 25_000;
  const quakes = createQuakes(rowCount, (index) => {
    const time = (index * 7919) % rowCount;
    return { time, depthKm: time };
  });

  const { depthsKm } = createCatalog(quakes, 'file');

  expect(depthsKm.every((depthKm, index) => depthKm === index)).toBe(true);
});

it('gives every row a distinct, non-empty id', () => {
  const idArbitrary = fc.constantFrom('', 'hv1', 'hv1-2', 'hv1-3', 'row-1', 'row-2');
  fc.assert(
    fc.property(fc.array(idArbitrary), (ids) => {
      const quakes = ids.map((id) => createQuake({ id }));

      const catalogIds = listCatalogQuakes(createCatalog(quakes, 'file')).map((quake) => quake.id);

      expect(new Set(catalogIds.filter((id) => id !== '')).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
});

it('keeps the URL of a quake whose id repeats', () => {
  const quake = createQuake({ id: 'hv1' });

  const [, repeatedQuake] = listCatalogQuakes(createCatalog([quake, quake], 'file'));

  expect(repeatedQuake.url).toBe(quake.url);
});
