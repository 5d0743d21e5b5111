import { sum } from 'd3-array';
import type { QuakeSelection } from '../../types/catalog';
import type { QuakeStatistics } from '../../types/quake';
import { decodeMagnitude, NULL_MAGNITUDE } from '../quakes/magnitude';
import { countByMagnitude } from './countByMagnitude';

/** A quake with a null magnitude is counted, and is excluded from the average and the maximum. */
export function computeStatistics(selection: QuakeSelection): QuakeStatistics {
  const count = selection.quakeIndexes.length;
  const bins = countByMagnitude(selection).filter((bin) => bin.hundredths !== NULL_MAGNITUDE);
  if (bins.length === 0) return { count, averageMagnitude: null, maxMagnitude: null };

  const averageHundredths =
    sum(bins, (bin) => bin.hundredths * bin.count) / sum(bins, (bin) => bin.count);
  return {
    count,
    averageMagnitude: Math.round(averageHundredths / 10) / 10,
    maxMagnitude: decodeMagnitude(bins[0].hundredths),
  };
}
