import type { FeedResponse, FeedStore } from '../../types/feed';
import type { Quake } from '../../types/quake';
import { deduplicateQuakes } from './deduplicateQuakes';
import { addFeedWindow, getResponseWindow, getRetentionStart } from './feedWindows';

export const EMPTY_FEED_STORE: FeedStore = { quakes: [], windows: [] };

function createMembershipTest(quakes: Quake[]): (quake: Quake) => boolean {
  const ids = new Set(quakes.flatMap((quake) => quake.ids));
  return (quake) => quake.ids.some((id) => ids.has(id));
}

/**
 * Merges `response` into the store of its feed family. A summary feed is authoritative for its
 * window, except where a newer response already covers that time. An FDSN reply removes nothing.
 */
export function mergeQuakes(store: FeedStore, response: FeedResponse): FeedStore {
  const responseWindow = getResponseWindow(response);
  const newerWindows = store.windows.filter((window) => window.generated > response.generated);
  const isInNewerWindow = ({ time }: Quake): boolean =>
    newerWindows.some((window) => time >= window.start && time <= window.generated);
  const isInResponse = createMembershipTest(response.quakes);
  const isInStore = createMembershipTest(store.quakes.filter(isInResponse));

  const isWithdrawn = (quake: Quake): boolean =>
    responseWindow !== null &&
    quake.time >= responseWindow.start &&
    quake.time <= responseWindow.generated &&
    !isInNewerWindow(quake) &&
    !isInResponse(quake);

  // Ordered by response time, because the last record wins a tie on `updated`.
  const quakes = deduplicateQuakes([
    ...response.quakes.filter((quake) => isInNewerWindow(quake) && isInStore(quake)),
    ...store.quakes.filter((quake) => !isWithdrawn(quake)),
    ...response.quakes.filter((quake) => !isInNewerWindow(quake)),
  ]);
  if (responseWindow === null) return { quakes, windows: store.windows };

  const windows = addFeedWindow(store.windows, responseWindow);
  const retentionStart = getRetentionStart(windows);
  return { quakes: quakes.filter((quake) => quake.time >= retentionStart), windows };
}
