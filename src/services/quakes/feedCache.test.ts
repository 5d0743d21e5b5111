import { createQuake } from '../../../dev/factories/createQuake';
import { FakeFileStore } from '../../../dev/FakeFileStore';
import { readCachedFeeds, writeCachedFeed } from './feedCache';
import { EMPTY_FEED_STORE } from './mergeQuakes';

it('loads the other families when one cache file is corrupt', async () => {
  const fileStore = new FakeFileStore();
  const store = { quakes: [createQuake({ mag: null })], windows: [{ start: 1, generated: 2 }] };
  await writeCachedFeed(fileStore, '2.5', store);
  await fileStore.writeFile('feed-all.json', '{"version":1,"sto');

  const stores = await readCachedFeeds(fileStore);

  expect(stores).toEqual({ all: EMPTY_FEED_STORE, '2.5': store, significant: EMPTY_FEED_STORE });
});
