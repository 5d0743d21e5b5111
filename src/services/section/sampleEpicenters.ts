import { range } from 'd3-array';
import type { QuakeSelection } from '../../types/catalog';
import type { PlotDot } from '../../types/chart';
import type { Coordinates } from '../../types/geometry';
import type { MapProjection } from '../geometry/createMapProjection';

const MAX_SAMPLE_COUNT = 1000;

/** Returns the visible part of a sample spread evenly over `selection`, in constant time. */
export function sampleEpicenters(
  { catalog: { lats, lons }, quakeIndexes }: QuakeSelection,
  { size, projectCoordinates }: MapProjection,
): (PlotDot & Coordinates)[] {
  const stride = Math.max(1, quakeIndexes.length / MAX_SAMPLE_COUNT);
  return range(Math.min(quakeIndexes.length, MAX_SAMPLE_COUNT))
    .map((sampleIndex) => {
      const quakeIndex = quakeIndexes[Math.floor(sampleIndex * stride)];
      const coordinates = { lat: lats[quakeIndex], lon: lons[quakeIndex] };
      return { quakeIndex, ...coordinates, ...projectCoordinates(coordinates) };
    })
    .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);
}
