import { useAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toastAtom } from '../../hooks/useShowToast';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const DISPLAY_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (toast === null) return null;
  const { message, action } = toast;

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View
        style={[
          styles.toast,
          { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
        ]}
      >
        <AppText role="alert" style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
