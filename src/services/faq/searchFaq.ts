import type { FaqSearchResult } from '../../types/faq';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import type { FaqIndex } from './buildFaqIndex';
import { computeRankingBoost } from './computeRankingBoost';
import { resolveTerm } from './resolveTerm';
import { findSynonymTerms } from './searchSynonyms';
import { extractAllTerms, extractCompoundTerms, extractKeyTerms } from './searchTerms';

const MAX_RESULT_COUNT = 30;
/** How many of MiniSearch's results are ranked again with `computeRankingBoost`. */
const CANDIDATE_COUNT = 100;
/** Results that score below this fraction of the best one are dropped. */
const MIN_RELATIVE_SCORE = 0.05;
const QUESTION_BOOST = 2.5;

/** Returns the indexed terms that `query` stands for. */
function resolveQuery({ vocabulary }: FaqIndex, query: string): string[] {
  const terms = [
    ...extractKeyTerms(query).flatMap((term) => resolveTerm(term, vocabulary)),
    ...extractCompoundTerms(query).filter((term) => vocabulary.has(term)),
  ];
  // A synonym can be a phrase with stop words, or a word that was incomplete or misspelled.
  const synonymTerms = [extractAllTerms(query), terms].flatMap(findSynonymTerms);
  return [...new Set([...terms, ...synonymTerms])];
}

function rankByRelevance(index: FaqIndex, query: string): FaqSearchResult[] {
  const indexedTerms = resolveQuery(index, query);
  const allTerms = [...new Set([...extractAllTerms(query), ...indexedTerms])];
  const results = index.miniSearch
    .search({ queries: indexedTerms }, { boost: { question: QUESTION_BOOST } })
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
