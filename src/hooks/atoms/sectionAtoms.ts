import { atom } from 'jotai';
import { DEFAULT_LINE } from '../../services/section/presetLines';
import { savedLinesRecord } from '../../services/section/savedLinesRecord';
import type { CrossSectionLine } from '../../types/section';
import { createRecordAtom } from './createRecordAtom';

export const savedLinesAtom = createRecordAtom(savedLinesRecord);

/** The displayed line, including changes that are not saved. */
export const sectionLineAtom = atom(DEFAULT_LINE);

/** The line that the map is fitted to. It lags behind a drag, so that the map holds still. */
export const framedLineAtom = atom(DEFAULT_LINE);

export const selectLineAtom = atom(null, (_get, set, line: CrossSectionLine) => {
  set(sectionLineAtom, line);
  set(framedLineAtom, line);
});
