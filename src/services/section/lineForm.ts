import { z, type ZodType } from 'zod';
import type { CrossSectionLine, LineEndpoints } from '../../types/section';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import { hasMinimumLength, LINE_BBOX, UNSAVED_LINE_ID } from './sectionLine';

const MAX_NAME_LENGTH = 40;
const COORDINATE_DIGITS = 3;

export type LineFields = LineEndpoints & { name: string };

/** Longitudes are degrees west, so that a keypad without a minus sign can enter them. */
export type LineFormValues = Record<keyof LineFields, string>;

export function createLineFormValues(line: CrossSectionLine): LineFormValues {
  return {
    name: line.preset || line.id === UNSAVED_LINE_ID ? '' : line.name,
    startLat: line.startLat.toFixed(COORDINATE_DIGITS),
    startLon: (-line.startLon).toFixed(COORDINATE_DIGITS),
    endLat: line.endLat.toFixed(COORDINATE_DIGITS),
    endLon: (-line.endLon).toFixed(COORDINATE_DIGITS),
  };
}

/** Some regions' keypads have a decimal comma. */
function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

const latSchema = z
  .string()
  .transform(parseDecimal)
  .refine(
    (lat) => lat >= LINE_BBOX.minLat && lat <= LINE_BBOX.maxLat,
    `Enter ${LINE_BBOX.minLat} to ${LINE_BBOX.maxLat}`,
  );

// A pasted longitude is usually negative; both signs mean west.
const lonSchema = z
  .string()
  .transform((text) => -Math.abs(parseDecimal(text)))
  .refine(
    (lon) => lon >= LINE_BBOX.minLon && lon <= LINE_BBOX.maxLon,
    `Enter ${-LINE_BBOX.maxLon} to ${-LINE_BBOX.minLon}`,
  );

/** `otherLines` holds every line whose name the form may not reuse. */
export function createLineFormSchema(
  otherLines: CrossSectionLine[],
): ZodType<LineFields, LineFormValues> {
  const usedNames = new Set(otherLines.map((line) => normalizeSearchText(line.name)));
  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'Enter a name')
        .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
        .refine((name) => !usedNames.has(normalizeSearchText(name)), 'Another line has this name'),
      startLat: latSchema,
      startLon: lonSchema,
      endLat: latSchema,
      endLon: lonSchema,
    })
    .refine(hasMinimumLength, {
      path: ['endLat'],
      message: 'Move A′ farther from A',
      when: ({ issues }) => issues.length === 0,
    });
}
