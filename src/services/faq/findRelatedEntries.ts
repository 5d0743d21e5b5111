import { sort } from 'd3-array';
import type { FaqEntry } from '../../types/faq';
import type { FaqIndex } from './buildFaqIndex';
import { extractKeyTerms } from './searchTerms';
import { splitAnswer } from './splitAnswer';

const RELATED_ENTRY_COUNT = 4;
/** The rarest terms identify the subject best, and are the fastest to search. */
const ANSWER_TERM_COUNT = 6;
const QUESTION_TERM_BOOST = 3;
const SAME_CATEGORY_BOOST = 2;
const CANDIDATE_COUNT = 30;

/** Returns the entries that best match the question and first sentence of `entry`. */
export function findRelatedEntries(
  { miniSearch, documents, vocabulary }: FaqIndex,
  entry: FaqEntry,
): FaqEntry[] {
  const questionTerms = extractKeyTerms(entry.question);
  const leadTerms = extractKeyTerms(splitAnswer(entry.answer).lead);
  const rareTerms = sort(leadTerms, (term) => vocabulary.get(term)).slice(0, ANSWER_TERM_COUNT);
  return miniSearch
    .search(
      { queries: [...new Set([...questionTerms, ...rareTerms])] },
      { boostTerm: (term) => (questionTerms.includes(term) ? QUESTION_TERM_BOOST : 1) },
    )
    .slice(0, CANDIDATE_COUNT)
    .map(({ id, score }) => {
      const candidate = documents[id].entry;
      const boost = candidate.category === entry.category ? SAME_CATEGORY_BOOST : 1;
      return { candidate, score: score * boost };
    })
    .filter(({ candidate }) => candidate.id !== entry.id)
    .sort((first, second) => second.score - first.score)
    .slice(0, RELATED_ENTRY_COUNT)
    .map(({ candidate }) => candidate);
}
