import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import {
  convertDragToRotation,
  MAX_ELEVATION_DEGREES,
  panCamera,
  rotateCamera,
  zoomCamera,
} from '../../services/scene/orbitCamera';
import type { SceneSpace } from '../../types/scene';
import { readCamera, writeCamera, type CameraValues } from './useCameraValues';

const INERTIA_DECELERATION = 0.999;

/** One finger orbits with inertia; two fingers pan and zoom. */
export function useOrbitGesture(
  values: CameraValues,
  space: SceneSpace,
  focalLength: number,
): ComposedGesture {
  const isMultiTouch = useSharedValue(false);

  return useMemo(() => {
    const dragGesture = Gesture.Pan()
      .withTestId('scene-drag')
      .averageTouches(true)
      .onBegin(() => {
        values.isTouched.set(true);
        isMultiTouch.set(false);
        writeCamera(values, readCamera(values));
      })
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        // Two fingers rarely lift together, and the remaining one must not start an orbit.
        if (numberOfPointers > 1) isMultiTouch.set(true);
        const camera = readCamera(values);
        const drag = { x: changeX, y: changeY };
        writeCamera(
          values,
          isMultiTouch.get()
            ? panCamera(camera, drag, space, focalLength)
            : rotateCamera(camera, convertDragToRotation(drag, camera, space, focalLength)),
        );
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (isMultiTouch.get()) return;
        const dragVelocity = { x: velocityX, y: velocityY };
        const velocity = convertDragToRotation(
          dragVelocity,
          readCamera(values),
          space,
          focalLength,
        );
        values.azimuthDegrees.set(
          withDecay({ velocity: velocity.azimuthDegrees, deceleration: INERTIA_DECELERATION }),
        );
        values.elevationDegrees.set(
          withDecay({
            velocity: velocity.elevationDegrees,
            deceleration: INERTIA_DECELERATION,
            clamp: [-MAX_ELEVATION_DEGREES, MAX_ELEVATION_DEGREES],
          }),
        );
      })
      .onFinalize(() => values.isTouched.set(false));

    const pinchGesture = Gesture.Pinch()
      .withTestId('scene-pinch')
      .onChange(({ scaleChange }) => {
        // A pinch around a fixed center does not activate the drag.
        isMultiTouch.set(true);
        writeCamera(values, zoomCamera(readCamera(values), scaleChange, space));
      });

    return Gesture.Simultaneous(dragGesture, pinchGesture);
  }, [values, space, focalLength, isMultiTouch]);
}
