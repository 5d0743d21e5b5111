import { useState } from 'react';
import {
  Easing,
  makeMutable,
  useAnimatedReaction,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getNearestAngle } from '../../services/scene/orbitCamera';
import type { OrbitCamera } from '../../types/scene';

const CAMERA_TIMING = { duration: 550, easing: Easing.inOut(Easing.cubic) };
const CAMERA_KEYS = [
  'azimuthDegrees',
  'elevationDegrees',
  'distance',
  'targetX',
  'targetY',
  'targetZ',
] as const;

/** The camera as shared values, which gestures and animations change on the UI thread. */
export interface CameraValues extends Record<keyof OrbitCamera, SharedValue<number>> {
  /** Added to the azimuth, so that automatic rotation does not cancel inertia or a reset. */
  spinDegrees: SharedValue<number>;
  isTouched: SharedValue<boolean>;
}

export function readCamera(values: CameraValues): OrbitCamera {
  'worklet';
  return {
    azimuthDegrees: values.azimuthDegrees.get() + values.spinDegrees.get(),
    elevationDegrees: values.elevationDegrees.get(),
    distance: values.distance.get(),
    targetX: values.targetX.get(),
    targetY: values.targetY.get(),
    targetZ: values.targetZ.get(),
  };
}

/** Also cancels any running animation. */
export function writeCamera(values: CameraValues, camera: OrbitCamera): void {
  'worklet';
  values.spinDegrees.set(0);
  for (const key of CAMERA_KEYS) values[key].set(camera[key]);
}

/** Animates to `camera` by the shorter way around. Under Reduce Motion the change is immediate. */
export function animateCamera(values: CameraValues, camera: OrbitCamera): void {
  const azimuthDegrees = getNearestAngle(
    camera.azimuthDegrees - values.spinDegrees.get(),
    values.azimuthDegrees.get(),
  );
  const endValues = { ...camera, azimuthDegrees };
  for (const key of CAMERA_KEYS) values[key].set(withTiming(endValues[key], CAMERA_TIMING));
}

export function useCameraValues(initialCamera: OrbitCamera): CameraValues {
  const [values] = useState(() => ({
    azimuthDegrees: makeMutable(initialCamera.azimuthDegrees),
    elevationDegrees: makeMutable(initialCamera.elevationDegrees),
    distance: makeMutable(initialCamera.distance),
    targetX: makeMutable(initialCamera.targetX),
    targetY: makeMutable(initialCamera.targetY),
    targetZ: makeMutable(initialCamera.targetZ),
    spinDegrees: makeMutable(0),
    isTouched: makeMutable(false),
  }));
  return values;
}

/** Mirrors `values` into state. The caller renders on every frame of a camera movement. */
export function useCameraState(values: CameraValues, initialCamera: OrbitCamera): OrbitCamera {
  const [camera, setCamera] = useState(initialCamera);
  useAnimatedReaction(
    () => readCamera(values),
    (currentCamera) => scheduleOnRN(setCamera, currentCamera),
  );
  return camera;
}
