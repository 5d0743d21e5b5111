import { eruptionSchema } from './eruptionSchema';

function parseStart(start: string) {
  const dating = { kind: 'ended', start, end: null };
  return eruptionSchema.safeParse({ id: 'test', dating, types: ['flank'], title: '', summary: '' });
}

it('parses the qualifier and the known parts of a date', () => {
  expect(parseStart('about 1790-11').data?.dating).toEqual({
    kind: 'ended',
    start: { qualifier: 'about', year: 1790, month: 11 },
    end: null,
  });
});

it.each(['1790?', 'circa 1790', '1790-13', '1790-11-32', '11/1790'])('rejects %s', (start) => {
  expect(parseStart(start).success).toBe(false);
});
