import { z, type ZodType } from 'zod';
import type { AlertRule } from '../../../types/alertRule';
import { REGION_IDS } from '../../geometry/regions';

export const ALERT_RULE_TYPES = [
  'mag',
  'depth',
  'proximity',
  'swarm',
  'tilt',
  'lava',
  'fountain',
] as const;

export const MAX_RULE_COUNT = 30;

/** Inclusive bounds, which the editor, storage and the server all enforce. */
export const THRESHOLD_RANGES = {
  minMag: { min: 0, max: 9 },
  maxDepthKm: { min: 0, max: 700 },
  radiusKm: { min: 1, max: 500 },
  tiltDeltaMicrorad: { min: 0.5, max: 50 },
};

export type ThresholdName = keyof typeof THRESHOLD_RANGES;

function createThresholdSchema(name: ThresholdName): z.ZodNumber {
  return z.number().min(THRESHOLD_RANGES[name].min).max(THRESHOLD_RANGES[name].max);
}

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const baseRuleSchema = z.object({
  id: z.uuid(),
  region: z.enum(REGION_IDS),
  quietStart: clockTimeSchema.optional(),
  quietEnd: clockTimeSchema.optional(),
  hasQuietOverride: z.boolean().optional(),
  enabled: z.boolean(),
  createdAt: z.number(),
  activeSince: z.number(),
});

export const alertRuleSchema: ZodType<AlertRule> = z.discriminatedUnion('type', [
  baseRuleSchema.extend({ type: z.literal('mag'), minMag: createThresholdSchema('minMag') }),
  baseRuleSchema.extend({
    type: z.literal('depth'),
    maxDepthKm: createThresholdSchema('maxDepthKm'),
    minMag: createThresholdSchema('minMag').optional(),
  }),
  baseRuleSchema.extend({
    type: z.literal('proximity'),
    radiusKm: createThresholdSchema('radiusKm'),
    minMag: createThresholdSchema('minMag').optional(),
  }),
  baseRuleSchema.extend({
    type: z.literal('tilt'),
    tiltDeltaMicrorad: createThresholdSchema('tiltDeltaMicrorad'),
  }),
  baseRuleSchema.extend({ type: z.enum(['swarm', 'lava', 'fountain']) }),
]);
