import type { AlertTrigger } from '../../../types/alertEvent';

/** Returns the ids by which a log entry refers to `trigger`. The first is the one to open. */
export function getSubjectIds(trigger: AlertTrigger): string[] {
  switch (trigger.kind) {
    case 'quake':
      return trigger.quake.ids;
    // A swarm's own id depends on when it was first detected, so the two sides can differ on it.
    case 'swarm':
      return [...new Set([...trigger.swarm.initialQuakeIds, ...trigger.swarm.quakeIds].reverse())];
    case 'tilt':
      return ['summit'];
    case 'notice':
      return [trigger.notice.id];
  }
}

/** Returns null unless `trigger` is a quake with a magnitude. */
export function getTriggerMagnitude(trigger: AlertTrigger): number | null {
  return trigger.kind === 'quake' ? trigger.quake.mag : null;
}
