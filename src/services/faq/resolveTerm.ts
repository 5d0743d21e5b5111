import { greatest, sort } from 'd3-array';
import SearchableMap from 'minisearch/SearchableMap';

/** Maps each indexed term to the number of entries that contain it. */
export type Vocabulary = SearchableMap<number>;

const MIN_PREFIX_LENGTH = 2;
const MAX_COMPLETION_COUNT = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
/** A transposition, as in "tsunmai", counts as two edits. */
const MIN_LENGTH_FOR_TWO_EDITS = 5;

function findCompletions(prefix: string, vocabulary: Vocabulary): string[] {
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return sort(vocabulary.atPrefix(prefix), ([, entryCount]) => -entryCount)
    .slice(0, MAX_COMPLETION_COUNT)
    .map(([term]) => term);
}

function findSimilarTerms(term: string, vocabulary: Vocabulary): string[] {
  // A year that differs by one digit is another year, not a typo.
  if (term.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(term)) return [];
  const oneEditTerms = [...vocabulary.fuzzyGet(term, 1).keys()];
  if (oneEditTerms.length > 0 || term.length < MIN_LENGTH_FOR_TWO_EDITS) return oneEditTerms;
  // Without a JIT compiler, two edits over the whole vocabulary take most of a frame.
  const termsWithSameInitial = SearchableMap.from(vocabulary.atPrefix(term[0]));
  return [...termsWithSameInitial.fuzzyGet(term, 2).keys()];
}

/** Returns `term` if it is indexed, else its most common completions, else its likeliest correction. */
export function resolveTerm(term: string, vocabulary: Vocabulary): string[] {
  if (vocabulary.has(term)) return [term];
  const completions = findCompletions(term, vocabulary);
  if (completions.length > 0) return completions;
  const correction = greatest(findSimilarTerms(term, vocabulary), (similarTerm) =>
    vocabulary.get(similarTerm),
  );
  return correction === undefined ? [] : [correction];
}
