import type { SceneFrame, SceneSpaceId } from '../../types/scene';
import { VOLCANOES } from '../geometry/volcanoes';
import { computeDotProduct, type SceneProjection } from './createSceneProjection';
import { getRingPosition, listDepthRings, RING_RADIUS_KM } from './islandOutlines';
import { estimateLabelWidth, type LabelAnchor } from './layOutLabels';
import { getCameraAxes } from './orbitCamera';
import { ISLAND_ORIGIN } from './scenePositions';

const LANDMARKS = {
  island: Object.values(VOLCANOES),
  globe: [{ name: 'Hawaiʻi', ...ISLAND_ORIGIN, elevationM: 0 }],
};

const COMPASS_POINTS = ['N', 'E', 'S', 'W'];
const COMPASS_RADIUS_KM = RING_RADIUS_KM - 7;
/** Below this camera elevation, the island is in front of the far compass points. */
const FULL_COMPASS_ELEVATION_DEGREES = 35;
const RING_LABEL_MARGIN_DP = 4;

export function listLandmarkAnchors(
  spaceId: SceneSpaceId,
  projection: SceneProjection,
): LabelAnchor[] {
  return LANDMARKS[spaceId].flatMap(({ name, lat, lon, elevationM }) => {
    const point = projection.projectHypocenter({ lat, lon, depthKm: -elevationM / 1000 }, 1);
    return point ? { text: name, ...point } : [];
  });
}

/** The depth labels, inside the left end of each ring, and the compass points at sea level. */
export function listScaleAnchors(
  { space, camera, units }: Pick<SceneFrame, 'space' | 'camera' | 'units'>,
  projection: SceneProjection,
): LabelAnchor[] {
  if (space.id === 'globe') return [];
  const { right, backward } = getCameraAxes(camera);

  const depthAnchors = listDepthRings(units).flatMap(({ label, y }) => {
    const point = projection.projectPosition([
      -right[0] * RING_RADIUS_KM,
      y,
      -right[2] * RING_RADIUS_KM,
    ]);
    if (point === null) return [];
    const x = Math.max(0, point.x) + RING_LABEL_MARGIN_DP + estimateLabelWidth(label) / 2;
    return { text: label, x, y: point.y };
  });

  const compassAnchors = COMPASS_POINTS.flatMap((text, compassIndex) => {
    const position = getRingPosition(compassIndex * 90, 0, COMPASS_RADIUS_KM);
    const isNear = computeDotProduct(position, backward) > 0;
    if (!isNear && camera.elevationDegrees < FULL_COMPASS_ELEVATION_DEGREES) return [];
    const point = projection.projectPosition(position);
    return point ? { text, ...point } : [];
  });

  return [...depthAnchors, ...compassAnchors];
}
