import { range } from 'd3-array';
import { contours } from 'd3-contour';
import { line } from 'd3-shape';
import type { Point } from '../../../types/geometry';
import type { Vector } from '../../../types/scene';
import { ISLAND_TERRAIN } from '../../geometry/islandTerrain';
import { createSceneProjection, type SceneProjection } from '../createSceneProjection';
import { fitViewport } from '../fitViewport';
import { listDepthRings, traceDepthRing, traceIslandCoastline } from '../islandOutlines';
import { getIslandPosition } from '../scenePositions';
import { ISLAND_SPACE } from '../sceneSpaces';
import { THUMBNAIL_SIZE } from './thumbnailProjection';

const CONTOUR_ELEVATIONS_M = range(400, 4001, 400);
/** Every fourth node of the elevation grid is enough at this size. */
const NODE_STRIDE = 4;
/** A thumbnail has no labels to leave room for. */
const CAMERA_CHANGES = { elevationDegrees: 21, distance: 590, targetY: -52 };

interface IslandThumbnailShapes {
  projection: SceneProjection;
  /** SVG path data. */
  ringPaths: string[];
  coastlinePath: string;
  /** From the lowest to the highest. */
  contourPaths: string[];
}

/** Returns the closed polylines of each contour elevation. */
function traceContours(): Vector[][][] {
  const { bbox, columnCount, rowCount, elevationsM } = ISLAND_TERRAIN;
  const columns = range(0, columnCount, NODE_STRIDE);
  const rows = range(0, rowCount, NODE_STRIDE);
  const samplesM = rows.flatMap((row) =>
    columns.map((column) => elevationsM[row * columnCount + column]),
  );
  const lonStep = (NODE_STRIDE * (bbox.maxLon - bbox.minLon)) / (columnCount - 1);
  const latStep = (NODE_STRIDE * (bbox.maxLat - bbox.minLat)) / (rowCount - 1);
  const computeContours = contours()
    .size([columns.length, rows.length])
    .thresholds(CONTOUR_ELEVATIONS_M);

  // d3-contour places sample (i, j) at (i + 0.5, j + 0.5).
  return computeContours(samplesM).map(({ coordinates, value: elevationM }) =>
    coordinates.flat().map((ring) =>
      ring.map(([x, y]) =>
        getIslandPosition({
          lon: bbox.minLon + (x - 0.5) * lonStep,
          lat: bbox.maxLat - (y - 0.5) * latStep,
          depthKm: -elevationM / 1000,
        }),
      ),
    ),
  );
}

export function traceIslandThumbnail(azimuthDegrees: number): IslandThumbnailShapes {
  const camera = { ...ISLAND_SPACE.openingCamera, ...CAMERA_CHANGES, azimuthDegrees };
  const projection = createSceneProjection(
    ISLAND_SPACE,
    camera,
    fitViewport(ISLAND_SPACE, THUMBNAIL_SIZE),
  );
  const traceLine = line<Point>(
    (point) => point.x,
    (point) => point.y,
  );
  const tracePath = (polyline: Vector[]): string =>
    traceLine(polyline.flatMap((position) => projection.projectPosition(position) ?? [])) ?? '';

  return {
    projection,
    ringPaths: listDepthRings('km').map((ring) => tracePath(traceDepthRing(ring))),
    coastlinePath: tracePath(traceIslandCoastline()),
    contourPaths: traceContours().map((polylines) => polylines.map(tracePath).join('')),
  };
}
