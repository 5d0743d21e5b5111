import { createQuake } from '../../../dev/factories/createQuake';
import { FakeFileStore } from '../../../dev/FakeFileStore';
import { readCachedFeed, writeCachedFeed } from './feedCache';

const feedId = { family: 'all', period: 'day' };

it('reads the response that it wrote', async () => {
  const fileStore = new FakeFileStore();
  const response = { feedId, generated: 2, quakes: [createQuake({ mag: null })] };

  await writeCachedFeed(fileStore, feedId, response);

  expect(await readCachedFeed(fileStore, feedId)).toEqual(response);
});

it('treats a corrupt file as missing', async () => {
  const fileStore = new FakeFileStore();
  await fileStore.writeFile('feed-all_day.json', '{"version":1,"gen');

  expect(await readCachedFeed(fileStore, feedId)).toBeNull();
});
