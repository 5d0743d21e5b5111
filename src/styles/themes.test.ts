import { MAGNITUDE_STYLES } from './magnitudeScale';
import { THEMES } from './themes';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textTertiary',
  'accent',
  'success',
  'warning',
  'danger',
];
const SURFACE_COLORS = ['background', 'surface', 'surfaceRaised'];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.values(THEMES))(
  'gives text a contrast of 4.5 on every $name surface',
  ({ colors }) => {
    const failingPairs = TEXT_COLORS.flatMap((text) =>
      SURFACE_COLORS.map((surface) => [text, surface]),
    ).filter(([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5);

    expect(failingPairs).toEqual([]);
  },
);

it('gives badge text a contrast of 4.5 on every magnitude color', () => {
  const contrasts = MAGNITUDE_STYLES.map(({ color }) =>
    computeContrast(color, THEMES.dark.colors.onScale),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
