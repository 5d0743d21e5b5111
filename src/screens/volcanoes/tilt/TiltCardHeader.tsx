import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { SPACING } from '../../../styles/tokens';

export function TiltCardHeader({
  rangeControl,
  children,
}: {
  rangeControl: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText preset="caption" color="textSecondary">
          Kīlauea summit · UWD
        </AppText>
        {children}
      </View>
      {rangeControl}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  titles: { flex: 1 },
});
