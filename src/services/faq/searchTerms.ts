import { pairs } from 'd3-array';
import { stem } from 'porter2';
import { normalizeSearchText } from '../formatting/normalizeSearchText';

/** Latin letters, digits and combining marks, with the ʻokina and the apostrophes typed for it. */
export const WORD_PATTERN = /[\w\u00c0-\u017f\u0300-\u036fʻʼ‘’'`]+/g;

/** Words that say nothing about an entry's subject. They are normalized, so `whats` is `what's`. */
const STOP_WORDS = new Set(
  `a about after am an and any are as at be been but by can could did do does for from get going had
  has have how i if im in into is it its just me my of on or our so than that the their them there
  they this to vs was we were what whats when where wheres which who why will with would you your`.split(
    /\s+/,
  ),
);

/** Keeps "a long" from becoming "along". */
const MIN_COMPOUND_PREFIX_LENGTH = 3;

interface ParsedWord {
  /** The stem, in lowercase and without kahakō or ʻokina. */
  term: string;
  isStopWord: boolean;
}

/** Stemming dominates indexing and highlighting without a JIT compiler, and most words repeat. */
const parsedWordCache = new Map<string, ParsedWord>();

export function parseWord(word: string): ParsedWord {
  const cachedWord = parsedWordCache.get(word);
  if (cachedWord) return cachedWord;
  const text = normalizeSearchText(word.replace(/['’]s$/, ''));
  const parsedWord = { term: stem(text), isStopWord: text === '' || STOP_WORDS.has(text) };
  parsedWordCache.set(word, parsedWord);
  return parsedWord;
}

function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/** Returns the terms of `text`, including those of stop words. */
export function extractAllTerms(text: string): string[] {
  return splitWords(text).map((word) => parseWord(word).term);
}

/** Returns the term of each two adjacent words written as one, as in "after shock". */
export function extractCompoundTerms(text: string): string[] {
  return pairs(splitWords(text))
    .filter(([firstWord]) => firstWord.length >= MIN_COMPOUND_PREFIX_LENGTH)
    .map((words) => parseWord(words.join('')).term);
}

/** Returns the terms under which `text` is indexed and searched. */
export function extractKeyTerms(text: string): string[] {
  return splitWords(text)
    .map(parseWord)
    .filter(({ isStopWord }) => !isStopWord)
    .map(({ term }) => term);
}
