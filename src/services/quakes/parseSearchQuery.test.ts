import { parseSearchQuery } from './parseSearchQuery';

it.each([
  ['3', 3, []],
  ['m3', 3, []],
  ['3.5+', 3.5, []],
  ['M 4,5', 4.5, []],
  ['Pāhala 3', 3, ['pahala']],
  ['Honoka‘a', null, ['honokaa']],
  ['5 km SSW of Volcano', null, ['volcano']],
  ['  ', null, []],
])('reads %p as magnitude %p and terms %p', (query, minMag, placeTerms) => {
  expect(parseSearchQuery(query)).toEqual({ minMag, placeTerms });
});
