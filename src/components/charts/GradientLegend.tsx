import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/AppText';

const BAR_HEIGHT = 6;

interface GradientLegendProps {
  /** `offset` is in [0, 1]. */
  stops: { offset: number; color: string }[];
  startLabel: string;
  endLabel: string;
}

export function GradientLegend({ stops, startLabel, endLabel }: GradientLegendProps): ReactElement {
  const gradientId = useId();
  return (
    <View accessible aria-label={`Color scale: ${startLabel} to ${endLabel}`} style={styles.legend}>
      <AppText preset="caption" color="textSecondary">
        {startLabel}
      </AppText>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT} viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId}>
              {stops.map(({ offset, color }) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <AppText preset="caption" color="textSecondary">
        {endLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
});
