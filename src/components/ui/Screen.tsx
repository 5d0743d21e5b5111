import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/tokens';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Fills the remaining space; usually a `ScrollContent` or a list. */
  children: ReactNode;
}

/** Applies the background, the safe areas and keyboard avoidance. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge, so neither platform resizes the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, safeAreaStyle, { backgroundColor: colors.background }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
