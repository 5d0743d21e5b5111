import { greatest } from 'd3-array';
import type { NoticeSummary, PhaseStatement, VolcanoStatus } from '../../types/observatory';
import type { VolcanoId } from '../../types/volcano';

export type LevelStatement = Pick<
  NoticeSummary,
  'volcano' | 'alertLevel' | 'colorCode' | 'published'
>;

function findNewest<Item extends { published: number }>(items: Item[]): Item | null {
  return greatest(items, ({ published }) => published) ?? null;
}

function listPhaseStatements(notices: NoticeSummary[]): PhaseStatement[] {
  return notices.flatMap(({ phase, sentence, synopsis, published }) => {
    if (phase === 'unknown') return [];
    const isPaused =
      phase === 'inactive' && /\bpaused?\b|\bongoing\b.*\beruption\b/i.test(synopsis);
    return [{ phase, sentence, isPaused, published }];
  });
}

/** Combines the newest level, the newest known phase and the newest notice of `volcano`. */
export function createVolcanoStatus(
  volcano: VolcanoId,
  allNotices: NoticeSummary[],
  allLevels: LevelStatement[],
): VolcanoStatus {
  const notices = allNotices.filter((notice) => notice.volcano === volcano);
  const levels = allLevels.filter((level) => level.volcano === volcano);
  const level = findNewest([...levels, ...notices].filter(({ alertLevel }) => alertLevel !== null));
  const activity = findNewest(listPhaseStatements(notices));
  // Normal means not erupting, so a return to it ends an eruption whose end notice was missed.
  const isEruptionOver =
    level?.alertLevel === 'normal' &&
    activity !== null &&
    (activity.phase !== 'inactive' || activity.isPaused) &&
    activity.published < level.published;
  return {
    volcano,
    alertLevel: level?.alertLevel ?? null,
    colorCode: level?.colorCode ?? null,
    activity: isEruptionOver ? null : activity,
    latestNotice: findNewest(notices),
  };
}
