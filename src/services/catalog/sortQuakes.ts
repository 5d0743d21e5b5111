import type { QuakeSelection } from '../../types/catalog';
import type { Coordinates } from '../../types/geometry';
import type { SlicedTask } from '../../types/slicedTask';
import { computeDistanceKm } from '../geometry/greatCircle';
import { encodeMagnitude, MAX_MAGNITUDE } from '../quakes/magnitude';
import { processInSlices } from '../scheduling/slicedTasks';

/** Distances are compared to the nearest 100 m. */
const DISTANCE_KEYS_PER_KM = 10;

export type SortOrder = { by: 'time' | 'magnitude' } | { by: 'distance'; origin: Coordinates };

/** A stable counting sort. `getKey` returns a small non-negative integer for a quake index. */
function* sortByKey(
  quakeIndexes: Uint32Array,
  getKey: (quakeIndex: number) => number,
): SlicedTask<Uint32Array> {
  const keys = new Uint32Array(quakeIndexes.length);
  let maxKey = 0;
  yield* processInSlices(keys.length, (start, end) => {
    for (let position = start; position < end; position++) {
      keys[position] = getKey(quakeIndexes[position]);
      if (keys[position] > maxKey) maxKey = keys[position];
    }
  });

  const nextRanks = new Uint32Array(maxKey + 2);
  yield* processInSlices(keys.length, (start, end) => {
    for (let position = start; position < end; position++) nextRanks[keys[position] + 1]++;
  });
  for (let key = 1; key <= maxKey; key++) nextRanks[key] += nextRanks[key - 1];

  const sortedIndexes = new Uint32Array(keys.length);
  yield* processInSlices(keys.length, (start, end) => {
    for (let position = start; position < end; position++) {
      sortedIndexes[nextRanks[keys[position]]++] = quakeIndexes[position];
    }
  });
  return sortedIndexes;
}

/** Returns the indexes of `selection` newest, strongest or nearest first; ties are newest first. */
export function* sortQuakes(selection: QuakeSelection, order: SortOrder): SlicedTask<Uint32Array> {
  const { lats, lons, magnitudes } = selection.catalog;
  const newestFirstIndexes = selection.quakeIndexes.slice().reverse();
  if (order.by === 'distance') {
    return yield* sortByKey(newestFirstIndexes, (index) => {
      const distanceKm = computeDistanceKm(order.origin, { lat: lats[index], lon: lons[index] });
      return Math.round(distanceKm * DISTANCE_KEYS_PER_KM);
    });
  }
  if (order.by === 'magnitude') {
    const maxHundredths = encodeMagnitude(MAX_MAGNITUDE);
    return yield* sortByKey(newestFirstIndexes, (index) => maxHundredths - magnitudes[index]);
  }
  return newestFirstIndexes;
}
