export interface FaqEntry {
  id: number;
  /** The id of a `FaqCategory`. */
  category: string;
  question: string;
  answer: string;
}

export interface FaqSource {
  title: string;
  url: string;
}

export interface FaqCategory {
  id: string;
  title: string;
  sources: FaqSource[];
  entries: FaqEntry[];
}

export interface FaqSearchResult {
  entry: FaqEntry;
  /** The index terms of `entry` that the query matched. */
  matchedTerms: string[];
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export type HazardId = 'earthquake' | 'tsunami' | 'eruption' | 'vog';

/** The "What to do now" advice for one hazard. */
export interface SafetyGuide {
  id: HazardId;
  title: string;
  headline: string;
  steps: { title: string; text: string }[];
  /** An official page besides Civil Defense and tsunami.gov. */
  link?: FaqSource & { subtitle: string };
  /** The FAQ entries that the steps summarize. */
  entryIds: number[];
}

/** Identifies what the FAQ shows on a screen of its own, or beside its list. */
export interface FaqPageReference {
  kind: 'category' | 'answer' | 'guide';
  id: string;
}
