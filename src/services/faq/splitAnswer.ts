/** A period ends a sentence unless it ends an initial or an abbreviation, as in "St. Helens". */
const SENTENCE_BREAK_PATTERN = /(?<!\b(?:[A-Z]|St|Mt|Dr|[ap]\.m))[.?!]["”]? (?=[A-ZĀĒĪŌŪʻ"“])/;

/** Separates the first sentence, which answers the question, from the rest. */
export function splitAnswer(answer: string): { lead: string; details: string } {
  const match = SENTENCE_BREAK_PATTERN.exec(answer);
  const detailsIndex = match ? match.index + match[0].length : answer.length;
  return { lead: answer.slice(0, detailsIndex).trim(), details: answer.slice(detailsIndex) };
}
