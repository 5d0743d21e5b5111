import { z } from 'zod';
import type { FeedId, FeedResponse } from '../../types/feed';
import { parseQuakeFeature } from './parseQuakeFeature';

/** The `sourceId` of every quake from a live feed. */
export const LIVE_SOURCE_ID = 'usgs';

export const FEED_FAMILIES = ['all', '2.5', 'significant'] as const;
export const FEED_PERIODS = ['day', 'week', 'month'] as const;

const feedSchema = z.object({
  type: z.literal('FeatureCollection'),
  metadata: z.object({ generated: z.number(), url: z.string() }),
  features: z.array(z.unknown()),
});

const feedIdSchema = z.object({
  family: z.enum(FEED_FAMILIES),
  period: z.enum(FEED_PERIODS),
});

export function parseFeedId(url: string): FeedId | null {
  const [, family, period] = /\/([^/_]+)_(\w+)\.geojson/.exec(url) ?? [];
  return feedIdSchema.safeParse({ family, period }).data ?? null;
}

/** Parses the JSON body of a USGS summary feed or FDSN reply. Invalid features are omitted. */
export function parseFeed(body: unknown): FeedResponse {
  const result = feedSchema.safeParse(body);
  if (!result.success) {
    throw new Error(`body is not a USGS GeoJSON feed: ${z.prettifyError(result.error)}`);
  }
  const { metadata, features } = result.data;
  const quakes = features
    .map((feature) => parseQuakeFeature(feature, LIVE_SOURCE_ID))
    .filter((quake) => typeof quake !== 'string');
  // Accepting this as an empty feed would withdraw every stored quake.
  if (features.length > 0 && quakes.length === 0) {
    throw new Error(`None of the feed's ${features.length} features is a valid quake`);
  }
  return {
    feedId: parseFeedId(metadata.url),
    generated: metadata.generated,
    quakes: quakes.filter((quake) => quake.status !== 'deleted'),
  };
}
