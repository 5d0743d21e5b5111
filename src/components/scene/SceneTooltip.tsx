import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useCameraState, type CameraValues } from '../../hooks/scene/useCameraValues';
import { createSceneProjection } from '../../services/scene/createSceneProjection';
import { describePoint } from '../../services/scene/describeScene';
import type { Quake } from '../../types/quake';
import type { Hypocenter, SceneFrame } from '../../types/scene';
import { QuakeTooltip } from '../quakes/QuakeTooltip';

/** The height of a three-line tooltip, plus the highlight's ring and its surroundings. */
const CLEARANCE_DP = 140;

interface SceneTooltipProps {
  quake: Quake & Hypocenter;
  groupCount: number;
  baseFrame: Omit<SceneFrame, 'camera'>;
  cameraValues: CameraValues;
  topInset: number;
}

/** At the top of its parent, or at the bottom when it would otherwise cover `quake`. */
export function SceneTooltip({
  quake,
  groupCount,
  baseFrame,
  cameraValues,
  topInset,
}: SceneTooltipProps): ReactElement {
  const setSelectedQuake = useSetAtom(selectedQuakeAtom);
  const { space, viewport, appearance, units } = baseFrame;
  const camera = useCameraState(cameraValues, space.openingCamera);
  const projection = createSceneProjection(space, camera, viewport);
  const point = projection.projectHypocenter(quake, appearance.depthExaggeration);
  const isAtBottom =
    point !== null && point.y < Math.min(topInset + CLEARANCE_DP, viewport.center.y);

  return (
    <QuakeTooltip
      quake={quake}
      detail={describePoint(quake, groupCount, units)}
      onClose={() => setSelectedQuake(null)}
      style={[styles.tooltip, isAtBottom && styles.bottomTooltip]}
    />
  );
}

const styles = StyleSheet.create({
  tooltip: { alignSelf: 'center', width: '100%' },
  bottomTooltip: { marginTop: 'auto' },
});
