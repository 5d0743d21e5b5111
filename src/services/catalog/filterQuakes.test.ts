import fc from 'fast-check';
import { createQuake } from '../../../dev/factories/createQuake';
import { isInRegion, REGION_IDS } from '../geometry/regions';
import { VOLCANOES } from '../geometry/volcanoes';
import { parseSearchQuery } from '../quakes/parseSearchQuery';
import { createCatalog } from './createCatalog';
import { filterQuakes } from './filterQuakes';
import { getQuake } from './getQuake';

function selectQuakes(quakes, criteria) {
  const catalog = createCatalog(quakes, 'usgs');
  const timeWindow = { start: -Infinity, end: Infinity };
  const quakeIndexes = filterQuakes(catalog, { region: 'world', timeWindow, ...criteria });
  return Array.from(quakeIndexes, (index) => getQuake(catalog, index));
}

it.each([
  ['Kīlauea', { lat: 19.42, lon: -155.29 }, ['bigIsland', 'bigIslandLoihi', 'hawaii', 'world']],
  ['Kamaʻehuakanaloa', { lat: 18.92, lon: -155.27 }, ['bigIslandLoihi', 'hawaii', 'world']],
  ['Ka Lae', { lat: 18.91, lon: -155.68 }, ['bigIsland', 'bigIslandLoihi', 'hawaii', 'world']],
  ['Oʻahu', { lat: 21.5, lon: -158 }, ['hawaii', 'world']],
  ['Fiji', { lat: -18, lon: 180 }, ['world']],
])('selects a quake at %s only in its regions', (_, epicenter, expectedRegions) => {
  const regions = REGION_IDS.filter(
    (region) => selectQuakes([createQuake(epicenter)], { region }).length > 0,
  );

  expect(regions).toEqual(expectedRegions);
});

it('matches every USGS spelling of a place', () => {
  const quakes = ['Pāhala', 'Pahala', 'P?hala', 'Pāhoa'].map((name, time) =>
    createQuake({ time, place: `3 km S of ${name}, Hawaii` }),
  );

  expect(selectQuakes(quakes, parseSearchQuery('PAHALA'))).toEqual(quakes.slice(0, 3));
});

it.each([
  ['Kīlauea', 0],
  ['mauna loa', 1],
  ['loihi', 2],
])('matches the volcano name %p by area', (query, expectedIndex) => {
  const summits = [VOLCANOES.kilauea, VOLCANOES.maunaLoa, VOLCANOES.kamaehuakanaloa];
  const quakes = summits.map(({ lat, lon }) => createQuake({ lat, lon }));

  expect(selectQuakes(quakes, parseSearchQuery(query))).toEqual([quakes[expectedIndex]]);
});

it('applies a minimum magnitude to the displayed value', () => {
  const quakes = [2.96, 2.94, null].map((mag) => createQuake({ mag }));

  expect(selectQuakes(quakes, parseSearchQuery('m3'))).toEqual([quakes[0]]);
});

it('agrees with a filter on objects, on the bounds too', () => {
  const quakeArbitrary = fc.record({
    time: fc.integer({ min: -20, max: 20 }),
    lat: fc.constantFrom(18.4, 18.5, 18.6, 19.05, 19.1, 20.5, 22.5, 23),
    lon: fc.constantFrom(-162, -161, -156.4, -155.4, -155.2, -155.1, -154.5, -154, -153),
  });
  const quakesArbitrary = fc.uniqueArray(quakeArbitrary, { selector: ({ time }) => time });
  const timeWindow = { start: -10, end: 10 };

  fc.assert(
    fc.property(quakesArbitrary, fc.constantFrom(...REGION_IDS), (rows, region) => {
      const quakes = rows.map((row) => createQuake(row));
      const expectedQuakes = quakes
        .filter((quake) => Math.abs(quake.time) <= 10 && isInRegion(quake, region))
        .sort((first, second) => first.time - second.time);

      expect(selectQuakes(quakes, { region, timeWindow })).toEqual(expectedQuakes);
    }),
    { seed: 1 },
  );
});
