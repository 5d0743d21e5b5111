import type { AlertRule, AlertRuleDraft } from '../../../types/alertRule';
import type { RegionId } from '../../../types/filter';
import { THRESHOLD_RANGES } from './alertRuleSchema';

export const DEFAULT_ALERT_REGION: RegionId = 'bigIslandLoihi';

const CRITERIA_FIELDS = ['type', 'region', ...Object.keys(THRESHOLD_RANGES)];

function haveSameCriteria(first: AlertRuleDraft, second: AlertRuleDraft): boolean {
  return JSON.stringify(first, CRITERIA_FIELDS) === JSON.stringify(second, CRITERIA_FIELDS);
}

export function createRule(draft: AlertRuleDraft, id: string, now: number): AlertRule {
  return { ...draft, id, enabled: true, createdAt: now, activeSince: now };
}

/** New criteria apply from `now`, so that a lowered threshold does not fire for past events. */
export function applyRuleDraft(rule: AlertRule, draft: AlertRuleDraft, now: number): AlertRule {
  const { id, enabled, createdAt } = rule;
  const activeSince = haveSameCriteria(rule, draft) ? rule.activeSince : now;
  return { ...draft, id, enabled, createdAt, activeSince };
}

export function setRuleEnabled(rule: AlertRule, enabled: boolean, now: number): AlertRule {
  return { ...rule, enabled, activeSince: now };
}

/** Adds `rule` to `rules`, or replaces the rule with its id. */
export function upsertRule(rules: AlertRule[], rule: AlertRule): AlertRule[] {
  if (rules.some(({ id }) => id === rule.id)) {
    return rules.map((storedRule) => (storedRule.id === rule.id ? rule : storedRule));
  }
  return [...rules, rule].sort((first, second) => first.createdAt - second.createdAt);
}
