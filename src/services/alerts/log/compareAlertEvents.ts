import type { AlertEvent } from '../../../types/alertEvent';
import { HOUR_MS } from '../../time/durations';

function isSameOccurrence(first: AlertEvent, second: AlertEvent): boolean {
  if (first.kind !== second.kind) return false;
  if (first.kind === 'tilt') return Math.abs(first.occurredAt - second.occurredAt) < HOUR_MS;
  return first.subjectIds.some((subjectId) => second.subjectIds.includes(subjectId));
}

/** Returns whether another event in `log` already notified the same rules of the same occurrence. */
export function isRepeatedEvent(event: AlertEvent, log: AlertEvent[]): boolean {
  return log.some(
    (loggedEvent) =>
      loggedEvent.id !== event.id &&
      (loggedEvent.delivery === 'notified' || loggedEvent.delivery === 'summarized') &&
      isSameOccurrence(loggedEvent, event) &&
      event.ruleIds.every((ruleId) => loggedEvent.ruleIds.includes(ruleId)),
  );
}

/** Returns the last-fired event of each of the `maxCount` newest occurrences, newest first. */
export function selectRecentEvents(log: AlertEvent[], maxCount: number): AlertEvent[] {
  const events: AlertEvent[] = [];
  for (const event of [...log].sort((first, second) => second.occurredAt - first.occurredAt)) {
    const index = events.findIndex((selectedEvent) => isSameOccurrence(selectedEvent, event));
    if (index === -1 && events.length === maxCount) break;
    if (index === -1) events.push(event);
    else if (event.firedAt > events[index].firedAt) events[index] = event;
  }
  return events;
}
