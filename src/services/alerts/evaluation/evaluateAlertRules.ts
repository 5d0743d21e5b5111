import { sort } from 'd3-array';
import type { AlertEvent, AlertTrigger } from '../../../types/alertEvent';
import type { AlertProfile, AlertRule } from '../../../types/alertRule';
import type { EventNotification } from '../../../types/push';
import { encodeMagnitude } from '../../quakes/magnitude';
import { MAX_SUBJECT_ID_COUNT } from '../log/alertEventSchema';
import { isQuietOverridden } from '../rules/quietHours';
import { ALERT_LOOKBACK_MS } from '../triggers/alertSources';
import { chooseDelivery, isRateLimitExempt } from './chooseDelivery';
import { createNotifications } from './createNotifications';
import { describeTrigger } from './describeTrigger';
import { findOccurrence, type Occurrence } from './findOccurrence';
import { getSubjectIds, getTriggerMagnitude } from './triggerFields';

interface EvaluationInput {
  profile: AlertProfile;
  triggers: AlertTrigger[];
  /** The device's events of at least the last `ALERT_LOOKBACK_MS`. It is the only state. */
  log: AlertEvent[];
  now: number;
}

export interface Evaluation {
  /** The entries to add to the log. */
  events: AlertEvent[];
  notifications: EventNotification[];
}

interface Match extends Occurrence {
  rule: AlertRule;
}

function indexBySubjectId(log: AlertEvent[]): Map<string, AlertEvent[]> {
  const eventsBySubjectId = new Map<string, AlertEvent[]>();
  for (const event of log) {
    for (const subjectId of event.subjectIds) {
      eventsBySubjectId.set(subjectId, [...(eventsBySubjectId.get(subjectId) ?? []), event]);
    }
  }
  return eventsBySubjectId;
}

function findMatches(trigger: AlertTrigger, profile: AlertProfile, now: number): Match[] {
  return profile.rules.flatMap((rule) => {
    const occurrence = rule.enabled ? findOccurrence(trigger, rule, profile.homePoint) : null;
    const minTime = Math.max(rule.activeSince, now - ALERT_LOOKBACK_MS);
    return occurrence !== null && occurrence.time >= minTime ? { ...occurrence, rule } : [];
  });
}

/** Returns whether `event` was silent, but would have notified at the revised magnitude `mag`. */
function isEscalated(
  { delivery, quake }: AlertEvent,
  rule: AlertRule,
  mag: number | null,
): boolean {
  if (delivery === 'summarized') return isRateLimitExempt(mag);
  if (delivery !== 'quietHours') return false;
  return isQuietOverridden(rule, mag) && !isQuietOverridden(rule, quake?.mag ?? null);
}

/** Returns whether `event`, which shares a subject id with `trigger`, already reports `match`. */
function isReportOf(event: AlertEvent, trigger: AlertTrigger, match: Match): boolean {
  const { rule, armedAt = -Infinity } = match;
  if (event.kind !== trigger.kind || event.delivery === 'failed') return false;
  if (isEscalated(event, rule, getTriggerMagnitude(trigger))) return false;
  return event.ruleIds.includes(rule.id) && event.occurredAt >= armedAt;
}

function createEvent(
  trigger: AlertTrigger,
  matches: Match[],
  { profile: { timeZone, units }, log, now }: Omit<EvaluationInput, 'triggers'>,
): AlertEvent {
  const subjectIds = getSubjectIds(trigger).slice(0, MAX_SUBJECT_ID_COUNT);
  const firedRules = matches.map(({ rule }) => rule);
  const occurredAt = Math.max(...matches.map(({ time }) => time));
  return {
    id: `${trigger.kind}:${subjectIds[0]}:${firedRules[0].id}:${now}`,
    kind: trigger.kind,
    subjectIds,
    ruleIds: firedRules.map(({ id }) => id),
    occurredAt,
    firedAt: now,
    delivery: chooseDelivery({ trigger, firedRules, occurredAt, log, timeZone, now }),
    ...describeTrigger(trigger, { occurredAt, now, units }),
  };
}

/** Decides what one device logs and displays. The app, its background task and the server share it. */
export function evaluateAlertRules({ profile, triggers, log, now }: EvaluationInput): Evaluation {
  const eventsBySubjectId = indexBySubjectId(log);
  const extendedLog = [...log];
  // Strongest first, so that the rate limit summarizes the weakest quakes of a batch.
  for (const trigger of sort(triggers, (item) => -encodeMagnitude(getTriggerMagnitude(item)))) {
    const priorEvents = getSubjectIds(trigger).flatMap((id) => eventsBySubjectId.get(id) ?? []);
    const matches = findMatches(trigger, profile, now).filter(
      (match) => !priorEvents.some((event) => isReportOf(event, trigger, match)),
    );
    if (matches.length === 0) continue;
    extendedLog.push(createEvent(trigger, matches, { profile, log: extendedLog, now }));
  }
  const events = extendedLog.slice(log.length);
  return { events, notifications: createNotifications(events, extendedLog) };
}
