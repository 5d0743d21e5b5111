import { z, type ZodType } from 'zod';
import type { SwarmTracking } from '../../../types/alertEvent';

const trackedSwarmSchema = z.object({
  id: z.string(),
  centroidLat: z.number(),
  centroidLon: z.number(),
  count: z.number(),
  start: z.number(),
  end: z.number(),
  maxMag: z.number().nullable(),
  medianDepthKm: z.number().nullable(),
  quakeIds: z.array(z.string()),
  onsetTime: z.number(),
  initialQuakeIds: z.array(z.string()),
});

export const swarmTrackingSchema = z.object({
  swarms: z.array(trackedSwarmSchema),
  trackedAt: z.number(),
}) satisfies ZodType<SwarmTracking>;
