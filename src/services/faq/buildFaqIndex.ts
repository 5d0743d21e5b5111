import MiniSearch from 'minisearch';
import type { FaqEntry } from '../../types/faq';
import type { SlicedTask } from '../../types/slicedTask';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import { extractAllTerms, extractKeyTerms } from './searchTerms';

interface FaqDocument {
  entry: FaqEntry;
  normalizedQuestion: string;
  /** Includes stop words, which distinguish "When did..." from "Where did...". */
  questionTerms: Set<string>;
}

export interface FaqIndex {
  /** Its document ids are indexes into `documents`. Its queries are terms, not text. */
  miniSearch: MiniSearch;
  documents: FaqDocument[];
  /** Every indexed term, sorted. */
  vocabulary: string[];
}

/** Yields after each entry. */
export function* buildFaqIndex(entries: FaqEntry[]): SlicedTask<FaqIndex> {
  const documents: FaqDocument[] = [];
  const terms = new Set<string>();
  const miniSearch = new MiniSearch({
    fields: ['question', 'answer'],
    tokenize: (joinedTerms) => joinedTerms.split(' '),
  });
  for (const entry of entries) {
    const question = extractKeyTerms(entry.question);
    const answer = extractKeyTerms(entry.answer);
    for (const term of [...question, ...answer]) terms.add(term);
    miniSearch.add({
      id: documents.length,
      question: question.join(' '),
      answer: answer.join(' '),
    });
    documents.push({
      entry,
      normalizedQuestion: normalizeSearchText(entry.question),
      questionTerms: new Set(extractAllTerms(entry.question)),
    });
    yield;
  }
  return { miniSearch, documents, vocabulary: [...terms].sort() };
}
