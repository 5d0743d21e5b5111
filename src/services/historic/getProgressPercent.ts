import type { LoadProgress } from '../../types/dataSource';

/** Reading takes about this share of a load, and parsing the rest. */
const READING_PERCENT = 90;

/** Returns the completed share of a whole load, as an integer. */
export function getProgressPercent(progress: LoadProgress): number {
  if (progress.stage === 'starting') return 0;
  if (progress.stage === 'parsing') return READING_PERCENT;
  return Math.floor((READING_PERCENT * progress.loadedBytes) / progress.totalBytes);
}
