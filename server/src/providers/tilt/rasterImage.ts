import sharp from 'sharp';

const CHANNEL_COUNT = 3;
const MAX_PIXEL_COUNT = 16_000_000;
const INK_THRESHOLD = 128;

/** 8-bit RGB, row by row. */
export interface RasterImage {
  width: number;
  height: number;
  pixels: Buffer;
}

/** Rejects if `bytes` is not a complete image. */
export async function decodeImage(bytes: Buffer): Promise<RasterImage> {
  try {
    const { data, info } = await sharp(bytes, { limitInputPixels: MAX_PIXEL_COUNT })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, pixels: data };
  } catch (cause) {
    throw new Error(`The ${bytes.length} bytes are not a complete image`, { cause });
  }
}

/** Returns the color as 0xRRGGBB. */
export function getColor({ width, pixels }: RasterImage, column: number, row: number): number {
  return pixels.readUIntBE((row * width + column) * CHANNEL_COUNT, CHANNEL_COUNT);
}

/** Whether the pixel is dark in every channel, as text is and a trace is not. */
function isInk(image: RasterImage, column: number, row: number): boolean {
  const color = getColor(image, column, row);
  return Math.max(color >> 16, (color >> 8) & 0xff, color & 0xff) < INK_THRESHOLD;
}

/** Returns the rows of a rectangle, separated by spaces, with `#` for ink and `.` otherwise. */
export function readBitmap(
  image: RasterImage,
  { left, top, width, height }: { left: number; top: number; width: number; height: number },
): string {
  const rows: string[] = [];
  for (let row = top; row < top + height; row++) {
    let text = '';
    for (let column = left; column < left + width; column++) {
      text += isInk(image, column, row) ? '#' : '.';
    }
    rows.push(text);
  }
  return rows.join(' ');
}
