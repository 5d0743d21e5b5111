import { sort } from 'd3-array';
import type { AlertLevel, ColorCode, NoticeSummary, VolcanoStatus } from '../../types/observatory';
import type { VolcanoId } from '../../types/volcano';
import { ALERT_LEVELS } from './observatorySchemas';

export const ALERT_LEVEL_MEANINGS: Record<AlertLevel, string> = {
  normal: 'Quiet, at its usual background.',
  advisory: 'More restless than usual, or settling after an eruption.',
  watch: 'An eruption is possible soon, or is under way with limited hazard.',
  warning: 'A hazardous eruption is imminent or under way.',
  unassigned: 'USGS gives no level where it has too few instruments. That does not mean quiet.',
};

export const COLOR_CODE_MEANINGS: Record<ColorCode, string> = {
  green: 'No hazard to aircraft.',
  yellow: 'Unrest that pilots should know about.',
  orange: 'An eruption is possible soon, or is under way with little or no ash.',
  red: 'Significant ash is in the air or expected.',
  unassigned: 'USGS gives this volcano no aviation color.',
};

export const ACTIVE_PHASE_LABELS = { lavaActive: 'Lava active', fountaining: 'Fountaining' };

export function formatAlertLevel(alertLevel: AlertLevel | null): string {
  if (alertLevel === null) return 'Unknown';
  if (alertLevel === 'unassigned') return 'No level';
  return alertLevel[0].toUpperCase() + alertLevel.slice(1);
}

/** Example: `Paused`. Returns null if HVO has stated nothing that implies a phase. */
export function describeActivity({ activity, alertLevel }: VolcanoStatus): string | null {
  if (activity && activity.phase !== 'inactive') return ACTIVE_PHASE_LABELS[activity.phase];
  if (activity?.isPaused) return 'Paused';
  // Nobody observes the seamount directly, and the normal level is non-eruptive by definition.
  if (alertLevel === 'unassigned') return null;
  return activity || alertLevel === 'normal' ? 'Not erupting' : null;
}

export function isErupting({ activity }: VolcanoStatus): boolean {
  return activity !== null && activity.phase !== 'inactive';
}

function getSeverity({ alertLevel }: VolcanoStatus): number {
  return ALERT_LEVELS.indexOf(alertLevel ?? 'unassigned');
}

/** Returns Kīlauea and every volcano that is elevated or erupting, the most severe first. */
export function selectFeaturedVolcanoes(statuses: VolcanoStatus[]): VolcanoStatus[] {
  const featuredStatuses = statuses.filter(
    (status) =>
      status.volcano === 'kilauea' ||
      getSeverity(status) > ALERT_LEVELS.indexOf('normal') ||
      isErupting(status),
  );
  return sort(featuredStatuses, (status) => -getSeverity(status));
}

/** Kīlauea is at watch during every summit episode, so for it only a warning is urgent. */
export function isUrgentStatus({ volcano, alertLevel }: VolcanoStatus): boolean {
  return alertLevel === 'warning' || (alertLevel === 'watch' && volcano !== 'kilauea');
}

/** A forecast stands until a later notice states a phase without one. `notices` is oldest first. */
export function findCurrentForecast(notices: NoticeSummary[], volcano: VolcanoId): string | null {
  const relevantNotices = notices.filter(
    (notice) => notice.volcano === volcano && (notice.phase !== 'unknown' || notice.forecast),
  );
  return relevantNotices.at(-1)?.forecast ?? null;
}
