import type { RegionId } from '../../types/filter';
import type { SceneFrame } from '../../types/scene';
import { isInRegion } from '../geometry/regions';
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
/** Below this camera elevation, the island is in front of the far compass points. */
const FULL_COMPASS_ELEVATION_DEGREES = 35;
const RING_LABEL_MARGIN_DP = 1;
/** At a smaller scale, labels would cover the island. */
const MIN_DP_PER_KM = 0.9;

type LabelledView = Pick<SceneFrame, 'space' | 'camera' | 'viewport' | 'units'>;

/** Omits a volcano outside `region`, which would appear to have no quakes. */
function listLandmarkAnchors(
  { space }: LabelledView,
  region: RegionId,
  projection: SceneProjection,
): LabelAnchor[] {
  return LANDMARKS[space.id].flatMap(({ name, lat, lon, elevationM }) => {
    const point = projection.projectHypocenter({ lat, lon, depthKm: -elevationM / 1000 }, 1);
    if (point === null || !isInRegion({ lat, lon }, region)) return [];
    // A leader would lift the seamount's label over the quakes of the south flank.
    return { text: name, hasLeader: elevationM >= 0, ...point };
  });
}

/** Each is inside the left end of its ring, or at the view's edge when that end is off screen. */
function listDepthAnchors(
  { camera, units }: LabelledView,
  projection: SceneProjection,
): LabelAnchor[] {
  const [rightX, , rightZ] = getCameraAxes(camera).right;
  return listDepthRings(units).flatMap(({ label, y }) => {
    const point = projection.projectPosition([
      -rightX * RING_RADIUS_KM,
      y,
      -rightZ * RING_RADIUS_KM,
    ]);
    if (point === null) return [];
    const x = Math.max(0, point.x) + RING_LABEL_MARGIN_DP + estimateLabelWidth(label) / 2;
    return { text: label, hasLeader: false, x, y: point.y };
  });
}

function listCompassAnchors({ camera }: LabelledView, projection: SceneProjection): LabelAnchor[] {
  const { backward } = getCameraAxes(camera);
  return COMPASS_POINTS.flatMap((text, compassIndex) => {
    const position = getRingPosition(compassIndex * 90, 0, RING_RADIUS_KM);
    const isNear = computeDotProduct(position, backward) > 0;
    if (!isNear && camera.elevationDegrees < FULL_COMPASS_ELEVATION_DEGREES) return [];
    const point = projection.projectPosition(position);
    return point ? { text, hasLeader: false, ...point } : [];
  });
}

/** Returns the anchors in descending priority. */
export function listLabelAnchors(
  view: LabelledView,
  region: RegionId,
  projection: SceneProjection,
): LabelAnchor[] {
  const landmarkAnchors = listLandmarkAnchors(view, region, projection);
  if (view.space.id === 'globe') return landmarkAnchors;
  if (view.viewport.focalLength / view.camera.distance < MIN_DP_PER_KM) return [];
  return [
    ...listDepthAnchors(view, projection),
    ...landmarkAnchors,
    ...listCompassAnchors(view, projection),
  ];
}
