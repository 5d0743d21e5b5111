import { greatest } from 'd3-array';
import type { NoticeSummary, StatusReport } from '../../types/observatory';
import { ALERT_LEVELS } from './observatorySchemas';

function compareImportance(first: NoticeSummary, second: NoticeSummary): number {
  const [firstSeverity, secondSeverity] = [first, second].map(({ alertLevel }) =>
    ALERT_LEVELS.indexOf(alertLevel ?? 'unassigned'),
  );
  return firstSeverity - secondSeverity || first.published - second.published;
}

/** Returns the latest notice of the volcano with the highest alert level. */
export function selectHeadline({ volcanoes }: StatusReport): NoticeSummary | undefined {
  const latestNotices = volcanoes.flatMap(({ latestNotice, alertLevel }) =>
    latestNotice ? [{ ...latestNotice, alertLevel }] : [],
  );
  return greatest(latestNotices, compareImportance);
}
