/** Limits a negation or a forecast. A verb directly after it still has the preceding subject. */
const CLAUSE_BOUNDARY =
  /(?:;|, and\b|\b(?:but|while|although|though|however|whereas)\b)(?! (?:then|has|have|is|are|was|appears|ended|stopped|paused|ceased)\b)/i;

/** A negation or a forecast leaves earlier phrases factual, as in "began sooner than expected". */
const PHRASE_BOUNDARY =
  /(?=, | (?:and|but|with|without|which|that) )|(?<=\b(?:began|started|resumed|ended))/i;

const NEGATION = /\b(?:no(?! longer)|not|neither|nor|none|without|cannot|yet to)\b/i;

const FORECAST =
  /(?<!\bas )\b(?:forecast|expect|anticipat|predict|(?:un)?likely|possib|potential|probab|imminent|approaching|unclear|uncertain)|\b(?:will|would|could|might|should|can|if|whether|next|once|window)\b/i;

const GENERALIZATION_OR_HISTORY =
  /(?<!\bas )\b(?:typical|usual|general|historic)|\b(?:tends? to|episodes|each episode|(?:erupted|active) in (?:\w+ )?\d{4})\b/i;

/** Case-sensitive, to exclude the month. */
const MODAL_MAY = /\bmay\b/;

/** The main clause stays factual, as in "fountains, which could drop tephra, are 90 m high". */
const SUBORDINATE_PHRASE =
  /^(?:as|like|unlike|with|without|after|despite) [^,]*,|, which [^,]*,| that (?:may|might|could) [^,]*?(?= (?:has|is|began)\b)/gi;

/** Introduces a later event, as in "before the eruption stopped", so it is no time reference. */
const BEFORE_END = /\b(?:before|until)(?= (?:\S+ ){0,3}(?:end|stopp|paus|ceas)(?:ed|ing)\b)/gi;

/** Dates one event by another, as in "after 9 hours of fountaining". */
const TIME_REFERENCE =
  /\b(?:after|following|since|before|during|until|in advance of|prior to|ahead of|preced(?:ed by|ing)|leading up to)\b.*?(?=,| and | (?:has|have|is|are) |$)/gi;

/** A conjunction before a new subject, which the preceding verb does not describe. */
const SUBJECT_BOUNDARY =
  /(?:,| and| when| as) (?=(?:(?!with |which |\w+ing )\S+ ){0,2}(?:epi\w+ \d|eruption|fountain|lava|\S*flation|tilt|tremor|seismic|earthquake|glow|tephra|ash\b))/i;

export function splitClauses(sentence: string): string[] {
  return sentence.split(CLAUSE_BOUNDARY);
}

function isFactual(phrase: string): boolean {
  return ![NEGATION, FORECAST, MODAL_MAY, GENERALIZATION_OR_HISTORY].some((pattern) =>
    pattern.test(phrase),
  );
}

/** Returns the parts of `clause` that report an observation, one per grammatical subject. */
export function extractFactualClauses(clause: string): string[] {
  const phrases = clause
    .replace(SUBORDINATE_PHRASE, (phrase) => (isFactual(phrase) ? phrase : ''))
    .replace(BEFORE_END, 'and')
    .split(PHRASE_BOUNDARY);
  const endIndex = phrases.findIndex((phrase) => !isFactual(phrase));
  return phrases
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .join('')
    .replace(TIME_REFERENCE, '')
    .split(SUBJECT_BOUNDARY);
}
