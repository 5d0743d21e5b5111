import type { NoticeSummary } from '../../types/observatory';
import { parseObservations, type Observation } from './parseObservations';
import { splitSentences } from './splitSentences';

export type PhaseClassification = Pick<
  NoticeSummary,
  'phase' | 'sentence' | 'episodeNumber' | 'reportsLavaFlows'
>;

/** Bounds the matching time. A synopsis has about 250 characters. */
const MAX_TEXT_LENGTH = 4000;

const LAVA_FLOWS = /flow|fissure|new vent/i;

function dropPastEpisodes(observations: Observation[]): Observation[] {
  const latestNumber = Math.max(...observations.map(({ episodeNumber }) => episodeNumber ?? 0));
  return observations.filter(
    ({ episodeNumber }) => (episodeNumber ?? latestNumber) === latestNumber,
  );
}

/** Activity in the present tense is current. In the past tense it is, unless the text ends it. */
function isCurrent({ activity, state }: Observation, observations: Observation[]): boolean {
  if (state !== 'reported') return state === 'ongoing';
  // A negation that opens the text covers the volcano; a later one may cover a single vent.
  if (observations[0].state === 'absent') return false;
  return !observations.some(
    (other) => other.state === 'ended' && [activity, 'fountaining'].includes(other.activity),
  );
}

/** Derives the phase from an HVO synopsis, ignoring forecasts, negations and past episodes. */
export function classifyEruptionPhase(synopsis: string): PhaseClassification {
  const text = synopsis.slice(0, MAX_TEXT_LENGTH);
  const observations = dropPastEpisodes(parseObservations(text));
  const current = observations.filter((observation) => isCurrent(observation, observations));
  const active = current.find(({ activity }) => activity === 'fountaining') ?? current.at(0);
  const inactive = observations.find(({ state }) => state === 'ended' || state === 'absent');
  const decisive = active ?? inactive;
  return {
    phase: active?.activity ?? (inactive ? 'inactive' : 'unknown'),
    sentence: decisive?.sentence ?? splitSentences(text).at(0) ?? '',
    episodeNumber: decisive?.episodeNumber ?? null,
    reportsLavaFlows: current.some(({ clause }) => LAVA_FLOWS.test(clause)),
  };
}
