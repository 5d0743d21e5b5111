import type { Coordinates } from '../../types/geometry';
import type { Quake } from '../../types/quake';
import { clampNumber } from '../geometry/clampNumber';
import { computeDistanceKm } from '../geometry/greatCircle';
import { isInRegion } from '../geometry/regions';
import { isMagnitudeAtLeast } from './magnitude';

const MIN_MODEL_MAGNITUDE = 4;
const MAX_MODEL_DISTANCE_KM = 200;

/** PGV coefficients of Boore and Atkinson (2008), named as published. */
const PGV = { c1: -0.8737, c2: 0.1006, c3: -0.00334, h: 2.54, e5: 0.18322, e6: -0.12736, mh: 8.5 };
const PGV_FREQUENCY_HZ = 2;
const FAULT_TERMS = { unspecified: 5.00121, strikeSlip: 5.04727 };

interface GroundMotionInput {
  mag: number;
  /** Epicentral distance. */
  distanceKm: number;
  depthKm: number;
  faultType: keyof typeof FAULT_TERMS;
}

function computeDepthTerm(depthKm: number, logFrequency: number): number {
  if (depthKm < 20) return Math.max(0.217 - 0.321 * logFrequency, 0);
  if (depthKm <= 35) return 0.2;
  return Math.min(0.263 + 0.0924 * logFrequency, 0.35);
}

/** Returns peak ground velocity on rock in cm/s (Atkinson 2010, BSSA 100:751-761). */
export function computePeakGroundVelocity(input: GroundMotionInput): number {
  const { mag, distanceKm, depthKm, faultType } = input;
  const radiusKm = Math.hypot(distanceKm, PGV.h);
  const magnitudeDelta = Math.min(mag - PGV.mh, 0);
  const logBaseVelocity =
    FAULT_TERMS[faultType] +
    PGV.e5 * magnitudeDelta +
    PGV.e6 * magnitudeDelta ** 2 +
    (PGV.c1 + PGV.c2 * (mag - 4.5)) * Math.log(radiusKm) +
    PGV.c3 * (radiusKm - 1);

  const logFrequency = Math.log10(PGV_FREQUENCY_HZ);
  const distanceSlope = Math.min(-0.18 + 0.17 * logFrequency, 0);
  const logHawaiiFactor =
    computeDepthTerm(depthKm, logFrequency) + distanceSlope * Math.log10(Math.max(distanceKm, 1));
  return Math.exp(logBaseVelocity) * 10 ** logHawaiiFactor;
}

/** Returns Modified Mercalli intensity in [1, 10] (Worden et al. 2012, BSSA 102:204-221). */
export function convertVelocityToIntensity(velocityCmPerS: number): number {
  const logVelocity = Math.log10(velocityCmPerS);
  if (logVelocity < -1.21) return clampNumber(4.62 + 2.17 * logVelocity, 1, 10);
  if (logVelocity < 0.53) return 3.78 + 1.47 * logVelocity;
  return clampNumber(2.89 + 3.16 * logVelocity, 1, 10);
}

/** Returns the Modified Mercalli intensity at `site`, or null where the model does not apply. */
export function estimateIntensity(quake: Quake, site: Coordinates): number | null {
  const { mag, depthKm } = quake;
  if (mag === null || depthKm === null) return null;
  if (!isMagnitudeAtLeast(mag, MIN_MODEL_MAGNITUDE) || !isInRegion(quake, 'hawaii')) return null;
  const distanceKm = computeDistanceKm(quake, site);
  if (distanceKm > MAX_MODEL_DISTANCE_KM) return null;
  return convertVelocityToIntensity(
    computePeakGroundVelocity({ mag, distanceKm, depthKm, faultType: 'unspecified' }),
  );
}
