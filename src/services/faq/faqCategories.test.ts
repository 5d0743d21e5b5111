import { readdirSync } from 'node:fs';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import { FAQ_CATEGORIES, FAQ_ENTRIES, findFaqEntry } from './faqCategories';
import { FAQ_ENTRY_COUNT } from './faqEntryCount';
import { SAFETY_GUIDES } from './safetyGuides';

function findDuplicates<Value>(values: Value[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('has exactly 471 entries', () => {
  expect(FAQ_ENTRIES).toHaveLength(471);
});

it('has as many entries as FAQ_ENTRY_COUNT states', () => {
  expect(FAQ_ENTRIES).toHaveLength(FAQ_ENTRY_COUNT);
});

it('includes every file of assets/faq', () => {
  const filenames = FAQ_CATEGORIES.map(({ id }) => `${id}.json`);

  expect(filenames.sort()).toEqual(readdirSync('assets/faq').sort());
});

it('has unique entry ids', () => {
  expect(findDuplicates(FAQ_ENTRIES.map(({ id }) => id))).toEqual([]);
});

it('has unique questions', () => {
  const questions = FAQ_ENTRIES.map(({ question }) => normalizeSearchText(question));

  expect(findDuplicates(questions)).toEqual([]);
});

it('answers each question in 40 to 110 words', () => {
  const outliers = FAQ_ENTRIES.filter(({ answer }) => {
    const wordCount = answer.split(' ').length;
    return wordCount < 40 || wordCount > 110;
  });

  expect(outliers).toEqual([]);
});

it('lists sources for each category', () => {
  expect(FAQ_CATEGORIES.filter(({ sources }) => sources.length === 0)).toEqual([]);
});

it('lists a source once per category', () => {
  const duplicateUrls = FAQ_CATEGORIES.flatMap(({ sources }) =>
    findDuplicates(sources.map(({ url }) => url)),
  );

  expect(duplicateUrls).toEqual([]);
});

it('contains every entry that a safety guide cites', () => {
  const citedIds = SAFETY_GUIDES.flatMap(({ entryIds }) => entryIds);

  expect(citedIds.filter((entryId) => !findFaqEntry(entryId))).toEqual([]);
});
