import { rollups } from 'd3-array';
import type { QuakeSelection } from '../../types/catalog';
import { countByMagnitude, type MagnitudeCount } from '../catalog/countByMagnitude';
import {
  createClassCounts,
  getMagnitudeClass,
  NULL_MAGNITUDE,
  roundMagnitude,
} from '../quakes/magnitude';

export const MAGNITUDE_BIN_WIDTH = 0.5;

interface MagnitudeBin {
  minMag: number;
  /** Indexed by magnitude class. */
  classCounts: number[];
}

function sumByClass(magnitudeCounts: MagnitudeCount[]): number[] {
  const classCounts = createClassCounts();
  for (const { hundredths, count } of magnitudeCounts) {
    classCounts[getMagnitudeClass(hundredths / 100)] += count;
  }
  return classCounts;
}

/** Returns the non-empty bins of displayed magnitude, weakest first, without null magnitudes. */
export function binByMagnitude(selection: QuakeSelection): MagnitudeBin[] {
  return rollups(
    countByMagnitude(selection).filter(({ hundredths }) => hundredths !== NULL_MAGNITUDE),
    sumByClass,
    ({ hundredths }) => Math.floor(roundMagnitude(hundredths / 100) / MAGNITUDE_BIN_WIDTH),
  )
    .map(([binIndex, classCounts]) => ({ minMag: binIndex * MAGNITUDE_BIN_WIDTH, classCounts }))
    .reverse();
}
