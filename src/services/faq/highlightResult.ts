import type { FaqSearchResult, TextSegment } from '../../types/faq';
import { extractKeyTerms, parseWord, WORD_PATTERN } from './searchTerms';

/** Lengths are in characters. An excerpt fills two lines at any width. */
const EXCERPT_LENGTH = 220;
/** A match that starts this early is visible without skipping the start of the answer. */
const MAX_VISIBLE_OFFSET = 50;
const CONTEXT_LENGTH = 24;

function findMatchedWords(text: string, terms: string[]): RegExpExecArray[] {
  if (terms.length === 0) return [];
  return [...text.matchAll(WORD_PATTERN)].filter(([word]) => terms.includes(parseWord(word).term));
}

function splitAtMatches(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { 0: word, index } of findMatchedWords(text, terms)) {
    segments.push(
      { text: text.slice(offset, index), isMatch: false },
      { text: word, isMatch: true },
    );
    offset = index + word.length;
  }
  return [...segments, { text: text.slice(offset), isMatch: false }];
}

/** Returns the start of the answer, or the passage with a match that the question lacks. */
function createExcerpt({ entry, matchedTerms }: FaqSearchResult): string {
  const questionTerms = extractKeyTerms(entry.question);
  const answerOnlyTerms = matchedTerms.filter((term) => !questionTerms.includes(term));
  const matchOffset = findMatchedWords(entry.answer, answerOnlyTerms).at(0)?.index ?? 0;
  if (matchOffset <= MAX_VISIBLE_OFFSET) return entry.answer.slice(0, EXCERPT_LENGTH);
  const start = entry.answer.lastIndexOf(' ', matchOffset - CONTEXT_LENGTH) + 1;
  return `…${entry.answer.slice(start, start + EXCERPT_LENGTH)}`;
}

export function highlightResult(result: FaqSearchResult): {
  question: TextSegment[];
  excerpt: TextSegment[];
} {
  return {
    question: splitAtMatches(result.entry.question, result.matchedTerms),
    excerpt: splitAtMatches(createExcerpt(result), result.matchedTerms),
  };
}
