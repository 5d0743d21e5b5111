import { atom, type Getter } from 'jotai';
import { getDataStatus, type DataStatus } from '../../services/quakes/getDataStatus';
import type { LiveSourceId } from '../../types/dataSource';
import type { RelativeRangeId } from '../../types/filter';
import { isOnlineAtom, nowAtom } from './deviceAtoms';
import { failedFeedsAtom, feedStoresAtom } from './feedAtoms';
import { historicViewAtom, liveRangeAtom, liveSourceIdAtom } from './sourceAtoms';

function readDataStatus(get: Getter, sourceId: LiveSourceId, range: RelativeRangeId): DataStatus {
  return getDataStatus({
    sourceId,
    range,
    stores: get(feedStoresAtom),
    failedFeeds: get(failedFeedsAtom),
    isOnline: get(isOnlineAtom),
    now: get(nowAtom),
  });
}

export const liveDataStatusAtom = atom((get) =>
  readDataStatus(get, get(liveSourceIdAtom), get(liveRangeAtom)),
);

/** The status of the data behind the pinned quakes and the swarms. */
export const monitoringDataStatusAtom = atom((get) => readDataStatus(get, 'all', 'h24'));

/** Whether the displayed source has data. A historic source is loaded before it is displayed. */
export const dataStateAtom = atom((get): DataStatus['state'] =>
  get(historicViewAtom) ? 'ready' : get(liveDataStatusAtom).state,
);
