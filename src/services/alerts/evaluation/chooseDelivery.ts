import type { AlertDelivery, AlertEvent, AlertTrigger } from '../../../types/alertEvent';
import type { AlertRule } from '../../../types/alertRule';
import { isMagnitudeAtLeast, roundMagnitude } from '../../quakes/magnitude';
import { DAY_MS, HOUR_MS } from '../../time/durations';
import { isInQuietHours, isQuietOverridden } from '../rules/quietHours';
import { getTriggerMagnitude } from './triggerFields';

const MAX_QUAKE_NOTIFICATIONS_PER_HOUR = 3;
const RATE_LIMIT_EXEMPT_MAGNITUDE = 4;
/** Longer than for a quake, because plots lag and an eruption is still in progress hours later. */
const MAX_VOLCANO_EVENT_AGE_MS = 3 * HOUR_MS;

interface DeliveryInput {
  trigger: AlertTrigger;
  firedRules: AlertRule[];
  occurredAt: number;
  log: AlertEvent[];
  timeZone: string;
  now: number;
}

/** Returns the magnitudes of the quakes that had `delivery` in the hour before `now`. */
export function listRecentMagnitudes(
  log: AlertEvent[],
  delivery: AlertDelivery,
  now: number,
): (number | null)[] {
  return log
    .filter((event) => event.delivery === delivery && now - event.firedAt < HOUR_MS)
    .flatMap(({ quake }) => (quake ? [quake.mag] : []));
}

function isLate({ trigger, occurredAt, now }: DeliveryInput): boolean {
  const ageMs = now - occurredAt;
  if (trigger.kind === 'quake') return now - trigger.quake.updated >= HOUR_MS || ageMs >= DAY_MS;
  return ageMs >= (trigger.kind === 'swarm' ? HOUR_MS : MAX_VOLCANO_EVENT_AGE_MS);
}

function isSilenced({ trigger, firedRules, timeZone, now }: DeliveryInput): boolean {
  const mag = getTriggerMagnitude(trigger);
  return firedRules.every(
    (rule) => isInQuietHours(rule, now, timeZone) && !isQuietOverridden(rule, mag),
  );
}

export function isRateLimitExempt(mag: number | null): boolean {
  return isMagnitudeAtLeast(mag, RATE_LIMIT_EXEMPT_MAGNITUDE);
}

function isRateLimited({ trigger, log, now }: DeliveryInput): boolean {
  if (trigger.kind !== 'quake') return false;
  const { mag } = trigger.quake;
  const notifiedMagnitudes = listRecentMagnitudes(log, 'notified', now);
  if (notifiedMagnitudes.length < MAX_QUAKE_NOTIFICATIONS_PER_HOUR) return false;
  if (mag === null) return true;
  if (isRateLimitExempt(mag)) return false;
  return notifiedMagnitudes.some((notifiedMag) =>
    isMagnitudeAtLeast(notifiedMag, roundMagnitude(mag)),
  );
}

export function chooseDelivery(input: DeliveryInput): AlertDelivery {
  if (isLate(input)) return 'late';
  if (isSilenced(input)) return 'quietHours';
  return isRateLimited(input) ? 'summarized' : 'notified';
}
