import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { SPACING } from '../../styles/tokens';
import { BottomPanel } from '../ui/BottomPanel';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

/** Includes the margin at the container's edge. */
export const SIDE_PANEL_WIDTH = 364;
const MIN_SECTION_WIDTH = 280;

interface ScenePanelProps {
  isBeside: boolean;
  legend: ReactNode;
  /** Replaces the legend. */
  tooltip: ReactElement | null;
  children: ReactNode;
}

/** Holds a scene's controls, or the message for an empty or failed selection. */
export function ScenePanel({ isBeside, legend, tooltip, children }: ScenePanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  const hasTooltip = tooltip !== null;
  const content = (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.sections}>
      <View style={styles.section}>
        {selectionMessage ? (
          <Notice tone={state === 'error' ? 'warning' : 'accent'} {...selectionMessage} />
        ) : (
          children
        )}
      </View>
      {(hasTooltip || !selectionMessage) && (
        <View style={[styles.section, styles.legendSection]}>
          <View aria-hidden={hasTooltip} style={[styles.legend, hasTooltip && styles.hiddenLegend]}>
            {legend}
          </View>
          {tooltip}
        </View>
      )}
    </ScrollView>
  );

  if (isBeside) {
    const padding = {
      paddingTop: insets.top,
      paddingRight: insets.right + SPACING.lg,
      paddingBottom: Math.max(insets.bottom, SPACING.lg),
    };
    return (
      <View style={[styles.sideColumn, padding]}>
        <Card style={styles.sidePanel}>{content}</Card>
      </View>
    );
  }
  const padding = {
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };
  return <BottomPanel style={[styles.bottomPanel, padding]}>{content}</BottomPanel>;
}

const styles = StyleSheet.create({
  bottomPanel: { maxHeight: '50%' },
  sideColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sidePanel: { flexShrink: 1, width: SIDE_PANEL_WIDTH - SPACING.lg },
  sections: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xxl,
  },
  // Sections share a row when the panel is wide enough.
  section: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SECTION_WIDTH },
  legendSection: { flexDirection: 'row', alignItems: 'center' },
  legend: { width: '100%', gap: SPACING.xs },
  // Takes no width but keeps its height, so that a selection does not resize the scene.
  hiddenLegend: { marginRight: '-100%', opacity: 0, pointerEvents: 'none' },
});
