/** Limits a negation or a forecast. A verb directly after it still has the preceding subject. */
const CLAUSE_BOUNDARY =
  /(?:;|, and\b|\b(?:but|while|although|though|however|whereas)\b)(?! (?:then|has|have|is|are|was|ended|stopped|paused|ceased)\b)/i;

const PHRASE_BOUNDARY = /(?=, | (?:and|but|with|which|that) )/i;

const NEGATION = /\b(?:no(?! longer)|not|neither|nor|none|without|cannot|yet to)\b|n['’]t\b/i;

const FORECAST_OR_GENERALIZATION =
  /(?<!\bas )\b(?:forecast|expect|anticipat|predict|(?:un)?likely|possib|potential|probab|imminent|approaching|unclear|uncertain|typical|usual|general|historic)|\b(?:will|would|could|might|should|can|if|whether|next|once|window)\b/i;

/** Case-sensitive, to exclude the month. */
const MODAL_MAY = /\bmay\b/;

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
  return ![NEGATION, FORECAST_OR_GENERALIZATION, MODAL_MAY].some((pattern) => pattern.test(phrase));
}

/** Returns the parts of `clause` that report an observation, one per grammatical subject. */
export function extractFactualClauses(clause: string): string[] {
  const phrases = clause.split(PHRASE_BOUNDARY);
  const endIndex = phrases.findIndex((phrase) => !isFactual(phrase));
  return phrases
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .join('')
    .replace(TIME_REFERENCE, '')
    .split(SUBJECT_BOUNDARY);
}
