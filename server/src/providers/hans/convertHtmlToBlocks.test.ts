import fc from 'fast-check';
import { convertHtmlToBlocks, convertHtmlToText } from './convertHtmlToBlocks';

it('reads a bold paragraph as a heading', () => {
  expect(convertHtmlToBlocks('<p><strong>Gas</strong>:</p><p>&nbsp;</p>')).toEqual([
    { kind: 'heading', spans: [{ text: 'Gas' }] },
  ]);
});

it('keeps bold runs and links in a list item', () => {
  const html =
    '<ul><li><p><b>Vog: </b> see <a href="&nbsp;https://vog.test/">this</a></p></li></ul>';

  expect(convertHtmlToBlocks(html)).toEqual([
    {
      kind: 'listItem',
      spans: [
        { text: 'Vog: ', isBold: true },
        { text: 'see ' },
        { text: 'this', url: 'https://vog.test/' },
      ],
    },
  ]);
});

it('drops scripts and links that are not web pages', () => {
  expect(convertHtmlToBlocks('<script>run()</script><a href="javascript:run()">Map</a>')).toEqual([
    { kind: 'paragraph', spans: [{ text: 'Map' }] },
  ]);
});

it('converts subscripts', () => {
  expect(convertHtmlToText('SO<sub>2</sub>')).toBe('SO₂');
});

it('preserves any escaped text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const html = `<p>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</p>`;

      expect(convertHtmlToText(html)).toBe(text.replace(/ +/g, ' ').trim());
    }),
    { seed: 3 },
  );
});
