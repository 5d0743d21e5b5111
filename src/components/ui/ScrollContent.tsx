import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/tokens';

interface ScrollContentProps {
  children: ReactNode;
  /** Uses the whole width of a large screen instead of one readable column. */
  isFullWidth?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling column of cards with the screen margins. */
export function ScrollContent({
  children,
  isFullWidth = false,
  onRefresh,
}: ScrollContentProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        !isFullWidth && styles.column,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshContent}
            tintColor={colors.textSecondary}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
