import type { Units } from '../../../types/settings';
import { convertFromKm, convertToKm } from '../../formatting/formatDistance';
import { clampNumber } from '../../geometry/clampNumber';
import { THRESHOLD_RANGES, type ThresholdName } from './alertRuleSchema';

function isDistance(name: ThresholdName): boolean {
  return name === 'maxDepthKm' || name === 'radiusKm';
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function convertToDisplayed(name: ThresholdName, storedValue: number, units: Units): number {
  return roundToTenth(isDistance(name) ? convertFromKm(storedValue, units) : storedValue);
}

/** Clamps because a displayed bound is rounded: 310.7 mi is 500.02 km. */
export function convertToStored(name: ThresholdName, displayedValue: number, units: Units): number {
  const value = roundToTenth(displayedValue);
  const { min, max } = THRESHOLD_RANGES[name];
  return clampNumber(isDistance(name) ? convertToKm(value, units) : value, min, max);
}

export function getDisplayedRange(name: ThresholdName, units: Units): { min: number; max: number } {
  const { min, max } = THRESHOLD_RANGES[name];
  return { min: convertToDisplayed(name, min, units), max: convertToDisplayed(name, max, units) };
}

/** Returns the empty string for a magnitude. */
export function getThresholdUnit(name: ThresholdName, units: Units): string {
  if (isDistance(name)) return units;
  return name === 'tiltDeltaMicrorad' ? 'µrad' : '';
}

/** Example: `3.0` for a magnitude; `25` or `15.5` otherwise. */
export function formatDisplayedValue(name: ThresholdName, displayedValue: number): string {
  return name === 'minMag' ? displayedValue.toFixed(1) : String(roundToTenth(displayedValue));
}

export function formatThreshold(name: ThresholdName, storedValue: number, units: Units): string {
  return formatDisplayedValue(name, convertToDisplayed(name, storedValue, units));
}

/** Parses an unsigned decimal with a point or a comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}
