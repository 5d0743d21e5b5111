import type { TextSegment } from '../../types/faq';
import { highlightResult } from './highlightResult';

const entry = {
  id: 1,
  category: 'kilauea',
  question: "When did Kīlauea's eruption begin?",
  answer:
    'Fissures opened in the middle of the night, in the last days of the year, on the floor of Halemaʻumaʻu. The eruption paused that afternoon.',
};

function markMatches(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

it('marks whole words in their original spelling', () => {
  const { question } = highlightResult({ entry, matchedTerms: ['kilauea', 'erupt'] });

  expect(markMatches(question)).toBe("When did [Kīlauea's] [eruption] begin?");
});

it('starts the excerpt with the answer when the question shows every match', () => {
  const { excerpt } = highlightResult({ entry, matchedTerms: ['erupt'] });

  expect(markMatches(excerpt)).toMatch(/^Fissures opened/);
});

it('moves the excerpt to a match that only the answer contains', () => {
  const { excerpt } = highlightResult({ entry, matchedTerms: ['halemaumau'] });

  expect(markMatches(excerpt)).toMatch(/^…the year, on the floor of \[Halemaʻumaʻu\]/);
});
