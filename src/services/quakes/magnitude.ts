/** The value of a null magnitude in an Int16 column. It compares below every real magnitude. */
export const NULL_MAGNITUDE = -32768;

/** The magnitudes that a source can plausibly report. */
export const MIN_MAGNITUDE = -10;
export const MAX_MAGNITUDE = 10;

export function encodeMagnitude(mag: number | null): number {
  return mag === null ? NULL_MAGNITUDE : Math.round(mag * 100);
}

export function decodeMagnitude(hundredths: number): number | null {
  return hundredths === NULL_MAGNITUDE ? null : hundredths / 100;
}

/** Returns the magnitude as displayed, which every threshold and color uses: 2.96 is 3.0. */
export function roundMagnitude(mag: number): number {
  return Math.round(encodeMagnitude(mag) / 10) / 10;
}

/** Returns the smallest encoded magnitude that is displayed as `minMag` or more. */
export function getMinEncodedMagnitude(minMag: number): number {
  return Math.ceil(encodeMagnitude(minMag) / 10) * 10 - 5;
}

export function isMagnitudeAtLeast(mag: number | null, minMag: number): boolean {
  return encodeMagnitude(mag) >= getMinEncodedMagnitude(minMag);
}

const UNKNOWN_MAGNITUDE_CLASS = 0;
const MAX_MAGNITUDE_CLASS = 8;

/** Returns the integer part of the displayed magnitude within [1, 8], or 0 for a null magnitude. */
export function getMagnitudeClass(mag: number | null): number {
  if (mag === null) return UNKNOWN_MAGNITUDE_CLASS;
  return Math.max(1, Math.min(MAX_MAGNITUDE_CLASS, Math.floor(roundMagnitude(mag))));
}

/** Returns a zero for each magnitude class. */
export function createClassCounts(): number[] {
  return new Array<number>(MAX_MAGNITUDE_CLASS + 1).fill(0);
}
