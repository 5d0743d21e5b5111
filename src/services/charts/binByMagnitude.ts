import type { QuakeSelection } from '../../types/catalog';
import type { SlicedTask } from '../../types/slicedTask';
import { decodeMagnitude, roundMagnitude } from '../quakes/magnitude';
import { processInSlices } from '../scheduling/slicedTasks';

export const MAGNITUDE_BIN_WIDTH = 0.5;

export interface MagnitudeBin {
  minMag: number;
  count: number;
}

/** Returns the non-empty bins of displayed magnitude, weakest first, without null magnitudes. */
export function* binByMagnitude({
  catalog,
  quakeIndexes,
}: QuakeSelection): SlicedTask<MagnitudeBin[]> {
  const counts = new Map<number, number>();
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const mag = decodeMagnitude(catalog.magnitudes[quakeIndexes[position]]);
      if (mag === null) continue;
      const binIndex = Math.floor(roundMagnitude(mag) / MAGNITUDE_BIN_WIDTH);
      counts.set(binIndex, (counts.get(binIndex) ?? 0) + 1);
    }
  });
  return Array.from(counts, ([binIndex, count]) => ({
    minMag: binIndex * MAGNITUDE_BIN_WIDTH,
    count,
  })).sort((first, second) => first.minMag - second.minMag);
}
