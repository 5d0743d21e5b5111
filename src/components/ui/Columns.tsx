import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';

const MIN_COLUMN_WIDTH = 330;

/** Two columns of cards where the container has the width for them, and one otherwise. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: SPACING.md },
});
