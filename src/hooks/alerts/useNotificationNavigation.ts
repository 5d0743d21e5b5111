import { useEffect, useEffectEvent } from 'react';
import { logEvents } from '../../services/alerts/log/alertLogRecord';
import type { AlertEvent } from '../../types/alertEvent';
import { useServices } from '../DependencyContext';
import { useAppNavigation } from '../useAppNavigation';
import { useOpenAlertEvent } from './useOpenAlertEvent';

/** Opens the subject of a tapped notification. The caller must stay mounted inside the navigator. */
export function useNotificationNavigation(): void {
  const { pushGateway, recordStore } = useServices();
  const navigation = useAppNavigation();
  const openAlertEvent = useOpenAlertEvent();

  const handleTap = useEffectEvent((event: AlertEvent | null): void => {
    // After a failed write, the next synchronization supplies the event again.
    if (event) logEvents(recordStore, [event]).catch(() => undefined);
    if (event && event.delivery !== 'summarized') openAlertEvent(event);
    else navigation.popTo('Tabs', { screen: 'Alerts' });
  });

  useEffect(() => pushGateway.onOpen((event) => handleTap(event)), [pushGateway]);
}
