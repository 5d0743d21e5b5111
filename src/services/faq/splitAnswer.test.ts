import { splitAnswer } from './splitAnswer';

it.each([
  'Drop, cover and hold on.',
  'It differs from Mount St. Helens.',
  'It is part of the U.S. Geological Survey.',
  'It began at 2:20 a.m. HST with magnitude 6.9.',
])('finds the first sentence "%s"', (lead) => {
  expect(splitAnswer(`${lead} Second sentence. Third.`)).toEqual({
    lead,
    details: 'Second sentence. Third.',
  });
});

it('returns no details for a single sentence', () => {
  expect(splitAnswer('Yes.')).toEqual({ lead: 'Yes.', details: '' });
});
