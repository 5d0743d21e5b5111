import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMagnitude, formatMagnitude } from '../../services/formatting/formatQuake';
import { getMagnitudeClass } from '../../services/quakes/magnitude';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../styles/tokens';
import { AppText } from '../ui/AppText';

interface MagnitudeBadgeProps {
  mag: number | null;
  isLarge?: boolean;
}

export function MagnitudeBadge({ mag, isLarge = false }: MagnitudeBadgeProps): ReactElement {
  const backgroundColor = MAGNITUDE_STYLES[getMagnitudeClass(mag)].color;
  return (
    <View style={[styles.badge, isLarge && styles.largeBadge, { backgroundColor }]}>
      <AppText
        preset={isLarge ? 'metric' : 'headerTitle'}
        color="onScale"
        aria-label={describeMagnitude(mag)}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {formatMagnitude(mag)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    height: 44,
    borderRadius: 14,
  },
  largeBadge: { minWidth: 64, height: 64, borderRadius: RADII.card },
});
