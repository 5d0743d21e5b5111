import { z } from 'zod';
import type { FeedId, FeedResponse } from '../../types/feed';
import type { FileStore } from '../../types/storage';
import { quakeSchema } from './quakeSchema';

const FORMAT_VERSION = 1;

const cachedFeedSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  generated: z.number(),
  quakes: z.array(quakeSchema),
});

/** Each feed has its own file, so that a poll of the day does not rewrite the month. */
function getCacheFilename({ family, period }: FeedId): string {
  return `feed-${family}_${period}.json`;
}

/** Resolves to null for a missing or unreadable file, which the next response replaces. */
export async function readCachedFeed(
  fileStore: FileStore,
  feedId: FeedId,
): Promise<FeedResponse | null> {
  try {
    const text = await fileStore.readText(getCacheFilename(feedId));
    if (text === null) return null;
    const { generated, quakes } = cachedFeedSchema.parse(JSON.parse(text));
    return { feedId, generated, quakes };
  } catch {
    return null;
  }
}

export function writeCachedFeed(
  fileStore: FileStore,
  feedId: FeedId,
  { generated, quakes }: FeedResponse,
): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, generated, quakes });
  return fileStore.writeFile(getCacheFilename(feedId), text);
}
