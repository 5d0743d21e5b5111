import type { BoundingBox, Coordinates } from '../../types/geometry';

export function isInBoundingBox({ lat, lon }: Coordinates, bbox: BoundingBox): boolean {
  return lat >= bbox.minLat && lat <= bbox.maxLat && lon >= bbox.minLon && lon <= bbox.maxLon;
}

export function getBoundingBoxCenter(bbox: BoundingBox): Coordinates {
  return { lat: (bbox.minLat + bbox.maxLat) / 2, lon: (bbox.minLon + bbox.maxLon) / 2 };
}

/** Returns the box around a few `points`, extended by `marginDegrees` on every side. */
export function computeBoundingBox(points: Coordinates[], marginDegrees: number): BoundingBox {
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  return {
    minLat: Math.min(...lats) - marginDegrees,
    maxLat: Math.max(...lats) + marginDegrees,
    minLon: Math.min(...lons) - marginDegrees,
    maxLon: Math.max(...lons) + marginDegrees,
  };
}
