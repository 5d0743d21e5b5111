import type { QuakeSelection } from '../../types/catalog';
import { encodeMagnitude, MAX_MAGNITUDE, MIN_MAGNITUDE, NULL_MAGNITUDE } from '../quakes/magnitude';

export interface MagnitudeCount {
  /** An encoded magnitude, which can be `NULL_MAGNITUDE`. */
  hundredths: number;
  count: number;
}

const histogramCache = new WeakMap<QuakeSelection, MagnitudeCount[]>();

function computeHistogram({ catalog, quakeIndexes }: QuakeSelection): MagnitudeCount[] {
  const { magnitudes } = catalog;
  const binOffset = -NULL_MAGNITUDE;
  const maxHundredths = encodeMagnitude(MAX_MAGNITUDE);
  const minHundredths = encodeMagnitude(MIN_MAGNITUDE);
  const counts = new Uint32Array(binOffset + maxHundredths + 1);
  for (let position = 0, end = quakeIndexes.length; position < end; position++) {
    counts[magnitudes[quakeIndexes[position]] + binOffset]++;
  }

  const histogram: MagnitudeCount[] = [];
  for (let hundredths = maxHundredths; hundredths >= minHundredths; hundredths--) {
    const count = counts[hundredths + binOffset];
    if (count > 0) histogram.push({ hundredths, count });
  }
  if (counts[0] > 0) histogram.push({ hundredths: NULL_MAGNITUDE, count: counts[0] });
  return histogram;
}

/**
 * Returns the count of each magnitude that occurs, strongest first and null last. The result is
 * cached per selection, so statistics, markers and charts share one pass over the rows.
 */
export function countByMagnitude(selection: QuakeSelection): MagnitudeCount[] {
  const histogram = histogramCache.get(selection) ?? computeHistogram(selection);
  histogramCache.set(selection, histogram);
  return histogram;
}
