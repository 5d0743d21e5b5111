import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/tokens';

interface CardProps extends ViewProps {
  /** False for content that reaches the card's edges, such as a map. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
