import { range } from 'd3-array';
import { createDictionaryBuilder } from './textColumn';

it('keeps the code of each value in a dictionary of 70,000', () => {
  const dictionary = createDictionaryBuilder();
  for (const code of range(70_000)) dictionary.encodeValue(`hv${code}`);

  const codes = ['hv0', 'hv65535', 'hv65536'].map(dictionary.encodeValue);

  expect(codes).toEqual([0, 65_535, 65_536]);
});
