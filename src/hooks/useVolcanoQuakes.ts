import { useMemo } from 'react';
import { createCatalog } from '../services/catalog/createCatalog';
import { createSelection } from '../services/catalog/createSelection';
import { formatRecentTime } from '../services/formatting/formatTime';
import { findSeismicArea } from '../services/geometry/findSeismicArea';
import { FEED_PERIODS_MS } from '../services/quakes/feedWindows';
import { getDataStatus, type DataStatus } from '../services/quakes/getDataStatus';
import { LIVE_SOURCE_ID } from '../services/quakes/parseFeed';
import type { QuakeSelection } from '../types/catalog';
import type { FeedId } from '../types/feed';
import type { VolcanoId } from '../types/volcano';
import { isOnlineAtom } from './atoms/deviceAtoms';
import { failedFeedsAtom, feedStoresAtom } from './atoms/feedAtoms';
import { useFeedQuery } from './queries/useFeedPolling';
import { useNow } from './useNow';
import { useVisibleAtomValue } from './useVisibleAtomValue';

const WEEK_FEED: FeedId = { family: 'all', period: 'week' };

export interface VolcanoQuakes {
  state: DataStatus['state'];
  selection: QuakeSelection;
  /** The period that `selection` covers. Example: `in 7 days`. */
  periodText: string;
}

function describePeriod(status: DataStatus, now: number): string {
  if (status.state !== 'ready' || status.freshness === 'current') return 'in 7 days';
  const endText = formatRecentTime(status.generated, now);
  if (status.partialStart === null) return `in 7 days to ${endText}`;
  return `from ${formatRecentTime(status.partialStart, now)} to ${endText}`;
}

/** Returns the volcano's live quakes of the past week, whatever source and filter are selected. */
export function useVolcanoQuakes(volcanoId: VolcanoId): VolcanoQuakes {
  const { hasFailed } = useFeedQuery(WEEK_FEED);
  const failedFeeds = useVisibleAtomValue(failedFeedsAtom).concat(hasFailed ? WEEK_FEED : []);
  const stores = useVisibleAtomValue(feedStoresAtom);
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  const now = useNow();
  const status = getDataStatus({
    stores,
    sourceId: 'all',
    range: 'd7',
    failedFeeds,
    isOnline,
    now,
  });
  const periodText = describePeriod(status, now);
  const startTime =
    status.state === 'ready'
      ? (status.partialStart ?? status.generated - FEED_PERIODS_MS.week)
      : Infinity;

  const { quakes } = stores.all;
  const selection = useMemo(() => {
    const volcanoQuakes = quakes.filter(
      (quake) =>
        quake.time >= startTime && findSeismicArea(quake, quake.depthKm ?? NaN) === volcanoId,
    );
    return createSelection(createCatalog(volcanoQuakes, LIVE_SOURCE_ID));
  }, [quakes, startTime, volcanoId]);
  return { state: status.state, selection, periodText };
}
