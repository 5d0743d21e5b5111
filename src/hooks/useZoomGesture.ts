import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../styles/tokens';
import type { Size } from '../types/geometry';

const MAX_SCALE = 8;
const TOGGLE_SCALE = 3;

/** The offsets are those of the content's center from the view's, in dp. */
type Zoom = { scale: number; x: number; y: number };

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom(): void;
}

/** Zooms and pans centered content on the UI thread, keeping its edges outside the view. */
export function useZoomGesture(viewSize: Size, contentSize: Size): ZoomGesture {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  const clampOffsets = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    const maxX = Math.max(0, (contentSize.width * scale - viewSize.width) / 2);
    const maxY = Math.max(0, (contentSize.height * scale - viewSize.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Keeps the content at the focal point stationary. */
  const computeZoom = (targetScale: number, focalX: number, focalY: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return clampOffsets({
      scale,
      x: current.x * ratio + (focalX - viewSize.width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - viewSize.height / 2) * (1 - ratio),
    });
  };

  const toggleZoomAt = (focalX: number, focalY: number): void => {
    const targetZoom = computeZoom(isZoomed ? 1 : TOGGLE_SCALE, focalX, focalY);
    zoom.set(withTiming(targetZoom, { duration: TRANSITION_MS }));
    setIsZoomed(!isZoomed);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        zoom.set(computeZoom(zoom.get().scale * scaleChange, focalX, focalY));
      })
      .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1)),
    Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = zoom.get();
        zoom.set(clampOffsets({ scale, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .runOnJS(true)
      .onStart(({ x, y }) => toggleZoomAt(x, y)),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const toggleZoom = (): void => toggleZoomAt(viewSize.width / 2, viewSize.height / 2);
  return { gesture, animatedStyle, isZoomed, toggleZoom };
}
