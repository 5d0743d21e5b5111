import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { ADJUST_ACTIONS } from '../../components/ui/Slider';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { clampSplitRatio } from '../../services/panes/paneLayout';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../styles/tokens';
import type { PaneId } from '../../types/panes';
import { HideableView } from './HideableView';

const PANE_GAP = SPACING.lg;
/** The divider's touch target overlaps each pane by this much. */
const DIVIDER_OVERLAP = (MIN_TOUCH_TARGET - PANE_GAP) / 2;
const GRIP_SIZE = { length: 48, thickness: 5 };
const GUIDE_THICKNESS = 2;
const ACCESSIBILITY_RATIO_STEP = 0.05;

interface SplitViewProps {
  first: ReactNode;
  second: ReactNode;
  splitRatio: number;
  maximizedPaneId: PaneId | null;
  /** Settles once `splitRatio` has its final value. */
  onCommitRatio: (splitRatio: number) => Promise<unknown>;
}

/**
 * Two panes and their divider. Rotating and maximizing change only styles, so nothing remounts. The
 * panes resize when a drag ends, because each resize reallocates GL buffers and rebuilds the plots.
 */
export function SplitView({
  first,
  second,
  splitRatio,
  maximizedPaneId,
  onCommitRatio,
}: SplitViewProps): ReactElement {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const [draggedRatio, setDraggedRatio] = useState<number | null>(null);
  // The window decides the direction, because the keyboard changes this view's own shape.
  const isStacked = windowSize.height > windowSize.width;
  const totalLength = (size ?? windowSize)[isStacked ? 'height' : 'width'] - PANE_GAP;
  const committedRatio = clampSplitRatio(splitRatio, totalLength);
  const dragOffset = ((draggedRatio ?? committedRatio) - committedRatio) * totalLength;
  const transform = [isStacked ? { translateY: dragOffset } : { translateX: dragOffset }];

  function computeDraggedRatio(event: PanGestureHandlerEventPayload): number {
    const translation = isStacked ? event.translationY : event.translationX;
    return clampSplitRatio(committedRatio + translation / totalLength, totalLength);
  }

  function adjustRatio({ nativeEvent }: AccessibilityActionEvent): void {
    const step = (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_RATIO_STEP;
    void onCommitRatio(clampSplitRatio(committedRatio + step, totalLength));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('divider-drag')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => setDraggedRatio(computeDraggedRatio(event)))
    .onEnd((event) => {
      void onCommitRatio(computeDraggedRatio(event)).finally(() => setDraggedRatio(null));
    });

  return (
    <View onLayout={handleLayout} style={isStacked ? styles.column : styles.row}>
      <HideableView
        isHidden={maximizedPaneId === 'second'}
        style={{ flex: maximizedPaneId ? 1 : committedRatio }}
      >
        {first}
      </HideableView>
      {maximizedPaneId === null && (
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            // On iOS, role="slider" does not set the trait that VoiceOver needs to adjust it.
            accessibilityRole="adjustable"
            aria-label="Pane divider"
            aria-valuetext={`${isStacked ? 'Top' : 'Left'} pane ${Math.round(committedRatio * 100)}%`}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={adjustRatio}
            style={[
              styles.divider,
              isStacked ? styles.horizontalDivider : styles.verticalDivider,
              { transform },
            ]}
          >
            {draggedRatio !== null && (
              <View
                style={[
                  isStacked ? styles.horizontalGuide : styles.verticalGuide,
                  { backgroundColor: colors.accent },
                ]}
              />
            )}
            <View
              style={[
                isStacked ? styles.horizontalGrip : styles.verticalGrip,
                { backgroundColor: draggedRatio === null ? colors.textTertiary : colors.accent },
              ]}
            />
          </View>
        </GestureDetector>
      )}
      <HideableView
        isHidden={maximizedPaneId === 'first'}
        style={{ flex: maximizedPaneId ? 1 : 1 - committedRatio }}
      >
        {second}
      </HideableView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  divider: { zIndex: 1, alignItems: 'center', justifyContent: 'center' },
  verticalDivider: { width: MIN_TOUCH_TARGET, marginHorizontal: -DIVIDER_OVERLAP },
  horizontalDivider: { height: MIN_TOUCH_TARGET, marginVertical: -DIVIDER_OVERLAP },
  verticalGuide: { position: 'absolute', width: GUIDE_THICKNESS, height: '100%' },
  horizontalGuide: { position: 'absolute', width: '100%', height: GUIDE_THICKNESS },
  verticalGrip: { width: GRIP_SIZE.thickness, height: GRIP_SIZE.length, borderRadius: RADII.pill },
  horizontalGrip: {
    width: GRIP_SIZE.length,
    height: GRIP_SIZE.thickness,
    borderRadius: RADII.pill,
  },
});
