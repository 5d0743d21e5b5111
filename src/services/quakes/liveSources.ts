import type { LiveDataSource, LiveSourceId } from '../../types/dataSource';
import type { FeedFamily, FeedStores } from '../../types/feed';
import type { Quake } from '../../types/quake';
import { isInRegion } from '../geometry/regions';
import { deduplicateQuakes } from './deduplicateQuakes';
import { isMagnitudeAtLeast } from './magnitude';

// USGS's significance threshold omits even an M5.2 in Hawaii, so Notable adds local quakes.
const NOTABLE_HAWAII_MIN_MAGNITUDE = 3.5;

export const LIVE_SOURCE_IDS = ['all', 'm25', 'notable'] as const;

export const LIVE_SOURCES: Record<LiveSourceId, LiveDataSource> = {
  all: { id: 'all', kind: 'live', label: 'All quakes' },
  m25: { id: 'm25', kind: 'live', label: 'M2.5+' },
  notable: { id: 'notable', kind: 'live', label: 'Notable' },
};

export const SOURCE_FAMILIES: Record<LiveSourceId, FeedFamily[]> = {
  all: ['all'],
  m25: ['2.5'],
  notable: ['significant', '2.5'],
};

export function selectSourceQuakes(stores: FeedStores, sourceId: LiveSourceId): Quake[] {
  if (sourceId === 'all') return stores.all.quakes;
  if (sourceId === 'm25') return stores['2.5'].quakes;
  const hawaiiQuakes = stores['2.5'].quakes.filter(
    (quake) =>
      isInRegion(quake, 'hawaii') && isMagnitudeAtLeast(quake.mag, NOTABLE_HAWAII_MIN_MAGNITUDE),
  );
  return deduplicateQuakes([...stores.significant.quakes, ...hawaiiQuakes]);
}
