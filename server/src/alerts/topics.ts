import { computeDistanceKm } from '../../../src/services/geometry/greatCircle';
import { VOLCANOES } from '../../../src/services/geometry/volcanoes';
import type { AlertTrigger } from '../../../src/types/alertEvent';
import type { AlertProfile, AlertRule } from '../../../src/types/alertRule';
import type { Coordinates } from '../../../src/types/geometry';

/**
 * A rule can match a trigger only if they share a topic. The world has a new quake every few
 * minutes, and topics keep those from being evaluated for devices that watch only Hawaii.
 */
type Topic = AlertTrigger['kind'] | 'distantQuake';

/** The `quake` topic's radius around Kīlauea, which contains every region but `world`. */
const LOCAL_RADIUS_KM = 1200;

function extendsBeyondLocalArea(center: Coordinates, radiusKm: number): boolean {
  return computeDistanceKm(VOLCANOES.kilauea, center) + radiusKm > LOCAL_RADIUS_KM;
}

function listRuleTopics(rule: AlertRule, homePoint: Coordinates | null): Topic[] {
  if (rule.type === 'swarm' || rule.type === 'tilt') return [rule.type];
  if (rule.type === 'lava' || rule.type === 'fountain') return ['notice'];
  const isDistant =
    rule.type === 'proximity'
      ? homePoint !== null && extendsBeyondLocalArea(homePoint, rule.radiusKm)
      : rule.region === 'world';
  return isDistant ? ['quake', 'distantQuake'] : ['quake'];
}

export function listProfileTopics({ rules, homePoint }: AlertProfile): Topic[] {
  return [...new Set(rules.flatMap((rule) => listRuleTopics(rule, homePoint)))];
}

export function getTriggerTopic(trigger: AlertTrigger): Topic {
  const isDistantQuake = trigger.kind === 'quake' && extendsBeyondLocalArea(trigger.quake, 0);
  return isDistantQuake ? 'distantQuake' : trigger.kind;
}
