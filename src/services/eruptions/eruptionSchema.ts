import { z } from 'zod';
import { ERUPTION_TYPES } from './eruptionTypes';

const DATE_PATTERN = /^(?:(about|by|at least) )?(\d{4})(?:-(\d\d)(?:-(\d\d))?)?$/;

const datePartSchema = z.string().transform(Number);

/** Examples: `1800`, `about 1790-11`, `at least 1907-01-24`. */
const partialDateSchema = z
  .string()
  .regex(DATE_PATTERN)
  .transform((text): unknown => {
    const [, qualifier, year, month, day] = DATE_PATTERN.exec(text) ?? [];
    return { qualifier, year, month, day };
  })
  .pipe(
    z.object({
      qualifier: z.enum(['about', 'by', 'at least']).optional(),
      year: datePartSchema,
      month: datePartSchema.pipe(z.number().min(1).max(12)).optional(),
      day: datePartSchema.pipe(z.number().min(1).max(31)).optional(),
    }),
  );

const datingSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ended'),
    start: partialDateSchema,
    end: partialDateSchema.nullable(),
  }),
  z.object({ kind: z.literal('ongoing'), start: partialDateSchema, asOf: partialDateSchema }),
  z.object({ kind: z.literal('radiocarbon'), yearBce: z.number(), errorYears: z.number() }),
]);

/** One element of a file in `assets/eruptions`. */
export const eruptionSchema = z.strictObject({
  id: z.string(),
  dating: datingSchema,
  types: z.array(z.enum(ERUPTION_TYPES)).min(1),
  isUncertain: z.boolean().default(false),
  areaKm2: z.number().positive().optional(),
  volumeMillionM3: z.number().positive().optional(),
  title: z.string(),
  summary: z.string(),
});
