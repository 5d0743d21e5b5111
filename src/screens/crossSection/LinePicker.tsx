import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { PillPicker } from '../../components/ui/PillPicker';
import { savedLinesAtom, sectionLineAtom, selectLineAtom } from '../../hooks/atoms/sectionAtoms';
import { PRESET_LINES } from '../../services/section/presetLines';

const selectedLineIdAtom = atom((get) => get(sectionLineAtom).id);

/** The saved lines and the presets. None is selected while the displayed line is unsaved. */
export function LinePicker(): ReactElement {
  const lines = [...useAtomValue(savedLinesAtom), ...PRESET_LINES];
  const selectedLineId = useAtomValue(selectedLineIdAtom);
  const selectLine = useSetAtom(selectLineAtom);

  function selectLineById(lineId: string): void {
    const line = lines.find(({ id }) => id === lineId);
    if (line) selectLine(line);
  }

  return (
    <PillPicker
      label="Line"
      options={lines.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedLineId}
      onChange={selectLineById}
    />
  );
}
