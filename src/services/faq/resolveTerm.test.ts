import SearchableMap from 'minisearch/SearchableMap';
import { resolveTerm } from './resolveTerm';

const vocabulary = SearchableMap.fromObject({
  vog: 20,
  volcano: 90,
  volcan: 30,
  volum: 2,
  lava: 100,
  wave: 10,
  2018: 40,
});

it('keeps an indexed term', () => {
  expect(resolveTerm('volcan', vocabulary)).toEqual(['volcan']);
});

it('completes a prefix to its three most common terms', () => {
  expect(resolveTerm('vo', vocabulary)).toEqual(['volcano', 'volcan', 'vog']);
});

it('corrects a typo to the most common of the nearest terms', () => {
  expect(resolveTerm('lave', vocabulary)).toEqual(['lava']);
});

it('corrects a transposition', () => {
  expect(resolveTerm('vlocano', vocabulary)).toEqual(['volcano']);
});

it('does not correct a number', () => {
  expect(resolveTerm('2019', vocabulary)).toEqual([]);
});
