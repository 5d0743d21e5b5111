import type { SlicedTask } from '../../types/slicedTask';
import { processInSlices } from '../scheduling/slicedTasks';

/** Merges each two adjacent sorted runs of `runLength` indexes from `source` into `target`. */
function mergeRuns(
  values: Float64Array,
  source: Uint32Array,
  target: Uint32Array,
  runLength: number,
): SlicedTask<void> {
  let left = 0;
  let leftEnd = 0;
  let right = 0;
  let rightEnd = 0;
  return processInSlices(source.length, (start, end) => {
    for (let position = start; position < end; position++) {
      if (position === rightEnd) {
        left = position;
        leftEnd = Math.min(left + runLength, source.length);
        right = leftEnd;
        rightEnd = Math.min(right + runLength, source.length);
      }
      const isLeftNext =
        right === rightEnd || (left < leftEnd && values[source[left]] <= values[source[right]]);
      target[position] = isLeftNext ? source[left++] : source[right++];
    }
  });
}

/**
 * Returns the indexes of `values` by ascending value. It is a bottom-up merge sort, because the
 * built-in sort cannot yield. Input that is ordered either way, as from USGS, takes one pass.
 */
export function* sortIndexesByValue(values: Float64Array): SlicedTask<Uint32Array> {
  let indexes = new Uint32Array(values.length);
  let hasIncrease = false;
  let hasDecrease = false;
  yield* processInSlices(values.length, (start, end) => {
    for (let index = Math.max(start, 1); index < end; index++) {
      indexes[index] = index;
      hasIncrease ||= values[index] > values[index - 1];
      hasDecrease ||= values[index] < values[index - 1];
    }
  });
  if (!hasDecrease) return indexes;
  if (!hasIncrease) return indexes.reverse();

  let mergedIndexes = new Uint32Array(values.length);
  for (let runLength = 1; runLength < values.length; runLength *= 2) {
    yield* mergeRuns(values, indexes, mergedIndexes, runLength);
    [indexes, mergedIndexes] = [mergedIndexes, indexes];
    yield;
  }
  return indexes;
}
