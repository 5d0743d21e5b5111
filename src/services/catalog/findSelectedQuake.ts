import { bisector } from 'd3-array';
import type { QuakeSelection } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import { MINUTE_MS } from '../time/durations';
import { getQuake } from './getQuake';

/** A revision moves an origin time by seconds. */
const MAX_TIME_SHIFT_MS = MINUTE_MS;
/** Bounds the search in a file whose quakes share one time. */
const MAX_CANDIDATE_COUNT = 1000;

/** Returns the current version of `quake` in `selection`, or null if it is filtered out or gone. */
export function findSelectedQuake(
  { catalog, quakeIndexes }: QuakeSelection,
  quake: Quake,
): Quake | null {
  if (quake.sourceId !== catalog.sourceId) return null;
  const timeBisector = bisector((index: number) => catalog.times[index]);
  const candidateIndexes = quakeIndexes
    .subarray(
      timeBisector.left(quakeIndexes, quake.time - MAX_TIME_SHIFT_MS),
      timeBisector.right(quakeIndexes, quake.time + MAX_TIME_SHIFT_MS),
    )
    .subarray(0, MAX_CANDIDATE_COUNT);
  const quakeIndex = candidateIndexes.find((index) =>
    getQuake(catalog, index).ids.includes(quake.id),
  );
  return quakeIndex === undefined ? null : getQuake(catalog, quakeIndex);
}
