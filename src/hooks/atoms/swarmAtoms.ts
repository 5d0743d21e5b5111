import { atom } from 'jotai';
import { swarmTrackingSchema } from '../../services/alerts/triggers/swarmTrackingSchema';
import { EMPTY_SWARM_TRACKING, trackSwarms } from '../../services/alerts/triggers/trackSwarms';
import type { SwarmTracking } from '../../types/alertEvent';
import type { FeedStore } from '../../types/feed';
import type { RecordDefinition } from '../../types/storage';
import { servicesAtom } from './servicesAtom';

/** Stored so that a swarm keeps its id, and stays active as it eases, across a restart. */
const displayedSwarmsRecord: RecordDefinition<SwarmTracking> = {
  key: 'displayedSwarms',
  version: 1,
  schema: swarmTrackingSchema,
  defaultValue: EMPTY_SWARM_TRACKING,
};

const swarmTrackingAtom = atom<SwarmTracking | null>(null);

/** The swarms in Hawaii as of the newest `all` feed. */
export const swarmsAtom = atom((get) => (get(swarmTrackingAtom) ?? EMPTY_SWARM_TRACKING).swarms);

export const updateSwarmsAtom = atom(null, (get, set, { quakes, windows }: FeedStore) => {
  const { recordStore } = get(servicesAtom);
  const previousTracking = get(swarmTrackingAtom) ?? recordStore.getRecord(displayedSwarmsRecord);
  const tracking = trackSwarms(previousTracking, quakes, windows[0].generated);
  set(swarmTrackingAtom, tracking);
  // After a failed write, the next launch detects the swarms anew.
  recordStore.updateRecord(displayedSwarmsRecord, () => tracking).catch(() => undefined);
});
