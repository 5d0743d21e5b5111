import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCameraState, type CameraValues } from '../../hooks/scene/useCameraValues';
import { createSceneProjection } from '../../services/scene/createSceneProjection';
import type { Hypocenter, SceneFrame } from '../../types/scene';

/** The height of a three-line tooltip, plus the highlight's ring and its surroundings. */
const CLEARANCE_DP = 140;

interface TooltipPositionerProps {
  hypocenter: Hypocenter;
  baseFrame: Omit<SceneFrame, 'camera'>;
  cameraValues: CameraValues;
  topInset: number;
  /** The tooltip, which does not render again when the camera moves. */
  children: ReactElement;
}

/** At the top of its parent, or at the bottom when it would otherwise cover `hypocenter`. */
export function TooltipPositioner({
  hypocenter,
  baseFrame: { space, viewport, appearance },
  cameraValues,
  topInset,
  children,
}: TooltipPositionerProps): ReactElement {
  const camera = useCameraState(cameraValues, space.openingCamera);
  const projection = createSceneProjection(space, camera, viewport);
  const point = projection.projectHypocenter(hypocenter, appearance.depthExaggeration);
  const isAtBottom =
    point !== null && point.y < Math.min(topInset + CLEARANCE_DP, viewport.center.y);

  return <View style={[styles.container, isAtBottom && styles.atBottom]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  atBottom: { marginTop: 'auto' },
});
