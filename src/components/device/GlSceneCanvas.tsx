import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import {
  createSceneRenderer,
  type SceneRenderer,
} from '../../services/scene/rendering/createSceneRenderer';
import { SCENE_PALETTE } from '../../styles/scenePalette';
import type { SceneCanvasProps } from '../../types/scene';

/** expo-gl reports no error when it cannot create a context. */
const CONTEXT_TIMEOUT_MS = 10_000;
/** expo-gl replaces its buffers on another thread after a layout, and sends no event when done. */
const RESIZE_REDRAW_DELAYS_MS = [30, 250];

/** Draws `frame` with three whenever it changes. A GL failure goes to the error boundary. */
export function GlSceneCanvas({ frame, isActive }: SceneCanvasProps): ReactElement {
  const { showBoundary } = useErrorBoundary();
  const [renderer, setRenderer] = useState<SceneRenderer | null>(null);
  const { width, height } = frame.viewport;
  const glRef = useRef<ExpoWebGLRenderingContext>(null);

  const drawFrame = useEffectEvent(() => {
    // expo-gl's queue is unbounded, so a GPU slower than the JavaScript thread would lag ever more.
    // flushEXP waits for the previous frame. On iOS it would block for as long as the app is inactive.
    if (Platform.OS === 'android') glRef.current?.flushEXP();
    renderer?.drawFrame(frame, PixelRatio.get());
  });

  // Android calls this again with a new context after the view loses its surface.
  function handleContextCreate(gl: ExpoWebGLRenderingContext): void {
    glRef.current = gl;
    try {
      setRenderer(createSceneRenderer(gl, SCENE_PALETTE));
    } catch (error) {
      showBoundary(error);
    }
  }

  // A layout effect keeps the image in step with the labels of the same commit.
  useLayoutEffect(() => {
    if (isActive) drawFrame();
  }, [renderer, frame, isActive]);

  useLayoutEffect(() => () => renderer?.dispose(), [renderer]);

  useEffect(() => {
    if (!isActive) return;
    const timers = RESIZE_REDRAW_DELAYS_MS.map((delayMs) => setTimeout(() => drawFrame(), delayMs));
    return () => timers.forEach(clearTimeout);
  }, [renderer, width, height, isActive]);

  useEffect(() => {
    if (renderer !== null || !isActive) return;
    const timer = setTimeout(
      () => showBoundary(new Error(`GLView created no context within ${CONTEXT_TIMEOUT_MS} ms`)),
      CONTEXT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [renderer, isActive, showBoundary]);

  // iOS destroys the context when the native view changes parent, which view flattening can cause.
  return (
    <GLView
      collapsable={false}
      // The shaders antialias, so the four samples per pixel that iOS defaults to only cost memory.
      msaaSamples={0}
      onContextCreate={handleContextCreate}
      style={StyleSheet.absoluteFill}
    />
  );
}
