import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const ICON_SIDE = 1024;
/** Android masks an adaptive icon to its central 72 of 108 dp. */
const ADAPTIVE_MARGIN = ICON_SIDE / 4;

export async function buildBrandImages(): Promise<void> {
  const icon = await sharp(await readFile('assets/source/icon.svg'))
    .resize(ICON_SIDE)
    .png()
    .toBuffer();
  const cornerMask = `<svg width="${ICON_SIDE}" height="${ICON_SIDE}"><rect width="100%" height="100%" rx="230"/></svg>`;

  // The App Store rejects an icon that has an alpha channel.
  await sharp(icon).removeAlpha().toFile('assets/brand/icon.png');
  await sharp(icon)
    .extend({
      top: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      extendWith: 'copy',
    })
    .toFile('assets/brand/adaptive-icon.png');
  await sharp(icon)
    .composite([{ input: Buffer.from(cornerMask), blend: 'dest-in' }])
    .toFile('assets/brand/splash.png');
  await sharp('assets/source/notification-icon.svg').toFile('assets/brand/notification-icon.png');
}
