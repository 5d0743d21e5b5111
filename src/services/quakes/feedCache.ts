import { z } from 'zod';
import type { FeedFamily, FeedStore, FeedStores } from '../../types/feed';
import type { FileStore } from '../../types/storage';
import { EMPTY_FEED_STORE } from './mergeQuakes';
import { quakeSchema } from './quakeSchema';

const FORMAT_VERSION = 1;

const cachedFeedSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  store: z.object({
    quakes: z.array(quakeSchema),
    windows: z.array(z.object({ start: z.number(), generated: z.number() })),
  }),
});

function getCacheFilename(family: FeedFamily): string {
  return `feed-${family}.json`;
}

async function readCachedFeed(fileStore: FileStore, family: FeedFamily): Promise<FeedStore> {
  try {
    const text = await fileStore.readText(getCacheFilename(family));
    return text === null ? EMPTY_FEED_STORE : cachedFeedSchema.parse(JSON.parse(text)).store;
  } catch {
    // An unreadable cache is equivalent to none: the next response replaces it.
    return EMPTY_FEED_STORE;
  }
}

export async function readCachedFeeds(fileStore: FileStore): Promise<FeedStores> {
  return {
    all: await readCachedFeed(fileStore, 'all'),
    '2.5': await readCachedFeed(fileStore, '2.5'),
    significant: await readCachedFeed(fileStore, 'significant'),
  };
}

export function writeCachedFeed(
  fileStore: FileStore,
  family: FeedFamily,
  store: FeedStore,
): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, store });
  return fileStore.writeFile(getCacheFilename(family), text);
}
