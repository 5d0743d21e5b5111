import { getBitmapWidth, LEGEND_GLYPH_WIDTHS, LEGEND_LINES, LEGEND_TEXT } from './plotLayout';
import { readBitmap, type RasterImage } from './rasterImage';

/** Returns the bitmap of each run of inked columns in one legend line. */
function segmentGlyphs(image: RasterImage, top: number): string[] {
  const { height } = LEGEND_TEXT;
  const bitmaps: string[] = [];
  let left = LEGEND_TEXT.left;
  for (let column = left; column <= LEGEND_TEXT.right; column++) {
    if (readBitmap(image, { left: column, top, width: 1, height }).includes('#')) continue;
    if (column > left) bitmaps.push(readBitmap(image, { left, top, width: column - left, height }));
    left = column + 1;
  }
  return bitmaps;
}

/**
 * Requires each legend glyph to have its expected width, and two glyphs to be identical exactly
 * where the expected characters are. No other pair of azimuths 90° apart has that pattern.
 */
export function assertKnownLegend(image: RasterImage): void {
  const characters = LEGEND_LINES.flatMap(({ text }) => [...text.replaceAll(' ', '')]);
  const bitmaps = LEGEND_LINES.flatMap(({ top }) => segmentGlyphs(image, top));
  const isKnown =
    bitmaps.length === characters.length &&
    characters.every(
      (character, index) =>
        getBitmapWidth(bitmaps[index]) === LEGEND_GLYPH_WIDTHS[character] &&
        bitmaps.indexOf(bitmaps[index]) === characters.indexOf(character),
    );
  if (!isKnown) {
    throw new Error(`Plot legend must read "${LEGEND_LINES.map(({ text }) => text).join('", "')}"`);
  }
}
