import { createQuake } from '../../../dev/factories/createQuake';
import { createCatalog } from '../catalog/createCatalog';
import { listDateShortcuts, moveDateBound } from './dateRanges';

const MAY_2018 = {
  start: Date.parse('2018-05-01T00:00:00.000-10:00'),
  end: Date.parse('2018-05-31T23:59:59.999-10:00'),
};

it('includes the whole HST day of the end date', () => {
  const timeWindow = moveDateBound(MAY_2018, 'end', Date.parse('2018-05-04T20:00-10:00'));

  expect(timeWindow).toEqual({ ...MAY_2018, end: Date.parse('2018-05-04T23:59:59.999-10:00') });
});

it.each([
  ['start', '2018-07-04'],
  ['end', '2018-03-04'],
])('selects one day when the %s date crosses the other bound', (bound, date) => {
  expect(moveDateBound(MAY_2018, bound, Date.parse(`${date}T12:00-10:00`))).toEqual({
    start: Date.parse(`${date}T00:00:00.000-10:00`),
    end: Date.parse(`${date}T23:59:59.999-10:00`),
  });
});

it('offers a shortcut only for an eruption with a quake on the island', () => {
  const alaskaQuake = createQuake({ time: Date.parse('2022-12-01'), lat: 61, lon: -150 });
  const catalog = createCatalog([createQuake({ time: MAY_2018.end }), alaskaQuake], 'file');

  expect(listDateShortcuts(catalog).map(({ label }) => label)).toEqual(['Kīlauea 2018']);
});
