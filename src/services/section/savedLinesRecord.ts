import { z } from 'zod';
import type { CrossSectionLine } from '../../types/section';
import { defineListRecord } from '../storage/defineListRecord';
import {
  hasMinimumLength,
  LINE_BBOX,
  MAX_DEPTH_LIMITS_KM,
  SWATH_WIDTH_LIMITS_KM,
} from './sectionLine';

const latSchema = z.number().min(LINE_BBOX.minLat).max(LINE_BBOX.maxLat);
const lonSchema = z.number().min(LINE_BBOX.minLon).max(LINE_BBOX.maxLon);

const savedLineSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    startLat: latSchema,
    startLon: lonSchema,
    endLat: latSchema,
    endLon: lonSchema,
    widthKm: z.number().min(SWATH_WIDTH_LIMITS_KM.min).max(SWATH_WIDTH_LIMITS_KM.max),
    maxDepthKm: z.number().min(MAX_DEPTH_LIMITS_KM.min).max(MAX_DEPTH_LIMITS_KM.max),
    preset: z.boolean(),
  })
  .refine(hasMinimumLength);

/** The user's own lines, most recently saved first. */
export const savedLinesRecord = defineListRecord<CrossSectionLine>(
  'crossSectionLines',
  1,
  savedLineSchema,
);
