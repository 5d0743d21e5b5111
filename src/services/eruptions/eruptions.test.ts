import { VOLCANO_IDS } from '../geometry/volcanoes';
import { ERUPTION_PERIODS } from './eruptionPeriods';
import { ERUPTIONS } from './eruptions';
import { isActiveDuring } from './eruptionYears';

it('lists eruptions of all five volcanoes', () => {
  expect(new Set(ERUPTIONS.map(({ volcano }) => volcano))).toEqual(new Set(VOLCANO_IDS));
});

it.each(['id', 'summary'] as const)('gives each eruption its own %s', (field) => {
  expect(new Set(ERUPTIONS.map((eruption) => eruption[field])).size).toBe(ERUPTIONS.length);
});

it('sorts the eruptions of all volcanoes together, newest first', () => {
  const ids = ERUPTIONS.map(({ id }) => id).filter((id) => id.includes('1896'));

  expect(ids).toEqual(['kilauea-1896-07-11', 'mauna-loa-1896-04-21', 'kilauea-1896-01-03']);
});

it('has a period for every eruption', () => {
  const periods = Object.values(ERUPTION_PERIODS);

  const uncoveredEruptions = ERUPTIONS.filter(
    ({ dating }) => !periods.some((period) => isActiveDuring(dating, period)),
  );

  expect(uncoveredEruptions).toEqual([]);
});
