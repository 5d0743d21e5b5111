import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAGNITUDE_LEGEND_LABELS, MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import { SPACING } from '../../styles/tokens';
import { MagnitudeDot } from '../quakes/MagnitudeDot';
import { AppText } from '../ui/AppText';

const SWATCH_DIAMETER = 10;

/** `isColorOnly` suits a view whose dot sizes encode something else. */
export function MagnitudeLegend({ isColorOnly = false }: { isColorOnly?: boolean }): ReactElement {
  return (
    <View
      accessible
      aria-label={`Legend: ${isColorOnly ? '' : 'larger and '}redder means a higher magnitude, from below 2 to 5 or more`}
      style={styles.legend}
    >
      <AppText preset="caption" color="textSecondary">
        Magnitude
      </AppText>
      {MAGNITUDE_LEGEND_LABELS.map((label, labelIndex) => (
        <View key={label} style={styles.item}>
          <MagnitudeDot
            magnitudeClass={labelIndex + 1}
            scale={isColorOnly ? SWATCH_DIAMETER / MAGNITUDE_STYLES[labelIndex + 1].diameter : 0.8}
          />
          <AppText preset="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
