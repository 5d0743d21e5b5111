import type { AlertTrigger, TiltChange } from '../../../types/alertEvent';
import type { AlertRule } from '../../../types/alertRule';
import type { Coordinates } from '../../../types/geometry';
import { isInRegion } from '../../geometry/regions';
import { MINUTE_MS } from '../../time/durations';
import { isQuakeMatch } from '../rules/isQuakeMatch';

/** Each new plot has its own pixel grid, so the time of one crossing varies by up to a column. */
const TILT_TIME_TOLERANCE_MS = 20 * MINUTE_MS;

export interface Occurrence {
  time: number;
  /** Set for a subject that can fire repeatedly: an earlier event is a different occurrence. */
  armedAt?: number;
}

/** Returns the last time that the change reached the threshold after being below half of it. */
function findTiltCrossing(changes: TiltChange[], thresholdMicrorad: number): Occurrence | null {
  let crossing: Occurrence | null = null;
  let armedAt: number | null = null;
  for (const { time, deltaMicrorad } of changes) {
    if (Math.abs(deltaMicrorad) < thresholdMicrorad / 2) armedAt = time;
    if (armedAt !== null && Math.abs(deltaMicrorad) >= thresholdMicrorad) {
      crossing = { time, armedAt: armedAt - TILT_TIME_TOLERANCE_MS };
      armedAt = null;
    }
  }
  return crossing;
}

/** Returns when `trigger` met the criteria of `rule`, or null if it does not meet them. */
export function findOccurrence(
  trigger: AlertTrigger,
  rule: AlertRule,
  homePoint: Coordinates | null,
): Occurrence | null {
  switch (trigger.kind) {
    case 'quake':
      return isQuakeMatch(trigger.quake, rule, homePoint) ? { time: trigger.quake.time } : null;
    case 'swarm': {
      const { centroidLat: lat, centroidLon: lon, onsetTime } = trigger.swarm;
      const isMatch = rule.type === 'swarm' && isInRegion({ lat, lon }, rule.region);
      return isMatch ? { time: onsetTime } : null;
    }
    case 'tilt':
      return rule.type === 'tilt'
        ? findTiltCrossing(trigger.changes, rule.tiltDeltaMicrorad)
        : null;
    case 'notice':
      return trigger.ruleTypes.includes(rule.type) ? { time: trigger.notice.published } : null;
  }
}
