import type { QuakeSelection } from '../../types/catalog';
import { NULL_MAGNITUDE } from '../quakes/magnitude';

/** Enough for every map, so that statistics and markers share one pass over the rows. */
const MIN_RANK_COUNT = 1000;

/** A rank key is `magnitude * INDEX_RANGE + index`, so numeric order is by magnitude, then time. */
const INDEX_RANGE = 2 ** 32;

interface MagnitudeSummary {
  /** The count and the sum of the magnitudes that are not null. */
  knownCount: number;
  sumHundredths: number;
  /** Strongest first, and newest first on a tie. */
  rankedIndexes: Uint32Array;
}

const summaryCache = new WeakMap<QuakeSelection, MagnitudeSummary>();

/** Collects candidates in a buffer; whenever it fills, the weaker half is discarded. */
function computeSummary(selection: QuakeSelection, rankCount: number): MagnitudeSummary {
  const { quakeIndexes } = selection;
  const { magnitudes } = selection.catalog;
  // Without a JIT, a local is faster to read than an import.
  const nullMagnitude = NULL_MAGNITUDE;
  const rankKeys = new Float64Array(2 * rankCount);
  let keyCount = 0;
  let cutoffHundredths = nullMagnitude - 1;
  let nullCount = 0;
  let sumHundredths = 0;

  for (let position = quakeIndexes.length - 1; position >= 0; position--) {
    const hundredths = magnitudes[quakeIndexes[position]];
    if (hundredths === nullMagnitude) nullCount++;
    else sumHundredths += hundredths;
    if (hundredths <= cutoffHundredths) continue;

    rankKeys[keyCount++] = hundredths * INDEX_RANGE + quakeIndexes[position];
    if (keyCount === rankKeys.length) {
      rankKeys.sort().reverse();
      keyCount = rankCount;
      cutoffHundredths = Math.floor(rankKeys[rankCount - 1] / INDEX_RANGE);
    }
  }

  const topKeys = rankKeys.subarray(0, keyCount).sort().reverse().subarray(0, rankCount);
  // Conversion to Uint32 takes each key modulo INDEX_RANGE, which leaves its index.
  const rankedIndexes = new Uint32Array(topKeys);
  return { knownCount: quakeIndexes.length - nullCount, sumHundredths, rankedIndexes };
}

/** Returns a summary that ranks at least `minRankCount` quakes, or all. Cached per selection. */
export function summarizeMagnitudes(selection: QuakeSelection, minRankCount = 1): MagnitudeSummary {
  const rankCount = Math.min(Math.max(minRankCount, MIN_RANK_COUNT), selection.quakeIndexes.length);
  const cachedSummary = summaryCache.get(selection);
  if (cachedSummary && cachedSummary.rankedIndexes.length >= rankCount) return cachedSummary;
  const summary = computeSummary(selection, rankCount);
  summaryCache.set(selection, summary);
  return summary;
}
