import type { Quake } from '../../types/quake';
import { isInRegion } from '../geometry/regions';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { encodeMagnitude, isMagnitudeAtLeast } from './magnitude';

interface RecencyRule {
  minMag: number;
  maxAgeMs: number;
}

const PIN_RULES: RecencyRule[] = [
  { minMag: 3.5, maxAgeMs: 6 * HOUR_MS },
  { minMag: 2.5, maxAgeMs: 30 * MINUTE_MS },
];
const TSUNAMI_ADVICE_RULE: RecencyRule = { minMag: 6.5, maxAgeMs: 6 * HOUR_MS };

function matchesRule(quake: Quake, rule: RecencyRule, now: number): boolean {
  return (
    now - quake.time <= rule.maxAgeMs &&
    isMagnitudeAtLeast(quake.mag, rule.minMag) &&
    isInRegion(quake, 'hawaii')
  );
}

/**
 * Returns the newest quake that people in Hawaii may have just felt, then the strongest if that
 * is another one, so that an aftershock does not displace its mainshock.
 */
export function selectPinnedQuakes(quakes: Quake[], now: number): Quake[] {
  const candidates = quakes
    .filter((quake) => PIN_RULES.some((rule) => matchesRule(quake, rule, now)))
    .sort((first, second) => second.time - first.time);
  if (candidates.length === 0) return [];
  const strongestQuake = candidates.reduce((strongest, quake) =>
    encodeMagnitude(quake.mag) > encodeMagnitude(strongest.mag) ? quake : strongest,
  );
  return [...new Set([candidates[0], strongestQuake])];
}

export function needsTsunamiAdvice(quake: Quake, now: number): boolean {
  return matchesRule(quake, TSUNAMI_ADVICE_RULE, now);
}
