import type { UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '../../services/time/durations';
import { isOnlineAtom } from '../atoms/deviceAtoms';
import { useNow } from '../useNow';
import { useVisibleAtomValue } from '../useVisibleAtomValue';

/** Three times the longest interval between two fetches of one report's providers. */
const MAX_REPORT_AGE_MS = 30 * MINUTE_MS;

export type StalenessCause = 'offline' | 'serverUnreachable' | 'updating' | 'providerUnreachable';

/** Returns why the query's data may be out of date, or null if it is current. */
export function useReportStaleness(
  query: UseQueryResult<{ fetchedAt: number }>,
): StalenessCause | null {
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  const now = useNow();
  if (!isOnline) return 'offline';
  if (query.isError) return 'serverUnreachable';
  if (!query.data || now - query.data.fetchedAt <= MAX_REPORT_AGE_MS) return null;
  const wasStaleOnServer = query.dataUpdatedAt - query.data.fetchedAt > MAX_REPORT_AGE_MS;
  return wasStaleOnServer ? 'providerUnreachable' : 'updating';
}

/** Whether the query has failed or waits for the network, as opposed to loading. */
export function isQueryUnavailable({ isError, isPaused }: UseQueryResult): boolean {
  return isError || isPaused;
}
