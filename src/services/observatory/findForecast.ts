import { splitSentences } from './splitSentences';

const ERUPTIVE_SUBJECT = /\b(?:episode|eruption|fountain)/i;

/** Captures from the first date after an affirmative forecast to the end of the sentence. */
const FORECAST_WINDOW =
  /(?<!\bas |\b(?:can)?not (?:\w+ ){0,2})\b(?:forecast|likely|expected|anticipated).*?\b((?:between |in the |within the )?(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d|(?:later )?today|tonight|tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:coming|next|(?:with)?in \d\S*)(?: \S+)? (?:hours|days|weeks?)).*?)\.?$/i;

/** Returns HVO's own words for the dates in `sentence`. Example: `between May 2 and 6`. */
export function findForecastWindow(sentence: string): string | null {
  return FORECAST_WINDOW.exec(sentence)?.[1] ?? null;
}

/** Returns the sentence of `synopsis` that dates the next eruptive activity. */
export function findForecast(synopsis: string): string | null {
  return (
    splitSentences(synopsis).find(
      (sentence) => ERUPTIVE_SUBJECT.test(sentence) && findForecastWindow(sentence) !== null,
    ) ?? null
  );
}
