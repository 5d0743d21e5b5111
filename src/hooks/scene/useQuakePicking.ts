import { useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { getQuake } from '../../services/catalog/getQuake';
import { createSceneProjection } from '../../services/scene/createSceneProjection';
import { getRevealingCamera } from '../../services/scene/getRevealingCamera';
import { pickPoint } from '../../services/scene/pickPoint';
import { isQuakeDrawable } from '../../services/scene/scenePositions';
import { runTaskInSlices } from '../../services/scheduling/slicedTasks';
import type { Point } from '../../types/geometry';
import type { Quake } from '../../types/quake';
import type { Hypocenter, SceneFrame, SceneQuakes } from '../../types/scene';
import { selectedQuakeAtom } from '../atoms/selectionAtoms';
import { useServices } from '../DependencyContext';
import { useVisibleAtomValue } from '../useVisibleAtomValue';
import { animateCamera, readCamera, type CameraValues } from './useCameraValues';

interface QuakePicking {
  /** The selected quake, if this scene can draw it. */
  highlightedQuake: (Quake & Hypocenter) | null;
  /** The number of quakes in the tapped voxel; 1 for any other selection. */
  groupCount: number;
  selectQuakeAt(tapPosition: Point): Promise<void>;
}

/** Selects the tapped quake, and turns the camera to a quake that another view selects. */
export function useQuakePicking(
  { space, viewport, appearance }: Omit<SceneFrame, 'camera'>,
  quakes: SceneQuakes | null,
  cameraValues: CameraValues,
): QuakePicking {
  const { playSelectionHaptic } = useServices();
  const selectedQuake = useVisibleAtomValue(selectedQuakeAtom);
  const setSelectedQuake = useSetAtom(selectedQuakeAtom);
  const [tappedPoint, setTappedPoint] = useState<{ quakeId: string; count: number } | null>(null);
  const highlightedQuake =
    selectedQuake && isQuakeDrawable(selectedQuake, space) ? selectedQuake : null;
  const isTappedQuake = tappedPoint !== null && tappedPoint.quakeId === highlightedQuake?.id;

  const revealQuake = useEffectEvent((hypocenter: Hypocenter) => {
    const view = { space, viewport, appearance, camera: readCamera(cameraValues) };
    const revealingCamera = getRevealingCamera(view, hypocenter);
    if (revealingCamera) animateCamera(cameraValues, revealingCamera);
  });
  useEffect(() => {
    if (highlightedQuake && !isTappedQuake) revealQuake(highlightedQuake);
  }, [highlightedQuake, isTappedQuake]);

  async function selectQuakeAt(tapPosition: Point): Promise<void> {
    if (quakes === null) return;
    const { catalog, pointCloud } = quakes;
    const projection = createSceneProjection(space, readCamera(cameraValues), viewport);
    const pointIndex = await runTaskInSlices(
      pickPoint(pointCloud, appearance, projection, tapPosition),
    );
    if (pointIndex === null) {
      setSelectedQuake(null);
      return;
    }
    const quake = getQuake(catalog, pointCloud.quakeIndexes[pointIndex]);
    playSelectionHaptic();
    setTappedPoint({ quakeId: quake.id, count: pointCloud.quakeCounts[pointIndex] });
    setSelectedQuake(quake);
  }

  return { highlightedQuake, groupCount: isTappedQuake ? tappedPoint.count : 1, selectQuakeAt };
}
