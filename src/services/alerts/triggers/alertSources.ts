import type { AlertSource, AlertTrigger, SwarmTracking } from '../../../types/alertEvent';
import type { AlertRule, AlertRuleType } from '../../../types/alertRule';
import type { FeedStore } from '../../../types/feed';
import type { StatusReport, TiltReport } from '../../../types/observatory';
import { selectTiltSeries } from '../../observatory/selectTiltSeries';
import { DAY_MS, MINUTE_MS } from '../../time/durations';
import { computeTiltChanges } from './computeTiltChanges';
import { findNoticeTriggers } from './findNoticeTriggers';

export const ALERT_SOURCES = ['quakes', 'tilt', 'notices'] as const;

export const RULE_SOURCES: Record<AlertRuleType, AlertSource> = {
  mag: 'quakes',
  depth: 'quakes',
  proximity: 'quakes',
  swarm: 'quakes',
  tilt: 'tilt',
  lava: 'notices',
  fountain: 'notices',
};

/** An older occurrence is not logged, so a log of this length is enough to prevent repeats. */
export const ALERT_LOOKBACK_MS = 2 * DAY_MS;

const MAX_FEED_AGE_MS = 10 * MINUTE_MS;
const MAX_STATUS_AGE_MS = 30 * MINUTE_MS;

export interface SourceReading {
  triggers: AlertTrigger[];
  /** When the provider's data was obtained. */
  fetchedAt: number;
  /** True if the source is too old to show a new event. */
  isStale: boolean;
}

const UNAVAILABLE_READING: SourceReading = { triggers: [], fetchedAt: 0, isStale: true };

export function listRuleSources(rules: AlertRule[]): AlertSource[] {
  return ALERT_SOURCES.filter((source) => rules.some(({ type }) => RULE_SOURCES[type] === source));
}

/** Returns 0 for a store without a response. */
export function getFeedTime({ windows }: FeedStore): number {
  return windows.at(0)?.generated ?? 0;
}

export function readQuakeSource(
  feedStore: FeedStore,
  { swarms }: SwarmTracking,
  now: number,
): SourceReading {
  const quakes = feedStore.quakes.filter(({ time }) => now - time < ALERT_LOOKBACK_MS);
  return {
    triggers: [
      ...quakes.map((quake): AlertTrigger => ({ kind: 'quake', quake })),
      ...swarms.map((swarm): AlertTrigger => ({ kind: 'swarm', swarm })),
    ],
    fetchedAt: getFeedTime(feedStore),
    isStale: now - getFeedTime(feedStore) > MAX_FEED_AGE_MS,
  };
}

/** Stale tilt has no trigger, which pauses the tilt rules. */
export function readTiltSource(report: TiltReport | null, now: number): SourceReading {
  if (report === null) return UNAVAILABLE_READING;
  const series = selectTiltSeries(report, now);
  if (series === null || series.isStale) return UNAVAILABLE_READING;
  return {
    triggers: [{ kind: 'tilt', changes: computeTiltChanges(series.samples) }],
    fetchedAt: report.fetchedAt,
    isStale: false,
  };
}

export function readNoticeSource(report: StatusReport | null, now: number): SourceReading {
  if (report === null) return UNAVAILABLE_READING;
  return {
    triggers: findNoticeTriggers(report.notices),
    fetchedAt: report.fetchedAt,
    isStale: now - report.fetchedAt > MAX_STATUS_AGE_MS,
  };
}
