const MONTH_OR_WEEKDAY =
  'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun';

/** HVO sometimes omits the space after a period. */
const SENTENCE_BOUNDARY = new RegExp(
  String.raw`(?<=[.!?])(?<!\b(?:[A-Z]|Mt|St|Hwy)\.)` +
    String.raw`(?!(?<=[ap]\.m\.)\s*(?:HST|H\.s\.t|UTC|${MONTH_OR_WEEKDAY}))` +
    String.raw`\s*(?=[A-Z[])`,
);

export function splitSentences(text: string): string[] {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => sentence !== '');
}
