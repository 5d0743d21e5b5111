import MiniSearch from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';
import type { FaqCategory, FaqEntry } from '../../types/faq';
import type { SlicedTask } from '../../types/slicedTask';
import { normalizeSearchText } from '../formatting/normalizeSearchText';
import type { Vocabulary } from './resolveTerm';
import { extractAllTerms, extractKeyTerms } from './searchTerms';

export interface FaqDocument {
  entry: FaqEntry;
  indexInCategory: number;
  categoryTerms: string[];
  normalizedQuestion: string;
  /** Includes stop words, which distinguish "When did..." from "Where did...". */
  questionTerms: Set<string>;
}

export interface FaqIndex {
  /** Its document ids are indexes into `documents`. Its fields and queries are joined terms. */
  miniSearch: MiniSearch;
  documents: FaqDocument[];
  vocabulary: Vocabulary;
}

/** Yields after each entry. */
export function* buildFaqIndex(categories: FaqCategory[]): SlicedTask<FaqIndex> {
  const documents: FaqDocument[] = [];
  const vocabulary: Vocabulary = new SearchableMap();
  const miniSearch = new MiniSearch({
    fields: ['question', 'answer'],
    tokenize: (joinedTerms) => joinedTerms.split(' '),
  });

  for (const { title, entries } of categories) {
    const categoryTerms = extractKeyTerms(title);
    for (const [indexInCategory, entry] of entries.entries()) {
      const questionKeyTerms = extractKeyTerms(entry.question);
      const answerKeyTerms = extractKeyTerms(entry.answer);
      for (const term of new Set([...questionKeyTerms, ...answerKeyTerms])) {
        vocabulary.update(term, (entryCount = 0) => entryCount + 1);
      }
      miniSearch.add({
        id: documents.length,
        question: questionKeyTerms.join(' '),
        answer: answerKeyTerms.join(' '),
      });
      documents.push({
        entry,
        indexInCategory,
        categoryTerms,
        normalizedQuestion: normalizeSearchText(entry.question),
        questionTerms: new Set(extractAllTerms(entry.question)),
      });
      yield;
    }
  }
  return { miniSearch, documents, vocabulary };
}
