import { max } from 'd3-array';
import type { AlertEvent } from '../../../types/alertEvent';
import type { AlertNotification, EventNotification } from '../../../types/push';
import { formatCount } from '../../formatting/formatNumber';
import { formatMagnitude } from '../../formatting/formatQuake';
import { listRecentMagnitudes } from './chooseDelivery';

export const TEST_NOTIFICATION: AlertNotification = {
  collapseId: 'test',
  title: 'Test alert',
  body: 'Notifications from Ōlaʻi reach this device.',
  isSilent: false,
  event: null,
};

/** The app and the server derive the same id, so a notification from both is displayed once. */
function getCollapseId({ kind, subjectIds, volcanoId, occurredAt }: AlertEvent): string {
  // A notice id can exceed the 64 bytes that APNs allows.
  return kind === 'notice' ? `${volcanoId}-${occurredAt}` : `${kind}-${subjectIds[0]}`;
}

function createEventNotification(event: AlertEvent): EventNotification {
  const { title, summary } = event;
  return { collapseId: getCollapseId(event), title, body: summary, isSilent: false, event };
}

function createSummaryNotification(event: AlertEvent, log: AlertEvent[]): EventNotification {
  const magnitudes = listRecentMagnitudes(log, 'summarized', event.firedAt);
  const maxMag = max(magnitudes, (mag) => mag);
  const magnitudeText = maxMag === undefined ? '' : `Up to M${formatMagnitude(maxMag)}. `;
  return {
    collapseId: 'quake-summary',
    title: `${formatCount(magnitudes.length, 'more earthquake')} in the last hour`,
    body: `${magnitudeText}Tap to see the list.`,
    isSilent: true,
    event,
  };
}

/** Returns one notification per notified event, and at most one summary. `log` includes `events`. */
export function createNotifications(events: AlertEvent[], log: AlertEvent[]): EventNotification[] {
  const notifications = events
    .filter(({ delivery }) => delivery === 'notified')
    .map(createEventNotification);
  const summarizedEvent = events.find(({ delivery }) => delivery === 'summarized');
  if (summarizedEvent === undefined) return notifications;
  return [...notifications, createSummaryNotification(summarizedEvent, log)];
}
