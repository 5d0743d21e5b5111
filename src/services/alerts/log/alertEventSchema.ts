import { z, type ZodType } from 'zod';
import type { AlertEvent } from '../../../types/alertEvent';
import { VOLCANO_IDS } from '../../geometry/volcanoes';
import { coordinatesSchema } from '../../storage/settingsRecord';
import { MAX_RULE_COUNT } from '../rules/alertRuleSchema';

// These limits keep a notification with its event under the 4,096 bytes of a push payload.
export const MAX_TEXT_LENGTH = 400;
export const MAX_SUBJECT_ID_COUNT = 20;

const idSchema = z.string().regex(/^[ -~]{1,200}$/, 'Expected 1 to 200 printable ASCII characters');
const textSchema = z.string().max(MAX_TEXT_LENGTH);

export const alertEventSchema = z.object({
  id: idSchema,
  kind: z.enum(['quake', 'swarm', 'tilt', 'notice']),
  subjectIds: z.array(idSchema).min(1).max(MAX_SUBJECT_ID_COUNT),
  ruleIds: z.array(z.uuid()).max(MAX_RULE_COUNT),
  occurredAt: z.number(),
  firedAt: z.number(),
  delivery: z.enum(['notified', 'summarized', 'quietHours', 'late', 'failed']),
  title: textSchema,
  summary: textSchema,
  quake: coordinatesSchema
    .extend({ mag: z.number().nullable(), place: textSchema, depthKm: z.number().nullable() })
    .optional(),
  volcanoId: z.enum(VOLCANO_IDS).optional(),
}) satisfies ZodType<AlertEvent>;
