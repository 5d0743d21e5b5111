import type { Coordinates } from '../../types/geometry';
import type { LineEndpoints, LineOffset } from '../../types/section';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry/greatCircle';

export interface LineProjection {
  lengthKm: number;
  /** Kilometers per degree of offset from the start, for loops that cannot afford a call per row. */
  coefficients: Record<'alongPerLat' | 'alongPerLon' | 'acrossPerLat' | 'acrossPerLon', number>;
  projectCoordinates(coordinates: Coordinates): LineOffset;
  unprojectOffset(offset: LineOffset): Coordinates;
}

/**
 * Rotates an equirectangular projection, true to scale at the line's midpoint, onto the line. The
 * section is therefore the straight line that the relief map draws.
 */
export function createLineProjection(line: LineEndpoints): LineProjection {
  const { startLat, startLon, endLat, endLon } = line;
  const kmPerLon = KM_PER_DEGREE * Math.cos(((startLat + endLat) / 2) * RADIANS_PER_DEGREE);
  const eastKm = (endLon - startLon) * kmPerLon;
  const northKm = (endLat - startLat) * KM_PER_DEGREE;
  const lengthKm = Math.hypot(eastKm, northKm);
  const unitEast = eastKm / lengthKm;
  const unitNorth = northKm / lengthKm;
  const alongPerLat = unitNorth * KM_PER_DEGREE;
  const alongPerLon = unitEast * kmPerLon;
  const acrossPerLat = -unitEast * KM_PER_DEGREE;
  const acrossPerLon = unitNorth * kmPerLon;

  return {
    lengthKm,
    coefficients: { alongPerLat, alongPerLon, acrossPerLat, acrossPerLon },
    projectCoordinates: ({ lat, lon }) => ({
      alongKm: (lat - startLat) * alongPerLat + (lon - startLon) * alongPerLon,
      acrossKm: (lat - startLat) * acrossPerLat + (lon - startLon) * acrossPerLon,
    }),
    unprojectOffset: ({ alongKm, acrossKm }) => ({
      lat: startLat + (alongKm * unitNorth - acrossKm * unitEast) / KM_PER_DEGREE,
      lon: startLon + (alongKm * unitEast + acrossKm * unitNorth) / kmPerLon,
    }),
  };
}

export function isInSwath(
  { lengthKm, projectCoordinates }: LineProjection,
  widthKm: number,
  coordinates: Coordinates,
): boolean {
  const { alongKm, acrossKm } = projectCoordinates(coordinates);
  return alongKm >= 0 && alongKm <= lengthKm && Math.abs(acrossKm) <= widthKm / 2;
}

export function getSwathCorners(
  { lengthKm, unprojectOffset }: LineProjection,
  widthKm: number,
): Coordinates[] {
  return [
    { alongKm: 0, acrossKm: -widthKm / 2 },
    { alongKm: lengthKm, acrossKm: -widthKm / 2 },
    { alongKm: lengthKm, acrossKm: widthKm / 2 },
    { alongKm: 0, acrossKm: widthKm / 2 },
  ].map(unprojectOffset);
}
