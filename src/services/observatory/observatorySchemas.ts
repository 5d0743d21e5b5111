import { z, type ZodType } from 'zod';
import type { CameraReport, NewsReport, StatusReport, TiltReport } from '../../types/observatory';
import { VOLCANO_IDS } from '../geometry/volcanoes';

/** In ascending order of severity. */
export const ALERT_LEVELS = ['unassigned', 'normal', 'advisory', 'watch', 'warning'] as const;
export const COLOR_CODES = ['unassigned', 'green', 'yellow', 'orange', 'red'] as const;

/** A status report lists only this many of each volcano's newest notices. */
export const MAX_NOTICE_COUNT_PER_VOLCANO = 20;

const levelFields = {
  volcano: z.enum(VOLCANO_IDS),
  alertLevel: z.enum(ALERT_LEVELS).nullable(),
  colorCode: z.enum(COLOR_CODES).nullable(),
};

const phaseSchema = z.enum(['fountaining', 'lavaActive', 'inactive', 'unknown']);

const noticeSummarySchema = z.object({
  ...levelFields,
  id: z.string(),
  type: z.enum(['update', 'statusReport', 'informationStatement', 'activityNotice']),
  title: z.string(),
  published: z.number(),
  synopsis: z.string(),
  phase: phaseSchema,
  sentence: z.string(),
  episodeNumber: z.number().nullable(),
  reportsLavaFlows: z.boolean(),
  forecast: z.string().nullable(),
  url: z.string(),
});

const phaseStatementSchema = z.object({
  phase: phaseSchema.exclude(['unknown']),
  sentence: z.string(),
  isPaused: z.boolean(),
  published: z.number(),
});

export const statusReportSchema: ZodType<StatusReport> = z.object({
  fetchedAt: z.number(),
  volcanoes: z.array(
    z.object({
      ...levelFields,
      activity: phaseStatementSchema.nullable(),
      latestNotice: noticeSummarySchema.nullable(),
    }),
  ),
  notices: z.array(noticeSummarySchema),
});

const textBlockSchema = z.object({
  kind: z.enum(['heading', 'paragraph', 'listItem']),
  spans: z.array(
    z.object({ text: z.string(), isBold: z.boolean().optional(), url: z.string().optional() }),
  ),
});

export const newsReportSchema: ZodType<NewsReport> = z.object({
  fetchedAt: z.number(),
  items: z.array(noticeSummarySchema.extend({ body: z.array(textBlockSchema) })),
});

const tiltSampleSchema = z.object({
  station: z.string(),
  time: z.number(),
  radialMicrorad: z.number(),
  tangentialMicrorad: z.number(),
});

export const tiltReportSchema: ZodType<TiltReport> = z.object({
  fetchedAt: z.number(),
  plots: z.array(
    z.object({
      id: z.enum(['twoDay', 'week', 'month']),
      samples: z.array(tiltSampleSchema),
      isRejected: z.boolean(),
      imageUrl: z.string(),
      originalUrl: z.string(),
    }),
  ),
});

const cameraImageSchema = z.object({
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
  aspectRatio: z.number(),
  capturedAt: z.number(),
});

export const cameraReportSchema: ZodType<CameraReport> = z.object({
  fetchedAt: z.number(),
  cameras: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      viewpoint: z.string(),
      volcano: z.enum(VOLCANO_IDS),
      group: z.enum(['kilauea', 'maunaLoa', 'maunaKea', 'nationalPark']),
      operator: z.enum(['USGS', 'NOAA']),
      image: cameraImageSchema.nullable(),
    }),
  ),
});
