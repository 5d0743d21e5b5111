import type { RegionId } from './filter';
import type { Coordinates } from './geometry';
import type { Units } from './settings';

export type AlertCriteria = { region: RegionId } & (
  | { type: 'mag'; minMag: number }
  | { type: 'depth'; maxDepthKm: number; minMag?: number }
  | { type: 'proximity'; radiusKm: number; minMag?: number }
  | { type: 'tilt'; tiltDeltaMicrorad: number }
  | { type: 'swarm' | 'lava' | 'fountain' }
);

export type AlertRuleType = AlertCriteria['type'];

export interface QuietHours {
  /** `HH:mm` in the device's time zone. The start is inclusive and the end exclusive. */
  quietStart?: string;
  quietEnd?: string;
  /** Whether a quake of `QUIET_OVERRIDE_MAGNITUDE` or more notifies during quiet hours. */
  hasQuietOverride?: boolean;
}

/** The part of a rule that the user edits. */
export type AlertRuleDraft = AlertCriteria & QuietHours;

export type AlertRule = AlertRuleDraft & {
  id: string;
  enabled: boolean;
  createdAt: number;
  /** When the rule was last enabled or its criteria changed. Nothing earlier fires it. */
  activeSince: number;
};

/** What the evaluator needs to know about one device. */
export interface AlertProfile {
  rules: AlertRule[];
  homePoint: Coordinates | null;
  units: Units;
  /** An IANA name. */
  timeZone: string;
}
