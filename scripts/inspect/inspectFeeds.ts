import { readFile } from 'node:fs/promises';
import { deduplicateQuakes } from '../../src/services/quakes/deduplicateQuakes';
import { EMPTY_FEED_STORE, mergeQuakes } from '../../src/services/quakes/mergeQuakes';
import { parseFeed } from '../../src/services/quakes/parseFeed';
import type { FeedFamily, FeedStore } from '../../src/types/feed';
import type { Quake } from '../../src/types/quake';

/** Merges each file into the store of its feed family, and returns the union of the stores. */
export async function inspectFeeds(filePaths: string[]): Promise<{ quakes: Quake[] }> {
  const stores = new Map<FeedFamily, FeedStore>();
  for (const filePath of filePaths) {
    const response = parseFeed(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
    const family = response.feedId?.family ?? 'all';
    stores.set(family, mergeQuakes(stores.get(family) ?? EMPTY_FEED_STORE, response));
  }
  return { quakes: deduplicateQuakes([...stores.values()].flatMap((store) => store.quakes)) };
}
