import { extractFactualClauses, splitClauses } from './extractFactualClauses';
import { normalizeWording } from './normalizeWording';
import { splitSentences } from './splitSentences';

/** What one clause says about one kind of activity. */
export interface Observation {
  activity: 'fountaining' | 'lavaActive';
  /** `reported` is in the past tense, with no end stated. */
  state: 'ongoing' | 'reported' | 'ended' | 'absent';
  episodeNumber: number | null;
  clause: string;
  sentence: string;
}

function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${alternatives.join('|')})\b`, 'i');
}

/** Excludes the object of a preposition, as in "tephra from episode 5 continues to blow". */
const AS_SUBJECT = String.raw`(?<!\b(?:of|for|from|towards?|to|by|in|between) (?:(?:the|an?|new|eruptive|lava|recent|high|fountaining|episode|\d+|\S+['’]s) )*)`;

/** `epi\w+` also matches HVO's misspellings of "episode". */
const EPISODE = String.raw`epi\w+ #?\d+(?=,| (?:of|at|in|from|has|is|beg\w+|\w+ed|\w+ly|continues|remains)\b)|(?:new|eruptive) episode(?! of \S*(?:flation|seism|earthq))|episode of (?:lava )?fountain\w*`;
const FOUNTAINS = String.raw`${AS_SUBJECT}(?:${EPISODE}|fountain(?:s|ing)?)`;
const ERUPTION = String.raw`${AS_SUBJECT}(?:eruptions?|eruptive activity)`;
const LAVA = String.raw`(?:lava(?! fountain)|over[fl]+ow\w*|(?<!(?:gas|debris|mud) )flows?|fissures?|new vents?)`;
const STARTS_OR_CONTINUES = String.raw`(?:began|begun|begins|started|commenced|resumed|returned|continu\w+|underway|in progress|(?:is|are|remains?) (?:still )?(?:ongoing|active|occurring|starting|beginning))`;
const PROGRESSIVE_PREFIX = String.raw`(?:is|are|began|begun|started|resumed) (?:\w+ly |now |still )?`;
const ERUPTS = String.raw`(?:${STARTS_OR_CONTINUES}|erupt(?:s|ed|ing)|feed\w*|fed|produc\w+|generat\w+|opened|occurr\w+|reach\w*|advanc\w+|flowing|moving|overflowed|active|visible|observed|contained)`;
const UNLESS_RESUMED = String.raw`(?!.*\b(?:and|but|then) (?:has )?resumed)`;
const ENDS = String.raw`(?<!(?:that|which) (?!is)|\bpause\b[^,]{0,60})(?:ended|(?:ending|stopping|pausing) (?:\w+ly )?(?:at|around)|to an (?:\w+ )?end|paused|stopped|ceased|halted|concluded|finished|lasted|(?:is|are|was) (?:now )?over(?! (?!by|at|and)\S)|inactive|no longer (?:erupting|active|fountaining|flowing|visible)|(?:in|entered) a pause|on pause)${UNLESS_RESUMED}`;

const FOUNTAINING = createPattern(
  String.raw`${FOUNTAINS}\b.*\b${STARTS_OR_CONTINUES}`,
  String.raw`${AS_SUBJECT}fountain(?:s|ing)?\b.*\b(?:reach\w*|feeding|erupting|rising|(?:in|de)creased|active|visible|\d+ ?(?:m|meters|ft|feet))`,
  String.raw`${PROGRESSIVE_PREFIX}fountaining`,
  String.raw`(?:producing|feeding|erupting|with) (?:\w+ ){0,2}fountains`,
);

const FOUNTAINING_ONSET = createPattern(
  String.raw`(?:transitioned|escalated|grew) (?:in)?to (?:\w+ ){0,2}fountain\w+`,
  String.raw`mark\w+ the (?:start|onset|beginning) of episode`,
  String.raw`(?:start|onset) of episode \d+ (?:\w+ ){0,2}(?:occurred|was) at`,
);

const LAVA_ACTIVITY = createPattern(
  String.raw`${AS_SUBJECT}precursory (?:\S+ ){0,2}(?:activity|erupt\w+|\w*flows?|to)`,
  String.raw`${PROGRESSIVE_PREFIX}erupting`,
  String.raw`(?:${AS_SUBJECT}new|(?:confirm|detect|observ)\w+(?: an)?) (?:eruption|eruptive activity)`,
  String.raw`with (?:\w+ ){0,2}overflows`,
  String.raw`${ERUPTION}\b.*\b${STARTS_OR_CONTINUES}`,
  String.raw`${LAVA}\b.*\b${ERUPTS}`,
  String.raw`${ERUPTS}\b.*\b${LAVA}`,
);

const LAVA_END = createPattern(String.raw`(?:precursory|${LAVA})\b.*\b${ENDS}`);
const ERUPTION_END = createPattern(
  String.raw`(?:epi\w+|eruption|eruptive|fountain\w*|volcano|it)\b.*\b${ENDS}`,
  '(?:no longer|stopped) erupting',
  String.raw`pause\b.*\bcontinues`,
);

const ABSENCE = createPattern(
  String.raw`not (?:\w+ly )?erupting`,
  'no (?:active lava|lava|overflows|eruption|eruptive activity|(?:significant )?activity)',
);
/** Limits a negation to a part of the volcano. */
const AREA = createPattern('outside', 'elsewhere', 'other', 'rift');

const PRESENT_TENSE = createPattern(
  'continues?|resumed|ha(?:s|ve) begun',
  String.raw`(?:is|are|remains?) (?:\w+ly |now |still )?(?:\w+ing|active|underway|in progress)`,
);

const PRECURSORY = /precursory/i;
const RECENT_OVERFLOWS = /^(?=.*\boverflow).*(?:night|yesterday|today|morning)\b/i;

/** Describes an earlier eruption or what it left behind. */
const AFTERMATH = createPattern(
  String.raw`(?:previous|last|prior|past|earlier|most recent) (?:\w+ing )?(?:episodes?|erupt\w+)`,
  String.raw`cool\w*|residual|flows from (?:the )?(?:episode|\d{4})`,
);

function classifyClause(clause: string): Pick<Observation, 'activity' | 'state'> | null {
  const isPrecursory = PRECURSORY.test(clause);
  if (ERUPTION_END.test(clause) && !isPrecursory)
    return { activity: 'fountaining', state: 'ended' };
  if (LAVA_END.test(clause)) return { activity: 'lavaActive', state: 'ended' };

  const state = PRESENT_TENSE.test(clause) ? 'ongoing' : 'reported';
  const [textBeforePrecursory] = clause.split(PRECURSORY);
  if (FOUNTAINING.test(textBeforePrecursory) || FOUNTAINING_ONSET.test(clause)) {
    return { activity: 'fountaining', state };
  }
  if (!LAVA_ACTIVITY.test(clause)) return null;
  // HVO calls an eruption paused between episodes even while lava overflows the vents.
  return {
    activity: 'lavaActive',
    state: isPrecursory || RECENT_OVERFLOWS.test(clause) ? 'ongoing' : state,
  };
}

export function findEpisodeNumber(text: string): number | null {
  const match = /\bepi\w+ #?(\d+)/i.exec(text);
  return match && Number(match[1]);
}

function parseClause(fullClause: string, sentence: string): Observation[] {
  const observations = extractFactualClauses(fullClause)
    .filter((clause) => !AFTERMATH.test(clause))
    .flatMap((clause) => {
      const result = classifyClause(clause);
      return result
        ? [{ ...result, episodeNumber: findEpisodeNumber(clause), clause, sentence }]
        : [];
    });
  if (!ABSENCE.test(fullClause) || AREA.test(fullClause)) return observations;
  return [
    ...observations,
    { activity: 'lavaActive', state: 'absent', episodeNumber: null, clause: fullClause, sentence },
  ];
}

/** Returns what `text` reports as fact, in order. */
export function parseObservations(text: string): Observation[] {
  return splitSentences(text).flatMap((sentence) =>
    splitClauses(normalizeWording(sentence)).flatMap((clause) => parseClause(clause, sentence)),
  );
}
