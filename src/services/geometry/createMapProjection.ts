import { geoPath, geoProjection, type GeoPermissibleObjects, type GeoRawProjection } from 'd3-geo';
import type { BoundingBox, Coordinates, Point, Size } from '../../types/geometry';
import { getBoundingBoxCenter } from './boundingBox';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from './greatCircle';

const CLIP_MARGIN_DP = 4;

export interface MapProjection {
  size: Size;
  dpPerKm: number;
  projectCoordinates(coordinates: Coordinates): Point;
  unprojectPoint(point: Point): Coordinates;
  /** Returns SVG path data, cut at the antimeridian and clipped to the view. */
  projectGeometry(geometry: GeoPermissibleObjects): string;
}

/** Returns `lon` in [-180, 180). */
function wrapLongitude(lon: number): number {
  return ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Fits `bbox` into `size` with an equirectangular projection that is true to scale at its center. */
export function createMapProjection(bbox: BoundingBox, size: Size): MapProjection {
  const center = getBoundingBoxCenter(bbox);
  const lonScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const dpPerDegree = Math.min(
    size.width / ((bbox.maxLon - bbox.minLon) * lonScale),
    size.height / (bbox.maxLat - bbox.minLat),
  );
  const projectRadians: GeoRawProjection = (lon, lat) => [lon * lonScale, lat];
  const createPath = geoPath(
    geoProjection(projectRadians)
      .rotate([-center.lon, 0])
      .center([0, center.lat])
      .scale(dpPerDegree / RADIANS_PER_DEGREE)
      .translate([size.width / 2, size.height / 2])
      .precision(0)
      .clipExtent([
        [-CLIP_MARGIN_DP, -CLIP_MARGIN_DP],
        [size.width + CLIP_MARGIN_DP, size.height + CLIP_MARGIN_DP],
      ]),
  ).digits(1);

  return {
    size,
    dpPerKm: dpPerDegree / KM_PER_DEGREE,
    projectCoordinates: ({ lat, lon }) => ({
      x: size.width / 2 + wrapLongitude(lon - center.lon) * lonScale * dpPerDegree,
      y: size.height / 2 - (lat - center.lat) * dpPerDegree,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: center.lat - (y - size.height / 2) / dpPerDegree,
      lon: wrapLongitude(center.lon + (x - size.width / 2) / (lonScale * dpPerDegree)),
    }),
    projectGeometry: (geometry) => createPath(geometry) ?? '',
  };
}
