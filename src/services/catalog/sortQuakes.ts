import type { QuakeSelection } from '../../types/catalog';
import type { Coordinates } from '../../types/geometry';
import type { SlicedTask } from '../../types/slicedTask';
import { computeDistanceKm } from '../geometry/greatCircle';
import { processInSlices } from '../scheduling/slicedTasks';
import { selectTopByMagnitude } from './selectTopByMagnitude';

const DISTANCE_BINS_PER_KM = 10;

export type SortOrder = { by: 'time' | 'magnitude' } | { by: 'distance'; origin: Coordinates };

/** A counting sort on distances rounded to 100 m; ties are newest first. */
function* sortByDistance(selection: QuakeSelection, origin: Coordinates): SlicedTask<Uint32Array> {
  const { lats, lons } = selection.catalog;
  const quakeIndexes = selection.quakeIndexes.slice().reverse();
  const binIndexes = new Uint32Array(quakeIndexes.length);
  let binCount = 0;
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const index = quakeIndexes[position];
      const distanceKm = computeDistanceKm(origin, { lat: lats[index], lon: lons[index] });
      binIndexes[position] = Math.round(distanceKm * DISTANCE_BINS_PER_KM);
      binCount = Math.max(binCount, binIndexes[position] + 1);
    }
  });

  const nextRanks = new Uint32Array(binCount + 1);
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) nextRanks[binIndexes[position] + 1]++;
  });
  for (let binIndex = 1; binIndex < binCount; binIndex++) {
    nextRanks[binIndex] += nextRanks[binIndex - 1];
  }

  const sortedIndexes = new Uint32Array(quakeIndexes.length);
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) {
      sortedIndexes[nextRanks[binIndexes[position]]++] = quakeIndexes[position];
    }
  });
  return sortedIndexes;
}

/** Returns the indexes of `selection` newest, strongest or nearest first. */
export function* sortQuakes(selection: QuakeSelection, order: SortOrder): SlicedTask<Uint32Array> {
  if (order.by === 'distance') return yield* sortByDistance(selection, order.origin);
  if (order.by === 'magnitude') return selectTopByMagnitude(selection, Infinity);
  return selection.quakeIndexes.slice().reverse();
}
