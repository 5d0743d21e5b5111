import sharp from 'sharp';
import { getMarkerSide, MAGNITUDE_STYLES } from '../../src/styles/magnitudeScale';
import { THEMES } from '../../src/styles/themes';

const DENSITY_SUFFIXES = ['', '@2x', '@3x'];

/** Renders the Android map's marker of each magnitude class at three pixel densities. */
export async function buildMarkerImages(): Promise<void> {
  for (const [magnitudeClass, { color, diameter }] of MAGNITUDE_STYLES.entries()) {
    const side = getMarkerSide(magnitudeClass);
    for (const [densityIndex, suffix] of DENSITY_SUFFIXES.entries()) {
      const pixelCount = side * (densityIndex + 1);
      const svg = `<svg width="${pixelCount}" height="${pixelCount}" viewBox="0 0 ${side} ${side}">
        <circle cx="50%" cy="50%" r="${diameter / 2}" fill="${color}" stroke-width="0.75"
          stroke="${THEMES.dark.colors.markerOutline}" stroke-opacity="0.7"/>
      </svg>`;
      await sharp(Buffer.from(svg)).toFile(`assets/markers/class${magnitudeClass}${suffix}.png`);
    }
  }
}
