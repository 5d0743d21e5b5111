import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { buildFaqIndex } from './buildFaqIndex';
import { FAQ_CATEGORIES, FAQ_ENTRIES } from './faqCategories';
import { findRelatedEntries } from './findRelatedEntries';

const index = runTaskSynchronously(buildFaqIndex(FAQ_CATEGORIES));

it('finds four other entries for every entry', () => {
  const counts = FAQ_ENTRIES.map(
    (entry) => findRelatedEntries(index, entry).filter(({ id }) => id !== entry.id).length,
  );

  expect(new Set(counts)).toEqual(new Set([4]));
});

it('finds an entry on the same subject in another category', () => {
  const entry = FAQ_ENTRIES.find(({ question }) => question === 'What happened to Kapoho?')!;

  const questions = findRelatedEntries(index, entry).map(({ question }) => question);

  expect(questions).toContain("What happened in Kīlauea's 2018 eruption?");
});
