import type { BoundingBox, Coordinates } from '../../types/geometry';
import { computeBoundingBox } from './boundingBox';
import { clampNumber } from './clampNumber';
import { findNearestLandmark } from './findNearestLandmark';
import { computeDistanceKm, KM_PER_DEGREE } from './greatCircle';
import { isInRegion } from './regions';

/** The world's coastline is too coarse for a closer view. */
const WORLD_MARGIN_DEGREES = 14;
const MIN_HAWAII_MARGIN_DEGREES = 0.22;
const MIN_HAWAII_HALF_SPAN_DEGREES = 0.42;

/** Returns an area that shows `epicenter` with `homePoint`, or else with the nearest land. */
export function getEpicenterViewport(
  epicenter: Coordinates,
  homePoint: Coordinates | null,
): BoundingBox {
  if (!isInRegion(epicenter, 'hawaii')) {
    const maxLat = 90 - WORLD_MARGIN_DEGREES / 2;
    const center = { lat: clampNumber(epicenter.lat, -maxLat, maxLat), lon: epicenter.lon };
    return computeBoundingBox([center], WORLD_MARGIN_DEGREES);
  }
  const reference = homePoint ?? findNearestLandmark(epicenter);
  const halfSpanDegrees = computeDistanceKm(epicenter, reference) / KM_PER_DEGREE / 2;
  const marginDegrees = Math.max(
    MIN_HAWAII_MARGIN_DEGREES,
    MIN_HAWAII_HALF_SPAN_DEGREES - halfSpanDegrees,
    halfSpanDegrees,
  );
  return computeBoundingBox([epicenter, reference], marginDegrees);
}
