import type { QuakeSelection } from '../../types/catalog';
import { countByMagnitude } from './countByMagnitude';

/**
 * Returns the indexes of the `maxCount` strongest quakes, by descending magnitude and newest first
 * on a tie. It is a counting sort, so it takes linear time for any `maxCount`.
 */
export function selectTopByMagnitude(selection: QuakeSelection, maxCount: number): Uint32Array {
  const { quakeIndexes } = selection;
  const { magnitudes } = selection.catalog;
  const resultCount = Math.min(maxCount, quakeIndexes.length);
  const topIndexes = new Uint32Array(resultCount);
  if (resultCount === 0) return topIndexes;

  const histogram = countByMagnitude(selection);
  const maxHundredths = histogram[0].hundredths;
  // Indexed by the difference from `maxHundredths`.
  const nextRanks = new Uint32Array(maxHundredths - histogram[histogram.length - 1].hundredths + 1);
  let minHundredths = maxHundredths;
  let rankedCount = 0;
  for (const { hundredths, count } of histogram) {
    if (rankedCount >= resultCount) break;
    nextRanks[maxHundredths - hundredths] = rankedCount;
    rankedCount += count;
    minHundredths = hundredths;
  }

  for (let position = quakeIndexes.length - 1; position >= 0; position--) {
    const hundredths = magnitudes[quakeIndexes[position]];
    if (hundredths < minHundredths) continue;
    const rank = nextRanks[maxHundredths - hundredths]++;
    if (rank < resultCount) topIndexes[rank] = quakeIndexes[position];
  }
  return topIndexes;
}
