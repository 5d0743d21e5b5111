import { z } from 'zod';
import type { RecordDefinition } from '../../types/storage';
import { REGION_IDS } from '../geometry/regions';
import { LIVE_SOURCE_IDS } from '../quakes/liveSources';
import { RELATIVE_RANGE_IDS } from '../quakes/timeRanges';

const liveViewSchema = z.object({
  sourceId: z.enum(LIVE_SOURCE_IDS),
  region: z.enum(REGION_IDS),
  range: z.enum(RELATIVE_RANGE_IDS),
});

export type LiveView = z.infer<typeof liveViewSchema>;

/** The live source and filter that the app opens with. */
export const liveViewRecord: RecordDefinition<LiveView> = {
  key: 'liveView',
  version: 1,
  schema: liveViewSchema,
  defaultValue: { sourceId: 'all', region: 'bigIsland', range: 'h24' },
};
