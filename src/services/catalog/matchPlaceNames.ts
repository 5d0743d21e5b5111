import type { TextColumn } from '../../types/catalog';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { indexPlaceNames } from './indexPlaceNames';

/** Returns, for each dictionary code of `placeNames`, 1 if its name contains every term, else 0. */
export function matchPlaceNames(placeNames: TextColumn, placeTerms: string[]): Uint8Array {
  const searchTexts = runTaskSynchronously(indexPlaceNames(placeNames));
  const matches = new Uint8Array(searchTexts.length).fill(1);
  for (const term of placeTerms) {
    for (let code = 0, end = searchTexts.length; code < end; code++) {
      if (matches[code] === 1 && !searchTexts[code].includes(term)) matches[code] = 0;
    }
  }
  return matches;
}
