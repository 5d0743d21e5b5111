import type { QuakeSelection } from '../../types/catalog';
import type { Coordinates } from '../../types/geometry';
import { decodeMagnitude, getMagnitudeClass } from '../quakes/magnitude';
import { selectTopByMagnitude } from './selectTopByMagnitude';
import { getRowText } from './textColumn';

export const MAX_MARKER_COUNT = 1000;

export interface MarkerData extends Coordinates {
  /** Includes the magnitude class, because a native marker redraws only when it is remounted. */
  markerId: string;
  quakeIndex: number;
  mag: number | null;
}

/** Returns the strongest quakes in time order, which a poll or a revision does not disturb. */
export function selectMarkers(selection: QuakeSelection): MarkerData[] {
  const { lats, lons, magnitudes, text } = selection.catalog;
  return Array.from(selectTopByMagnitude(selection, MAX_MARKER_COUNT).sort(), (quakeIndex) => {
    const mag = decodeMagnitude(magnitudes[quakeIndex]);
    return {
      markerId: `${getRowText(text.id, quakeIndex)}:${getMagnitudeClass(mag)}`,
      quakeIndex,
      lat: lats[quakeIndex],
      lon: lons[quakeIndex],
      mag,
    };
  });
}
