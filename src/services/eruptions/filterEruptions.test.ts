import type { EruptionFilter } from '../../types/eruption';
import { ERUPTIONS } from './eruptions';
import { filterEruptions } from './filterEruptions';

function filterIds(filter: Partial<EruptionFilter>) {
  return filterEruptions(ERUPTIONS, { volcano: null, type: null, period: null, ...filter }).map(
    ({ id }) => id,
  );
}

it('keeps every eruption without a filter', () => {
  expect(filterIds({})).toHaveLength(ERUPTIONS.length);
});

it('filters by volcano', () => {
  expect(filterIds({ volcano: 'hualalai' })).toEqual(['hualalai-1800', 'hualalai-1784']);
});

it.each(['summit', 'flank'] as const)('matches an eruption of two types as %s', (type) => {
  expect(filterIds({ type })).toContain('mauna-loa-1984-03-25');
});

it('includes an eruption that began before the period and continued into it', () => {
  expect(filterIds({ period: 'since2000' })).toContain('kilauea-1983-01-03');
});

it('excludes an eruption in the first year after the period', () => {
  expect(filterIds({ period: 'from1900' })).not.toContain('mauna-loa-1950-06-01');
});

it('combines type and period', () => {
  expect(filterIds({ type: 'explosive', period: 'from1900' })).toEqual(['kilauea-1924-05-10']);
});
