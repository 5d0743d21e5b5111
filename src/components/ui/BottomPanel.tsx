import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/tokens';

/** A panel of controls whose rounded corners overlap the map or scene above it by `RADII.sheet`. */
export function BottomPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  return <View style={[styles.panel, surfaceStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    marginTop: -RADII.sheet,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
