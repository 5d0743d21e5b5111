import type { QuakeSelection } from '../../types/catalog';
import { summarizeMagnitudes } from './summarizeMagnitudes';

/** Returns the indexes of the `maxCount` strongest quakes: strongest first, newest first on a tie. */
export function selectTopByMagnitude(selection: QuakeSelection, maxCount: number): Uint32Array {
  return summarizeMagnitudes(selection, maxCount).rankedIndexes.slice(0, maxCount);
}
