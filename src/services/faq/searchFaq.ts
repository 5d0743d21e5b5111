import { bisectLeft } from 'd3-array';
import type { Query } from 'minisearch';
import type { FaqSearchResult } from '../../types/faq';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import type { FaqIndex } from './buildFaqIndex';
import { findSynonymTerms } from './searchSynonyms';
import { extractAllTerms, extractKeyTerms } from './searchTerms';

const MAX_RESULT_COUNT = 30;
/** How many of MiniSearch's results are ranked again by their similarity to the query. */
const CANDIDATE_COUNT = 60;
/** Results that score below this fraction of the best one are dropped. */
const MIN_RELATIVE_SCORE = 0.05;
const QUESTION_BOOST = 2.5;
const SIMILARITY_WEIGHT = 3;
const MIN_PREFIX_LENGTH = 2;
const MIN_FUZZY_LENGTH = 4;
/** Edits per character. A transposition, as in "tsunmai", counts as two edits. */
const FUZZINESS = 0.3;
const MAX_EDIT_DISTANCE = 2;

/** Matches `term` exactly if it is indexed, else as a prefix, and as a typo only if both fail. */
function createTermQuery(term: string, vocabulary: string[]): Query {
  const nextTerm = vocabulary.at(bisectLeft(vocabulary, term));
  if (nextTerm === term) return term;
  if (nextTerm?.startsWith(term)) {
    return { queries: [term], prefix: term.length >= MIN_PREFIX_LENGTH };
  }
  // A year that differs by one digit is another year, not a typo.
  if (term.length < MIN_FUZZY_LENGTH || /\d/.test(term)) return term;
  return { queries: [term], fuzzy: FUZZINESS, maxFuzzy: MAX_EDIT_DISTANCE };
}

/** Returns the Dice coefficient of the two sets, in [0, 1]. */
function computeSimilarity(queryTerms: string[], questionTerms: Set<string>): number {
  const sharedCount = queryTerms.filter((term) => questionTerms.has(term)).length;
  return (2 * sharedCount) / (queryTerms.length + questionTerms.size);
}

function rankByRelevance(index: FaqIndex, query: string): FaqSearchResult[] {
  const synonymTerms = findSynonymTerms(query);
  const keyTerms = [...new Set([...extractKeyTerms(query), ...synonymTerms])];
  const allTerms = [...new Set([...extractAllTerms(query), ...synonymTerms])];
  const queries = keyTerms.map((term) => createTermQuery(term, index.vocabulary));
  const results = index.miniSearch
    .search({ queries }, { boost: { question: QUESTION_BOOST } })
    .slice(0, CANDIDATE_COUNT)
    .map(({ id, score, terms }) => {
      const { entry, questionTerms } = index.documents[id];
      const similarity = computeSimilarity(allTerms, questionTerms);
      return {
        entry,
        matchedTerms: terms,
        score: score * (1 + SIMILARITY_WEIGHT * similarity ** 2),
      };
    })
    .sort((first, second) => second.score - first.score);
  return results.filter(({ score }) => score >= results[0].score * MIN_RELATIVE_SCORE);
}

/** Covers the first keystrokes of a question, such as "why do", which contain no key term. */
function findQuestionsByPrefix(index: FaqIndex, query: string): FaqSearchResult[] {
  const prefix = normalizeSearchText(query).trim();
  if (prefix === '') return [];
  return index.documents
    .filter(({ normalizedQuestion }) => ` ${normalizedQuestion}`.includes(` ${prefix}`))
    .map(({ entry }) => ({ entry, matchedTerms: [] }));
}

/** Returns the best matches first. */
export function searchFaq(index: FaqIndex, query: string): FaqSearchResult[] {
  const rankedResults = rankByRelevance(index, query);
  const results = rankedResults.length > 0 ? rankedResults : findQuestionsByPrefix(index, query);
  return results.slice(0, MAX_RESULT_COUNT);
}
