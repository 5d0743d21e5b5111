import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../styles/tokens';
import { ScrollContent } from './ScrollContent';
import { SectionHeader } from './SectionHeader';

interface SheetProps {
  title: string;
  closeLabel?: string;
  children: ReactNode;
}

/** The frame of a route in the navigator's sheet group. */
export function Sheet({ title, closeLabel = 'Done', children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const closeSheet = (): void => navigation.goBack();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <View
        aria-modal
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        <View style={styles.header}>
          <SectionHeader title={title} action={{ label: closeLabel, onPress: closeSheet }} />
        </View>
        <ScrollContent>{children}</ScrollContent>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
