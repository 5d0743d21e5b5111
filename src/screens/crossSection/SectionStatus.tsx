import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SparseViewPrompt } from '../../components/quakes/SparseViewPrompt';
import { AppText } from '../../components/ui/AppText';
import { Pill } from '../../components/ui/Pill';
import { TextButton, type LabelledAction } from '../../components/ui/TextButton';
import { filterAtom } from '../../hooks/atoms/sourceAtoms';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { ThemeContext } from '../../hooks/useTheme';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { isInRegion } from '../../services/geometry/regions';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import type { Section } from '../../services/section/buildSection';
import { isInSwath } from '../../services/section/createLineProjection';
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

function StatusContent({ section: { layout, quakes } }: { section: Section }): ReactElement {
  const { state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  const { region } = useVisibleAtomValue(filterAtom);
  const changeFilter = useSetAtom(filterAtom);
  const seamount = VOLCANOES.kamaehuakanaloa;
  const omitsSeamount =
    isInSwath(layout.projection, layout.line.widthKm, seamount) && !isInRegion(seamount, region);

  if (state === 'loading') return <StatusCard title="Loading earthquakes…" />;
  if (selectionMessage) return <StatusCard {...selectionMessage} />;
  if (omitsSeamount) {
    return (
      <Pill
        text={`Include ${seamount.name}’s quakes`}
        onPress={() => changeFilter({ region: 'bigIslandLoihi' })}
      />
    );
  }
  return (
    <>
      {quakes.swathCount === 0 && (
        <StatusCard title="No quakes in this swath" message="Widen it or move the line." />
      )}
      <SparseViewPrompt />
    </>
  );
}

interface SectionStatusProps {
  section: Section;
  /** The offsets of the plot from the edges of the parent view. */
  style: StyleProp<ViewStyle>;
}

/** Explains a plot that has few or no quakes, and offers the change that adds some. */
export function SectionStatus({ section, style }: SectionStatusProps): ReactElement {
  return (
    <View style={[styles.overlay, style]}>
      <ThemeContext value={THEMES.dark}>
        <StatusContent section={section} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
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
