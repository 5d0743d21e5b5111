import type { Eruption, EruptionFilter } from '../../types/eruption';
import { ERUPTION_PERIODS } from './eruptionPeriods';
import { isActiveDuring } from './eruptionYears';

/** A period matches every eruption that was active during it, including one that began earlier. */
export function filterEruptions(
  eruptions: Eruption[],
  { volcano, type, period }: EruptionFilter,
): Eruption[] {
  return eruptions.filter(
    (eruption) =>
      (volcano === null || eruption.volcano === volcano) &&
      (type === null || eruption.types.includes(type)) &&
      (period === null || isActiveDuring(eruption.dating, ERUPTION_PERIODS[period])),
  );
}
