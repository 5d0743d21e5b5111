import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.container, !isStacked && styles.row]}
    >
      <AppText color="textSecondary" style={!isStacked && styles.label}>
        {label}
      </AppText>
      <AppText style={!isStacked && styles.value}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
