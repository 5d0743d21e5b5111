import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import { THEMES } from '../../styles/themes';

// Independent of the theme, because a map does not redraw a marker's view.
const OUTLINE_COLOR = applyOpacity(THEMES.dark.colors.markerOutline, 0.55);

interface MagnitudeDotProps {
  magnitudeClass: number;
  scale?: number;
}

export function MagnitudeDot({ magnitudeClass, scale = 1 }: MagnitudeDotProps): ReactElement {
  const { color, diameter } = MAGNITUDE_STYLES[magnitudeClass];
  const side = Math.round(diameter * scale);
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: side / 2,
        borderWidth: 0.75,
        borderColor: OUTLINE_COLOR,
        backgroundColor: color,
      }}
    />
  );
}
