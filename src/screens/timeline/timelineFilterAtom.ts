import { atomWithReset } from 'jotai/utils';
import type { EruptionFilter } from '../../types/eruption';

/** Shared by the timeline and its filter sheet. The volcano is a route parameter instead. */
export const timelineFilterAtom = atomWithReset<Omit<EruptionFilter, 'volcano'>>({
  type: null,
  period: null,
});
