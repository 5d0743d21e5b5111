import { useCallback, useEffect } from 'react';
import { useFrameCallback, type FrameInfo } from 'react-native-reanimated';
import type { CameraValues } from './useCameraValues';
import { useIsSceneActive } from './useIsSceneActive';

/** Rotates the camera while the scene is visible and untouched. */
export function useAutoRotation(values: CameraValues, degreesPerSecond: number): void {
  const isActive = useIsSceneActive();
  const advanceRotation = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (timeSincePreviousFrame === null || values.isTouched.get()) return;
      const rotationDegrees = (degreesPerSecond * timeSincePreviousFrame) / 1000;
      values.spinDegrees.set(values.spinDegrees.get() - rotationDegrees);
    },
    [values, degreesPerSecond],
  );
  const frameCallback = useFrameCallback(advanceRotation, false);

  useEffect(
    () => frameCallback.setActive(isActive && degreesPerSecond !== 0),
    [frameCallback, isActive, degreesPerSecond],
  );
}
