import type { TimeWindow } from '../../types/filter';
import type { Quake } from '../../types/quake';
import type { PointCloud, SceneQuakes, SceneSpaceId } from '../../types/scene';
import type { Units } from '../../types/settings';
import { getQuake } from '../catalog/getQuake';
import { formatDepth } from '../formatting/formatDistance';
import { formatCount, formatInteger } from '../formatting/formatNumber';
import { describeMagnitude, formatPlace } from '../formatting/formatQuake';
import { formatDate, formatHst } from '../formatting/formatTime';
import { DAY_MS } from '../time/durations';
import { ISLAND_EXAGGERATION } from './scenePositions';
import { getStepTime } from './timeSteps';

const SCENE_NAMES = { island: '3D view beneath Hawaiʻi Island', globe: '3D globe' };
const GROUPING_NOTES = {
  island: 'Quakes grouped, sized by count',
  globe: 'Nearby quakes are grouped',
};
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

/** Example: `31.1 km deep`, followed by ` · strongest of 24` for a voxel of 24 quakes. */
export function describePoint({ depthKm }: Quake, quakeCount: number, units: Units): string {
  const depthText = formatDepth(depthKm, units);
  return quakeCount > 1 ? `${depthText} · strongest of ${formatInteger(quakeCount)}` : depthText;
}

/** States how the picture differs from the data. */
export function listSceneNotes(spaceId: SceneSpaceId, pointCloud: PointCloud | null): string[] {
  const notes: string[] = [];
  if (pointCloud === null) notes.push('Loading earthquakes…');
  if (pointCloud?.isGrouped) notes.push(GROUPING_NOTES[spaceId]);
  if (pointCloud && pointCloud.unknownDepthCount > 0) {
    notes.push(`${formatInteger(pointCloud.unknownDepthCount)} of unknown depth not shown`);
  }
  if (spaceId === 'island') {
    notes.push(`Vertical exaggeration ${ISLAND_EXAGGERATION}×`);
  }
  return notes;
}

/** Example: `Feb 9, 2024`, or `Feb 9, 10:06 PM HST` when `timeWindow` is about a week or less. */
export function formatStepTime(
  timeStep: number,
  timeWindow: TimeWindow,
  clockTemplate = 'h:mm A [HST]',
): string {
  const time = getStepTime(timeStep, timeWindow);
  return timeWindow.end - timeWindow.start > MAX_TIME_OF_DAY_WINDOW_MS
    ? formatDate(time)
    : formatHst(time, `MMM D, ${clockTemplate}`);
}
