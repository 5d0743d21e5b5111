import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { animateCamera, readCamera, type CameraValues } from '../../hooks/scene/useCameraValues';
import { useOrbitGesture } from '../../hooks/scene/useOrbitGesture';
import { useSettings } from '../../hooks/useSettings';
import { getQuake } from '../../services/catalog/getQuake';
import { describeScene } from '../../services/scene/describeScene';
import { rotateCamera, zoomCamera } from '../../services/scene/orbitCamera';
import type { Point } from '../../types/geometry';
import type { SceneQuakes, SceneSpace } from '../../types/scene';

const MAX_TAP_DISTANCE_DP = 10;

const CAMERA_ACTIONS = [
  { name: 'rotateLeft', label: 'Turn left', azimuthDegrees: 45 },
  { name: 'rotateRight', label: 'Turn right', azimuthDegrees: -45 },
  { name: 'raiseCamera', label: 'Look from higher', elevationDegrees: 20 },
  { name: 'lowerCamera', label: 'Look from lower', elevationDegrees: -20 },
  { name: 'zoomIn', label: 'Zoom in', scale: 1.5 },
  { name: 'zoomOut', label: 'Zoom out', scale: 1 / 1.5 },
];
const SELECT_ACTION = { name: 'selectStrongest', label: 'Select the strongest quake' };
const ACCESSIBILITY_ACTIONS = [...CAMERA_ACTIONS, SELECT_ACTION].map(({ name, label }) => ({
  name,
  label,
}));

interface SceneGestureAreaProps {
  space: SceneSpace;
  quakes: SceneQuakes | null;
  cameraValues: CameraValues;
  focalLength: number;
  onTap: (position: Point) => void;
}

/** Receives the scene's gestures, and represents the scene to screen readers. */
export function SceneGestureArea({
  space,
  quakes,
  cameraValues,
  focalLength,
  onTap,
}: SceneGestureAreaProps): ReactElement {
  const { units } = useSettings();
  const setSelectedQuake = useSetAtom(selectedQuakeAtom);
  const orbitGesture = useOrbitGesture(cameraValues, space, focalLength);
  const tapGesture = Gesture.Tap()
    .withTestId('scene-tap')
    .maxDistance(MAX_TAP_DISTANCE_DP)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x, y }));

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const cameraAction = CAMERA_ACTIONS.find((action) => action.name === actionName);
    if (cameraAction) {
      const { azimuthDegrees = 0, elevationDegrees = 0, scale = 1 } = cameraAction;
      const camera = rotateCamera(readCamera(cameraValues), { azimuthDegrees, elevationDegrees });
      animateCamera(cameraValues, zoomCamera(camera, scale, space));
    }
    if (
      actionName === SELECT_ACTION.name &&
      quakes &&
      quakes.pointCloud.strongestQuakeIndex !== null
    ) {
      setSelectedQuake(getQuake(quakes.catalog, quakes.pointCloud.strongestQuakeIndex));
    }
  }

  return (
    <GestureDetector gesture={Gesture.Race(orbitGesture, tapGesture)}>
      <View
        accessible
        role="img"
        aria-label={describeScene(space.id, quakes, units)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
