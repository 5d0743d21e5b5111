import { z } from 'zod';
import type { RecordDefinition } from '../../types/storage';
import { REGION_IDS } from '../geometry/regions';
import { RELATIVE_RANGE_IDS } from '../quakes/timeRanges';

const sourceIdSchema = z.enum(['bundled', 'download', 'file']);

const savedCatalogSchema = z.object({
  source: z.object({
    id: sourceIdSchema,
    kind: z.literal('historic'),
    label: z.string(),
    filename: z.string().optional(),
    oldestTime: z.number(),
    newestTime: z.number(),
    enclosingRegion: z.enum(REGION_IDS),
    count: z.number(),
    loadedAt: z.number(),
    bytes: z.number(),
  }),
  storageFilename: z.string(),
  etag: z.string().nullable(),
});

const historicViewSchema = z.object({
  sourceId: sourceIdSchema,
  region: z.enum(REGION_IDS),
  range: z.union([
    z.enum([...RELATIVE_RANGE_IDS, 'all']),
    z.object({ start: z.number(), end: z.number() }),
  ]),
});

export type SavedCatalog = z.infer<typeof savedCatalogSchema>;

function defineNullableRecord<Value>(
  key: string,
  schema: z.ZodType<Value>,
): RecordDefinition<Value | null> {
  return { key, version: 1, schema: schema.nullable(), defaultValue: null };
}

/** Each describes a catalog file in the file store, and is null while there is none. */
export const SAVED_CATALOG_RECORDS = {
  download: defineNullableRecord('downloadedCatalog', savedCatalogSchema),
  file: defineNullableRecord('importedCatalog', savedCatalogSchema),
};

/** The historic source and filter that the app opens with; null for a live source. */
export const historicViewRecord = defineNullableRecord('historicView', historicViewSchema);
