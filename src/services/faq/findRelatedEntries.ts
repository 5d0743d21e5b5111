import type { FaqEntry } from '../../types/faq';
import type { FaqIndex } from './buildFaqIndex';
import { extractKeyTerms } from './searchTerms';
import { splitAnswer } from './splitAnswer';

const RELATED_ENTRY_COUNT = 4;
const QUESTION_TERM_BOOST = 3;
const SAME_CATEGORY_BOOST = 2;

/** Returns the entries that best match the question and first sentence of `entry`. */
export function findRelatedEntries(index: FaqIndex, entry: FaqEntry): FaqEntry[] {
  const questionTerms = extractKeyTerms(entry.question);
  const terms = new Set([...questionTerms, ...extractKeyTerms(splitAnswer(entry.answer).lead)]);
  return index.miniSearch
    .search([...terms].join(' '), {
      boostTerm: (term) => (questionTerms.includes(term) ? QUESTION_TERM_BOOST : 1),
      boostDocument: (id) =>
        index.documents[id].entry.category === entry.category ? SAME_CATEGORY_BOOST : 1,
    })
    .map(({ id }) => index.documents[id].entry)
    .filter(({ id }) => id !== entry.id)
    .slice(0, RELATED_ENTRY_COUNT);
}
