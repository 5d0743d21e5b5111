import { groups } from 'd3-array';
import type { AlertTrigger } from '../../../types/alertEvent';
import type { AlertRuleType } from '../../../types/alertRule';
import type { AlertLevel, EruptionPhase, NoticeSummary } from '../../../types/observatory';
import { MAX_NOTICE_COUNT_PER_VOLCANO } from '../../observatory/observatorySchemas';
import { DAY_MS } from '../../time/durations';

/** Precursory flows start and stop repeatedly, so a shorter pause does not re-arm a lava rule. */
const LAVA_REARM_DELAY_MS = 3 * DAY_MS;

interface VolcanoState {
  phase: Exclude<EruptionPhase, 'unknown'>;
  phaseSince: number;
  isLavaArmed: boolean;
  /** The last episode that was reported as fountaining. */
  episodeNumber: number | null;
  alertLevel: AlertLevel | null;
}

const INITIAL_STATE: VolcanoState = {
  phase: 'inactive',
  phaseSince: 0,
  isLavaArmed: true,
  episodeNumber: null,
  alertLevel: null,
};

function isFountainOnset(state: VolcanoState, { phase, episodeNumber }: NoticeSummary): boolean {
  if (phase !== 'fountaining') return false;
  if (episodeNumber === null || state.episodeNumber === null) return state.phase !== 'fountaining';
  // Without an end notice, only the next number is a new episode; any other is a typo.
  if (state.phase === 'fountaining') return episodeNumber === state.episodeNumber + 1;
  return episodeNumber !== state.episodeNumber;
}

function isLavaOnset(state: VolcanoState, { phase, published }: NoticeSummary): boolean {
  const isArmed = state.isLavaArmed || published - state.phaseSince >= LAVA_REARM_DELAY_MS;
  return (
    state.phase === 'inactive' && (phase === 'lavaActive' || phase === 'fountaining') && isArmed
  );
}

function applyNotice(state: VolcanoState, notice: NoticeSummary): VolcanoState {
  const { phase, published } = notice;
  const nextState = {
    ...state,
    alertLevel: notice.alertLevel ?? state.alertLevel,
    episodeNumber: (phase === 'fountaining' ? notice.episodeNumber : null) ?? state.episodeNumber,
  };
  if (phase === 'unknown' || phase === state.phase) return nextState;
  // The end of fountaining arms a lava rule, and a start from inactivity disarms it.
  const isLavaArmed =
    state.phase === 'fountaining' || (state.phase === 'lavaActive' && state.isLavaArmed);
  return { ...nextState, phase, phaseSince: published, isLavaArmed };
}

function findVolcanoTriggers(notices: NoticeSummary[]): AlertTrigger[] {
  const triggers: AlertTrigger[] = [];
  // What preceded a truncated history is unknown, so its first notice is no transition.
  const startIndex = notices.length >= MAX_NOTICE_COUNT_PER_VOLCANO ? 1 : 0;
  let state = notices.slice(0, startIndex).reduce(applyNotice, INITIAL_STATE);
  for (const notice of notices.slice(startIndex)) {
    const isNewWarning = notice.alertLevel === 'warning' && state.alertLevel !== 'warning';
    const isFlowNotice = notice.type === 'activityNotice' && notice.reportsLavaFlows;
    const ruleTypes: AlertRuleType[] = [];
    if (isLavaOnset(state, notice) || isFlowNotice || isNewWarning) ruleTypes.push('lava');
    if (isFountainOnset(state, notice)) ruleTypes.push('fountain');
    if (ruleTypes.length > 0) triggers.push({ kind: 'notice', notice, ruleTypes, isNewWarning });
    state = applyNotice(state, notice);
  }
  return triggers;
}

/**
 * Replays `notices`, in ascending send order, and returns those that fire lava or fountain rules.
 * No state is stored, so the app and the server reach the same result.
 */
export function findNoticeTriggers(notices: NoticeSummary[]): AlertTrigger[] {
  return groups(notices, ({ volcano }) => volcano).flatMap(([, volcanoNotices]) =>
    findVolcanoTriggers(volcanoNotices),
  );
}
