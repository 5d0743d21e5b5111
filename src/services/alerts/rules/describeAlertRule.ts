import type { AlertRuleDraft } from '../../../types/alertRule';
import type { Units } from '../../../types/settings';
import { describeMagnitude } from '../../formatting/formatQuake';
import { REGIONS } from '../../geometry/regions';
import { TILT_WINDOW_HOURS } from '../triggers/computeTiltChanges';
import { formatClockTime } from './quietHours';
import { formatThreshold } from './thresholds';

const NO_BREAK_SPACE = '\u00a0';

function describeMinMagnitude(minMag: number | undefined): string {
  return minMag === undefined ? 'Any magnitude' : `${describeMagnitude(minMag)} or more`;
}

/** Returns the title, followed by the parts of the subtitle. */
function describeCriteria(rule: AlertRuleDraft, units: Units): string[] {
  const region = REGIONS[rule.region].label;
  switch (rule.type) {
    case 'mag':
      return [describeMinMagnitude(rule.minMag), region];
    case 'depth': {
      const depth = formatThreshold('maxDepthKm', rule.maxDepthKm, units);
      return [`No deeper than ${depth} ${units}`, describeMinMagnitude(rule.minMag), region];
    }
    case 'proximity': {
      const radius = formatThreshold('radiusKm', rule.radiusKm, units);
      return [`Within ${radius} ${units} of home`, describeMinMagnitude(rule.minMag)];
    }
    case 'swarm':
      return ['Earthquake swarms', region];
    case 'tilt':
      return ['Rapid tilt', `${rule.tiltDeltaMicrorad} µrad in ${TILT_WINDOW_HOURS} hours`];
    case 'lava':
      return ['Lava flows', 'When HVO reports new lava'];
    case 'fountain':
      return ['Lava fountains', 'When HVO reports fountaining'];
  }
}

/** Example: `Magnitude 3.0 or more` and `Big Island · quiet 10 PM–6 AM`. */
export function describeAlertRule(
  rule: AlertRuleDraft,
  units: Units,
): { title: string; subtitle: string } {
  const [title, ...details] = describeCriteria(rule, units);
  if (rule.quietStart && rule.quietEnd) {
    const range = `${formatClockTime(rule.quietStart)}–${formatClockTime(rule.quietEnd)}`;
    details.push(`quiet ${range}`.replaceAll(' ', NO_BREAK_SPACE));
  }
  return { title, subtitle: details.join(' · ') };
}
