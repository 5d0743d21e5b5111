import type { Coordinates } from '../../types/geometry';
import type { CrossSectionLine, EndpointName, LineEndpoints } from '../../types/section';
import { clampNumber } from '../geometry/clampNumber';
import { computeDistanceKm } from '../geometry/greatCircle';
import { ISLAND_TERRAIN } from '../geometry/islandTerrain';

export const SWATH_WIDTH_LIMITS_KM = { min: 1, max: 50 };
export const MAX_DEPTH_LIMITS_KM = { min: 5, max: 80 };
const MIN_LINE_LENGTH_KM = 2;

/** A line stays where the surface profile is known. */
export const LINE_BBOX = ISLAND_TERRAIN.bbox;

export const ENDPOINT_NAMES = ['start', 'end'] as const;
export const ENDPOINT_LABELS: Record<EndpointName, string> = { start: 'A', end: 'A′' };

export const UNSAVED_LINE_ID = 'unsaved';

export function getEndpoint(line: LineEndpoints, endpointName: EndpointName): Coordinates {
  return { lat: line[`${endpointName}Lat`], lon: line[`${endpointName}Lon`] };
}

export function hasMinimumLength(line: LineEndpoints): boolean {
  const lengthKm = computeDistanceKm(getEndpoint(line, 'start'), getEndpoint(line, 'end'));
  return lengthKm >= MIN_LINE_LENGTH_KM;
}

function setEndpoint(
  line: CrossSectionLine,
  endpointName: EndpointName,
  { lat, lon }: Coordinates,
): CrossSectionLine {
  return {
    ...line,
    [`${endpointName}Lat`]: clampNumber(lat, LINE_BBOX.minLat, LINE_BBOX.maxLat),
    [`${endpointName}Lon`]: clampNumber(lon, LINE_BBOX.minLon, LINE_BBOX.maxLon),
  };
}

function copyAsUnsaved(line: CrossSectionLine): CrossSectionLine {
  return { ...line, id: UNSAVED_LINE_ID, name: 'Unsaved line', preset: false };
}

/** A preset becomes an unsaved copy. Returns `line` itself if the result would be too short. */
export function moveEndpoint(
  line: CrossSectionLine,
  endpointName: EndpointName,
  coordinates: Coordinates,
): CrossSectionLine {
  const movedLine = setEndpoint(line, endpointName, coordinates);
  if (!hasMinimumLength(movedLine)) return line;
  return line.preset ? copyAsUnsaved(movedLine) : movedLine;
}

/** Returns an unsaved line with the swath of `line`, or `line` itself if it would be too short. */
export function redrawLine(
  line: CrossSectionLine,
  start: Coordinates,
  end: Coordinates,
): CrossSectionLine {
  const drawnLine = setEndpoint(setEndpoint(line, 'start', start), 'end', end);
  return hasMinimumLength(drawnLine) ? copyAsUnsaved(drawnLine) : line;
}
