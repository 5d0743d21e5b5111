import { z } from 'zod';
import type { Quake } from '../../types/quake';

/** Validates a `Quake` that the app or the server serialized as JSON. */
export const quakeSchema = z.object({
  id: z.string(),
  ids: z.array(z.string()),
  time: z.number(),
  updated: z.number(),
  lat: z.number(),
  lon: z.number(),
  depthKm: z.number().nullable(),
  mag: z.number().nullable(),
  magType: z.string(),
  place: z.string(),
  url: z.string(),
  type: z.string(),
  status: z.string(),
  sourceId: z.string(),
}) satisfies z.ZodType<Quake>;
