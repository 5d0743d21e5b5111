import { useEffect, useEffectEvent } from 'react';
import { getQuake } from '../../services/catalog/getQuake';
import { createSceneProjection } from '../../services/scene/createSceneProjection';
import { getRevealingCamera } from '../../services/scene/getRevealingCamera';
import { pickPoint } from '../../services/scene/pickPoint';
import { runTaskInSlices } from '../../services/scheduling/slicedTasks';
import type { Point } from '../../types/geometry';
import type { Hypocenter, SceneFrame, SceneQuakes } from '../../types/scene';
import { useServices } from '../DependencyContext';
import { animateCamera, readCamera, type CameraValues } from './useCameraValues';
import type { SceneSelection } from './useSceneSelection';

/** Returns the tap handler, and turns the camera to a quake that another view selects. */
export function useQuakePicking(
  { space, viewport, appearance }: Omit<SceneFrame, 'camera'>,
  quakes: SceneQuakes | null,
  cameraValues: CameraValues,
  { highlightedQuake, tappedCount, selectPoint, clearSelection }: SceneSelection,
): (tapPosition: Point) => Promise<void> {
  const { playSelectionHaptic } = useServices();
  const isTappedQuake = tappedCount !== null;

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
      clearSelection();
      return;
    }
    playSelectionHaptic();
    const quake = getQuake(catalog, pointCloud.quakeIndexes[pointIndex]);
    selectPoint(quake, pointCloud.quakeCounts[pointIndex]);
  }

  return selectQuakeAt;
}
