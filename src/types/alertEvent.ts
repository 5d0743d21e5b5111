import type { AlertRuleType } from './alertRule';
import type { NoticeSummary } from './observatory';
import type { Quake, Swarm } from './quake';
import type { VolcanoId } from './volcano';

/** The provider data on which a rule depends. */
export type AlertSource = 'quakes' | 'tilt' | 'notices';

export interface TrackedSwarm extends Swarm {
  /** The earliest time at which the group can have qualified as a swarm. */
  onsetTime: number;
  /** `quakeIds` at the first detection. They identify the swarm after they have left its window. */
  initialQuakeIds: string[];
}

export interface SwarmTracking {
  swarms: TrackedSwarm[];
  trackedAt: number;
}

/** The change of radial tilt in the window that ends at `time`. */
export interface TiltChange {
  time: number;
  deltaMicrorad: number;
}

/** An observation that can fire a rule. It is the same for every device. */
export type AlertTrigger =
  | { kind: 'quake'; quake: Quake }
  | { kind: 'swarm'; swarm: TrackedSwarm }
  | { kind: 'tilt'; changes: TiltChange[] }
  | { kind: 'notice'; notice: NoticeSummary; ruleTypes: AlertRuleType[]; isNewWarning: boolean };

/**
 * `summarized` went into the silent summary; `quietHours` and `late` are only logged. `failed` could
 * not be delivered, so it does not count as fired.
 */
export type AlertDelivery = 'notified' | 'summarized' | 'quietHours' | 'late' | 'failed';

/** An entry of the alert log: one occurrence, with every rule that it fired at `firedAt`. */
export interface AlertEvent {
  id: string;
  kind: AlertTrigger['kind'];
  /** The ids of a quake, the ids of a swarm's newest quakes, or the id of a notice. */
  subjectIds: string[];
  ruleIds: string[];
  occurredAt: number;
  firedAt: number;
  delivery: AlertDelivery;
  title: string;
  summary: string;
  quake?: Pick<Quake, 'mag' | 'place' | 'lat' | 'lon' | 'depthKm'>;
  volcanoId?: VolcanoId;
}
