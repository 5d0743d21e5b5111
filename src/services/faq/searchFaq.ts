import { bisectLeft } from 'd3-array';
import type { Query } from 'minisearch';
import type { FaqSearchResult } from '../../types/faq';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import type { FaqIndex } from './buildFaqIndex';
import { computeRankingBoost } from './computeRankingBoost';
import { findSynonymTerms } from './searchSynonyms';
import { extractAllTerms, extractCompoundTerms, extractKeyTerms } from './searchTerms';

const MAX_RESULT_COUNT = 30;
/** How many of MiniSearch's results are ranked again with `computeRankingBoost`. */
const CANDIDATE_COUNT = 100;
/** Results that score below this fraction of the best one are dropped. */
const MIN_RELATIVE_SCORE = 0.05;
const QUESTION_BOOST = 2.5;
const MIN_PREFIX_LENGTH = 2;
const MIN_FUZZY_LENGTH = 4;
/** Edits per character. A transposition, as in "tsunmai", counts as two edits. */
const FUZZINESS = 0.3;
const MAX_EDIT_DISTANCE = 2;

/** Returns the first term of `vocabulary` that does not sort before `term`. */
function findNextTerm(vocabulary: string[], term: string): string | undefined {
  return vocabulary[bisectLeft(vocabulary, term)];
}

/** Matches `term` exactly if it is indexed, else as a prefix, and as a typo only if both fail. */
function createTermQuery(term: string, vocabulary: string[]): Query {
  const nextTerm = findNextTerm(vocabulary, term);
  if (nextTerm === term) return term;
  if (nextTerm?.startsWith(term)) {
    return { queries: [term], prefix: term.length >= MIN_PREFIX_LENGTH };
  }
  // A year that differs by one digit is another year, not a typo.
  if (term.length < MIN_FUZZY_LENGTH || /\d/.test(term)) return term;
  return { queries: [term], fuzzy: FUZZINESS, maxFuzzy: MAX_EDIT_DISTANCE };
}

function rankByRelevance(index: FaqIndex, query: string): FaqSearchResult[] {
  const compoundTerms = extractCompoundTerms(query).filter(
    (term) => findNextTerm(index.vocabulary, term) === term,
  );
  const impliedTerms = [...compoundTerms, ...findSynonymTerms(query)];
  const keyTerms = [...new Set([...extractKeyTerms(query), ...impliedTerms])];
  const allTerms = [...new Set([...extractAllTerms(query), ...impliedTerms])];
  const queries = keyTerms.map((term) => createTermQuery(term, index.vocabulary));
  const results = index.miniSearch
    .search({ queries }, { boost: { question: QUESTION_BOOST } })
    .slice(0, CANDIDATE_COUNT)
    .map(({ id, score, terms }) => ({
      entry: index.documents[id].entry,
      matchedTerms: terms,
      score: score * computeRankingBoost(index.documents[id], allTerms),
    }))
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
