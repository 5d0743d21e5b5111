import type { TimeWindow } from '../../types/filter';
import type { PointCloud, SceneQuakes, SceneSpaceId } from '../../types/scene';
import type { Units } from '../../types/settings';
import { getQuake } from '../catalog/getQuake';
import { formatDepth } from '../formatting/formatDistance';
import { formatCount, formatInteger } from '../formatting/formatNumber';
import { describeMagnitude, formatPlace } from '../formatting/formatQuake';
import { formatDate, formatHst } from '../formatting/formatTime';
import { DAY_MS } from '../time/durations';
import { ISLAND_DEPTH_EXAGGERATION, ISLAND_HEIGHT_EXAGGERATION } from './scenePositions';
import { getStepTime } from './timeSteps';

const SCENE_NAMES = { island: '3D view beneath Hawaiʻi Island', globe: '3D globe' };
const MAX_TIME_OF_DAY_WINDOW_MS = 8 * DAY_MS;

/** The text that a screen reader announces in place of the scene. */
export function describeScene(
  spaceId: SceneSpaceId,
  quakes: SceneQuakes | null,
  units: Units,
): string {
  const sceneName = SCENE_NAMES[spaceId];
  if (quakes === null || quakes.pointCloud.strongestQuakeIndex === null) return sceneName;
  const { drawnCount, maxDepthKm, strongestQuakeIndex } = quakes.pointCloud;
  const quake = getQuake(quakes.catalog, strongestQuakeIndex);
  return [
    `${sceneName} with ${formatCount(drawnCount, 'quake')}.`,
    `Strongest: ${describeMagnitude(quake.mag)}, ${formatPlace(quake, units)}, ${formatDepth(quake.depthKm, units)}.`,
    `Deepest: ${formatDepth(maxDepthKm, units)}.`,
  ].join(' ');
}

/** States how the picture differs from the data. */
export function listSceneNotes(spaceId: SceneSpaceId, pointCloud: PointCloud | null): string[] {
  const notes: string[] = [];
  if (pointCloud?.isGrouped) notes.push('Nearby quakes are grouped');
  if (pointCloud && pointCloud.unknownDepthCount > 0) {
    notes.push(`${formatInteger(pointCloud.unknownDepthCount)} of unknown depth not shown`);
  }
  if (spaceId === 'island') {
    notes.push(
      `Stretched: depth ${ISLAND_DEPTH_EXAGGERATION}×, height ${ISLAND_HEIGHT_EXAGGERATION}×`,
    );
  }
  return notes;
}

/** Example: `Feb 9, 2024`, or `Feb 9, 10:06 AM` (HST) when `timeWindow` is about a week or less. */
export function formatStepTime(timeStep: number, timeWindow: TimeWindow): string {
  const time = getStepTime(timeStep, timeWindow);
  return timeWindow.end - timeWindow.start > MAX_TIME_OF_DAY_WINDOW_MS
    ? formatDate(time)
    : formatHst(time, 'MMM D, h:mm A');
}
