import type { FaqDocument } from './buildFaqIndex';

const SIMILARITY_WEIGHT = 3;
const NAMED_CATEGORY_BOOST = 2;
const FIRST_ENTRY_WEIGHT = 0.8;
/** The index in a category at which an entry gets half of `FIRST_ENTRY_WEIGHT`. */
const HALF_WEIGHT_INDEX = 3;

/** Returns the Dice coefficient of two sets of terms, in [0, 1]. */
function computeSimilarity(queryTerms: string[], questionTerms: Set<string>): number {
  const sharedCount = queryTerms.filter((term) => questionTerms.has(term)).length;
  return (2 * sharedCount) / (queryTerms.length + questionTerms.size);
}

/**
 * Returns the factor for a document's BM25 score. It favors a question that is worded like the
 * query, a category that the query names, and a category's first entries, which are asked most.
 */
export function computeRankingBoost(
  { questionTerms, categoryTerms, indexInCategory }: FaqDocument,
  queryTerms: string[],
): number {
  const similarityBoost = 1 + SIMILARITY_WEIGHT * computeSimilarity(queryTerms, questionTerms) ** 2;
  const isCategoryNamed = categoryTerms.every((term) => queryTerms.includes(term));
  const orderBoost = 1 + FIRST_ENTRY_WEIGHT / (1 + indexInCategory / HALF_WEIGHT_INDEX);
  return similarityBoost * orderBoost * (isCategoryNamed ? NAMED_CATEGORY_BOOST : 1);
}
