import { useSetAtom } from 'jotai';
import { selectLineAtom } from '../../hooks/atoms/sectionAtoms';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useShowToast } from '../../hooks/useShowToast';
import { DEFAULT_LINE } from '../../services/section/presetLines';
import { savedLinesRecord } from '../../services/section/savedLinesRecord';
import type { CrossSectionLine } from '../../types/section';

/** Each action resolves to whether the change was stored. */
interface SavedLineActions {
  /** Replaces the saved line with the same id, if any, and displays `line`. */
  saveLine(line: CrossSectionLine): Promise<boolean>;
  deleteLine(line: CrossSectionLine): Promise<boolean>;
}

export function useSavedLineActions(): SavedLineActions {
  const saveLines = useSaveRecord(savedLinesRecord);
  const selectLine = useSetAtom(selectLineAtom);
  const showToast = useShowToast();

  async function saveLine(line: CrossSectionLine): Promise<boolean> {
    const isStored = await saveLines((lines) => [
      line,
      ...lines.filter(({ id }) => id !== line.id),
    ]);
    if (isStored) selectLine(line);
    return isStored;
  }

  async function deleteLine(line: CrossSectionLine): Promise<boolean> {
    const isStored = await saveLines((lines) => lines.filter(({ id }) => id !== line.id));
    if (!isStored) return false;
    selectLine(DEFAULT_LINE);
    showToast({
      message: `Deleted “${line.name}”.`,
      action: { label: 'Undo', onPress: () => void saveLine(line) },
    });
    return true;
  }

  return { saveLine, deleteLine };
}
