import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
