import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSceneSelection } from '../../hooks/scene/useSceneSelection';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSettings } from '../../hooks/useSettings';
import { describePoint } from '../../services/scene/describeScene';
import { RADII } from '../../styles/tokens';
import { QuakeTooltip } from '../quakes/QuakeTooltip';
import { InteractiveScene, type SceneContent } from './InteractiveScene';
import { ScenePanel, SIDE_PANEL_WIDTH } from './ScenePanel';

/** A container that is this wide and this short has its panel beside the scene. */
const SIDE_PANEL_MIN_WIDTH = 640;
const SIDE_PANEL_MAX_HEIGHT = 450;
/** With less height below the header, the tooltip covers the legend instead of the scene. */
const FLOATING_TOOLTIP_MIN_HEIGHT = 560;

interface SceneProps extends SceneContent {
  legend: ReactNode;
  /** The view's main control. */
  children: ReactNode;
}

/** The 3D view and control panel of 3D Cloud, Spin View and Globe. It fills its container. */
export function Scene({ legend, children, ...content }: SceneProps): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  const isPreview = useIsPreview();
  const { fontScale } = useWindowDimensions();
  const { units } = useSettings();
  const selection = useSceneSelection(content.space);
  const [size, handleLayout] = useLayoutSize();
  const [viewSize, handleViewLayout] = useLayoutSize();
  const hasSidePanel =
    size !== null && size.width >= SIDE_PANEL_MIN_WIDTH && size.height <= SIDE_PANEL_MAX_HEIGHT;
  const insets = hasSidePanel
    ? { ...safeAreaInsets, right: safeAreaInsets.right + (isPreview ? 0 : SIDE_PANEL_WIDTH) }
    : { ...safeAreaInsets, bottom: RADII.sheet };

  const { highlightedQuake, tappedCount, clearSelection } = selection;
  const isShort =
    size !== null && size.height - insets.top < FLOATING_TOOLTIP_MIN_HEIGHT * fontScale;
  const tooltip = highlightedQuake && (
    <QuakeTooltip
      quake={highlightedQuake}
      detail={describePoint(highlightedQuake, tappedCount ?? 1, units)}
      onClose={clearSelection}
      style={isShort ? styles.panelTooltip : styles.floatingTooltip}
    />
  );

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View onLayout={handleViewLayout} style={styles.container}>
        {viewSize && (
          <InteractiveScene
            {...content}
            size={viewSize}
            insets={insets}
            selection={selection}
            tooltip={isShort ? null : tooltip}
          />
        )}
      </View>
      {!isPreview && (
        <ScenePanel isBeside={hasSidePanel} legend={legend} tooltip={isShort ? tooltip : null}>
          {children}
        </ScenePanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  floatingTooltip: { alignSelf: 'center', width: '100%' },
  panelTooltip: { width: '100%', maxWidth: '100%' },
});
