import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useZoomGesture } from '../../hooks/useZoomGesture';
import { SPACING } from '../../styles/tokens';
import { IconButton } from '../ui/IconButton';

const EMPTY_SIZE = { width: 0, height: 0 };

interface ZoomableViewProps {
  /** What the content shows, for screen readers. */
  label: string;
  aspectRatio: number;
  /** Fills a box of `aspectRatio` that is fitted into the view. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** Zooms by pinch, double tap or button, and pans while zoomed. */
export function ZoomableView({
  label,
  aspectRatio,
  children,
  style,
}: ZoomableViewProps): ReactElement {
  const [measuredSize, handleLayout] = useLayoutSize();
  const viewSize = measuredSize ?? EMPTY_SIZE;
  const width = Math.min(viewSize.width, viewSize.height * aspectRatio);
  const contentSize = { width, height: width / aspectRatio };
  const { gesture, animatedStyle, isZoomed, toggleZoom } = useZoomGesture(viewSize, contentSize);
  return (
    <View style={style}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          onLayout={handleLayout}
          style={styles.viewport}
        >
          <Animated.View style={[styles.content, contentSize, animatedStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { position: 'absolute' },
  button: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
