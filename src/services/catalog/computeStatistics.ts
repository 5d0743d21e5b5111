import type { QuakeSelection } from '../../types/catalog';
import type { QuakeStatistics } from '../../types/quake';
import { decodeMagnitude } from '../quakes/magnitude';
import { summarizeMagnitudes } from './summarizeMagnitudes';

/** A quake with a null magnitude is counted, and is excluded from the average and the maximum. */
export function computeStatistics(selection: QuakeSelection): QuakeStatistics {
  const count = selection.quakeIndexes.length;
  const { knownCount, sumHundredths, rankedIndexes } = summarizeMagnitudes(selection);
  if (knownCount === 0) return { count, averageMagnitude: null, maxMagnitude: null };
  return {
    count,
    averageMagnitude: Math.round(sumHundredths / knownCount / 10) / 10,
    maxMagnitude: decodeMagnitude(selection.catalog.magnitudes[rankedIndexes[0]]),
  };
}
