import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { getLoggedEvents, logEvents } from '../../services/alerts/log/alertLogRecord';
import { isRepeatedEvent } from '../../services/alerts/log/compareAlertEvents';
import { checkAlerts } from '../../services/alerts/monitoring/checkAlerts';
import { POLL_INTERVALS_MS } from '../../services/quakes/pollingPlan';
import type { AlertEvent } from '../../types/alertEvent';
import {
  alertCheckRequestAtom,
  alertRulesAtom,
  hasAlertCheckFailedAtom,
} from '../atoms/alertAtoms';
import { isAppActiveAtom, isOnlineAtom } from '../atoms/deviceAtoms';
import { allFeedStoreAtom } from '../atoms/feedAtoms';
import { useServices } from '../DependencyContext';
import { useRefreshFeeds } from '../queries/useFeedPolling';
import { useSettings } from '../useSettings';

/** Longer than the feed's interval, so that it elapses only while no feed response arrives. */
const RETRY_INTERVAL_MS = 1.25 * POLL_INTERVALS_MS.day;

/** Checks the alerts after each live feed response, and whenever one of their inputs changes. */
export function useAlertMonitoring(): void {
  const services = useServices();
  const { pushGateway, recordStore } = services;
  const { homePoint, units } = useSettings();
  const rules = useAtomValue(alertRulesAtom);
  const feedStore = useAtomValue(allFeedStoreAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const isAppActive = useAtomValue(isAppActiveAtom);
  const [requestCount, requestCheck] = useAtom(alertCheckRequestAtom);
  const setHasCheckFailed = useSetAtom(hasAlertCheckFailedAtom);
  const refreshFeeds = useRefreshFeeds();

  useEffect(() => {
    const controller = new AbortController();
    function runCheck(): void {
      checkAlerts(services, { feedStore, signal: controller.signal }).then(
        () => setHasCheckFailed(false),
        () => setHasCheckFailed(true),
      );
    }
    // Also runs once on leaving the foreground, which sends a change that is still unconfirmed.
    runCheck();
    const timer = isAppActive ? setInterval(runCheck, RETRY_INTERVAL_MS) : undefined;
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [
    services,
    feedStore,
    rules,
    homePoint,
    units,
    isOnline,
    isAppActive,
    requestCount,
    setHasCheckFailed,
  ]);

  const handlePush = useEffectEvent((event: AlertEvent | null): boolean => {
    void refreshFeeds();
    if (event === null) return true;
    // After a failed write, the next synchronization supplies the event again.
    logEvents(recordStore, [event]).catch(() => setHasCheckFailed(true));
    return !isRepeatedEvent(event, getLoggedEvents(recordStore));
  });

  useEffect(() => pushGateway.onReceive((event) => handlePush(event)), [pushGateway]);
  useEffect(() => pushGateway.onTokenChange(requestCheck), [pushGateway, requestCheck]);
}
