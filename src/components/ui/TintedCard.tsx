import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../styles/applyOpacity';
import { SPACING } from '../../styles/tokens';
import { Card } from './Card';

export type Tone = 'accent' | 'success' | 'warning' | 'danger';

/** An opaque card in a status color, which is legible over a map too. */
export function TintedCard({
  tone,
  style,
  ...viewProps
}: ViewProps & { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card isPadded={false} style={{ backgroundColor: colors.background }}>
      <View
        style={[styles.tint, { backgroundColor: applyOpacity(colors[tone], 0.1) }, style]}
        {...viewProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tint: { paddingHorizontal: SPACING.lg },
});
