import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { clampNumber } from '../../services/geometry/clampNumber';
import type { ColorName } from '../../styles/themes';

const HEIGHT = 8;

/** A decorative bar that is filled to `fraction`; adjacent text states the value. */
export function Meter({ fraction, color }: { fraction: number; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const width = `${clampNumber(fraction, 0, 1) * 100}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
      {fraction > 0 && <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: HEIGHT / 2 },
});
