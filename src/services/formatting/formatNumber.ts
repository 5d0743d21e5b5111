const MINUS_SIGN = '\u2212';
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** Example: `1,903`. */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats `value` with a typographic minus sign, and without one when it rounds to zero. */
export function formatDecimal(value: number, fractionDigits = 1): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

/** Example: `1 quake`, `2,730 quakes`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
