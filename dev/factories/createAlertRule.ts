import { DEFAULT_ALERT_REGION } from '../../src/services/alerts/rules/editAlertRules';
import { DAY_MS, MINUTE_MS } from '../../src/services/time/durations';
import type { AlertEvent } from '../../src/types/alertEvent';
import type { AlertProfile, AlertRule } from '../../src/types/alertRule';

/** Defaults to an enabled magnitude 3 rule that has been active for three days. */
export function createAlertRule(overrides: Partial<AlertRule> = {}): AlertRule {
  const createdAt = Date.now() - 3 * DAY_MS;
  const criteria = overrides.type ? {} : { type: 'mag', minMag: 3 };
  // `overrides` supplies the thresholds of its `type`, which Partial cannot express.
  return {
    id: crypto.randomUUID(),
    region: DEFAULT_ALERT_REGION,
    enabled: true,
    createdAt,
    activeSince: createdAt,
    ...criteria,
    ...overrides,
  } as AlertRule;
}

export function createAlertProfile(overrides: Partial<AlertProfile> = {}): AlertProfile {
  return {
    rules: [createAlertRule()],
    homePoint: null,
    units: 'km',
    timeZone: 'Pacific/Honolulu',
    ...overrides,
  };
}

/** Defaults to a notified M3.4 of five minutes ago. */
export function createAlertEvent(overrides: Partial<AlertEvent> = {}): AlertEvent {
  const { id = crypto.randomUUID(), occurredAt = Date.now() - 5 * MINUTE_MS } = overrides;
  const quake = {
    mag: 3.4,
    place: '7 km SW of Volcano, Hawaii',
    lat: 19.4,
    lon: -155.28,
    depthKm: 2,
  };
  return {
    id,
    kind: 'quake',
    subjectIds: [id],
    ruleIds: [],
    occurredAt,
    firedAt: occurredAt,
    delivery: 'notified',
    title: 'M3.4 earthquake',
    summary: '7 km SW of Volcano',
    ...(overrides.kind === undefined && { quake }),
    ...overrides,
  };
}
