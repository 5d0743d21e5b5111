import type { Coordinates, Size } from '../../types/geometry';
import type { LineEndpoints } from '../../types/section';
import { computeBoundingBox } from '../geometry/boundingBox';
import { createMapProjection, type MapProjection } from '../geometry/createMapProjection';
import { ENDPOINT_NAMES, getEndpoint } from './sectionLine';

/** Clears the handles on every side, and the buttons along the bottom; in dp. */
const MAP_INSETS = { top: 26, side: 36, bottom: 62 };
/** Keeps enough terrain around a short line to recognize it. */
const MAX_DP_PER_DEGREE = 480;
/** How far an endpoint may enter the insets before the map is fitted again; in dp. */
const REFIT_TOLERANCE = 8;

function listEndpoints(line: LineEndpoints): Coordinates[] {
  return ENDPOINT_NAMES.map((endpointName) => getEndpoint(line, endpointName));
}

/** Returns a projection for a map of `size` with both endpoints inside `MAP_INSETS`. */
export function fitLineOnMap(line: LineEndpoints, size: Size): MapProjection {
  const { top, side, bottom } = MAP_INSETS;
  const width = Math.max(1, size.width - 2 * side);
  const height = Math.max(1, size.height - top - bottom);
  const minSpanDegrees = Math.min(width, height) / MAX_DP_PER_DEGREE;
  const minSpanCorners = [-minSpanDegrees / 2, minSpanDegrees / 2].map((offset) => ({
    lat: (line.startLat + line.endLat) / 2 + offset,
    lon: (line.startLon + line.endLon) / 2 + offset,
  }));
  const innerProjection = createMapProjection(
    computeBoundingBox([...listEndpoints(line), ...minSpanCorners], 0),
    { width, height },
  );
  const outerCorners = [
    { x: -side, y: -top },
    { x: width + side, y: height + bottom },
  ].map(innerProjection.unprojectPoint);
  return createMapProjection(computeBoundingBox(outerCorners, 0), size);
}

/** Returns whether both endpoints are clear of the map's edges and buttons. */
export function isLineOnMap(
  line: LineEndpoints,
  { size, projectCoordinates }: MapProjection,
): boolean {
  const { top, side, bottom } = MAP_INSETS;
  return listEndpoints(line)
    .map(projectCoordinates)
    .every(({ x, y }) => {
      const clearance = Math.min(
        x - side,
        size.width - side - x,
        y - top,
        size.height - bottom - y,
      );
      return clearance >= -REFIT_TOLERANCE;
    });
}
