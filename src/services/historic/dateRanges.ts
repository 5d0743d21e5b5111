import type { QuakeCatalog } from '../../types/catalog';
import type { TimeWindow } from '../../types/filter';
import { filterQuakes } from '../catalog/filterQuakes';
import { convertFromHst, convertToHst } from '../time/hawaiiTime';

interface DateShortcut {
  label: string;
  timeWindow: TimeWindow;
}

/** Extends `timeWindow` to whole days in HST. */
export function roundToDays({ start, end }: TimeWindow): TimeWindow {
  return {
    start: convertFromHst(convertToHst(start).startOf('day')),
    end: convertFromHst(convertToHst(end).endOf('day')),
  };
}

/** Moves one bound to the day of `time`. The other bound follows if they would cross. */
export function moveDateBound(
  { start, end }: TimeWindow,
  bound: keyof TimeWindow,
  time: number,
): TimeWindow {
  if (bound === 'start') return roundToDays({ start: time, end: Math.max(time, end) });
  return roundToDays({ start: Math.min(time, start), end: time });
}

function createShortcut(label: string, firstDate: string, lastDate: string): DateShortcut {
  return {
    label,
    timeWindow: roundToDays({ start: convertFromHst(firstDate), end: convertFromHst(lastDate) }),
  };
}

const DATE_SHORTCUTS = [
  // From the collapse of Puʻuʻōʻō to the last lava in lower Puna.
  createShortcut('Kīlauea 2018', '2018-04-30', '2018-09-05'),
  createShortcut('Mauna Loa 2022', '2022-11-27', '2022-12-10'),
];

/** Returns the eruptions during which `catalog` has a quake on Hawaiʻi Island. */
export function listDateShortcuts(catalog: QuakeCatalog): DateShortcut[] {
  return DATE_SHORTCUTS.filter(
    ({ timeWindow }) => filterQuakes(catalog, { region: 'bigIsland', timeWindow }).length > 0,
  );
}
