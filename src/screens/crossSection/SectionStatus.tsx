import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TextButton, type LabelledAction } from '../../components/ui/TextButton';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { ThemeContext } from '../../hooks/useTheme';
import { THEMES } from '../../styles/themes';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';

interface StatusCardProps {
  title: string;
  message?: string;
  action?: LabelledAction;
}

function StatusCard({ title, message, action }: StatusCardProps): ReactElement {
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;
  return (
    <View style={[styles.card, action && styles.cardWithAction]}>
      <View accessible role="alert" aria-live="polite">
        <AppText preset="bodyStrong" {...textProps}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText preset="caption" color="textSecondary" {...textProps}>
            {message}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

function StatusContent(): ReactElement {
  const { state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  if (state === 'loading') return <StatusCard title="Loading earthquakes…" />;
  if (selectionMessage) return <StatusCard {...selectionMessage} />;
  return <StatusCard title="No quakes in this swath" message="Widen it or move the line." />;
}

/** Says why a plot has no quakes. `style` gives the plot's offsets within the parent view. */
export function SectionStatus({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.overlay, style]}>
      <ThemeContext value={THEMES.dark}>
        <StatusContent />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  card: {
    alignItems: 'center',
    maxWidth: 300,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: THEMES.dark.colors.border,
    backgroundColor: THEMES.dark.colors.surface,
  },
  cardWithAction: { paddingBottom: 0 },
});
