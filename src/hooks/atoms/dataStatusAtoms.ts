import { atom } from 'jotai';
import { getDataStatus, type DataStatus } from '../../services/quakes/getDataStatus';
import { isOnlineAtom, nowAtom } from './deviceAtoms';
import { feedStoresAtom, hasFeedFailedAtom } from './feedAtoms';
import { historicViewAtom, liveRangeAtom, liveSourceIdAtom } from './sourceAtoms';

export const liveDataStatusAtom = atom((get) =>
  getDataStatus({
    stores: get(feedStoresAtom),
    sourceId: get(liveSourceIdAtom),
    range: get(liveRangeAtom),
    isUnreachable: !get(isOnlineAtom) || get(hasFeedFailedAtom),
    now: get(nowAtom),
  }),
);

/** Whether the displayed source has data. A historic source is loaded before it is displayed. */
export const dataStateAtom = atom((get): DataStatus['state'] =>
  get(historicViewAtom) ? 'ready' : get(liveDataStatusAtom).state,
);
