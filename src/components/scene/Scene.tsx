import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RADII } from '../../styles/tokens';
import { InteractiveScene, type SceneContent } from './InteractiveScene';
import { ScenePanel, SIDE_PANEL_WIDTH } from './ScenePanel';

/** A container that is this wide and this short has its panel beside the scene. */
const SIDE_PANEL_MIN_WIDTH = 640;
const SIDE_PANEL_MAX_HEIGHT = 450;

interface SceneProps extends SceneContent {
  /** The controls and legend, as `ScenePanelSection`s. */
  children: ReactNode;
}

/** The 3D view and control panel of 3D Cloud, Spin View and Globe. It fills its container. */
export function Scene({ children, ...content }: SceneProps): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  const isPreview = useIsPreview();
  const [size, handleLayout] = useLayoutSize();
  const [viewSize, handleViewLayout] = useLayoutSize();
  const hasSidePanel =
    size !== null && size.width >= SIDE_PANEL_MIN_WIDTH && size.height <= SIDE_PANEL_MAX_HEIGHT;
  const insets = hasSidePanel
    ? { ...safeAreaInsets, right: safeAreaInsets.right + (isPreview ? 0 : SIDE_PANEL_WIDTH) }
    : { ...safeAreaInsets, bottom: RADII.sheet };

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View onLayout={handleViewLayout} style={styles.container}>
        {viewSize && <InteractiveScene {...content} size={viewSize} insets={insets} />}
      </View>
      {!isPreview && <ScenePanel isBeside={hasSidePanel}>{children}</ScenePanel>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
