import { useSetAtom } from 'jotai';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { filterAtom, sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { suggestWiderFilter } from '../../services/quakes/suggestWiderFilter';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';

/** Fewer quakes than this show no structure beneath the island. */
const MIN_DENSE_QUAKE_COUNT = 150;

/** Offers a longer time range in one tap while the selection has only a few quakes. */
export function SparseViewPrompt({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { selection, state } = useQuakeSelection();
  const source = useVisibleAtomValue(sourceAtom);
  const filter = useVisibleAtomValue(filterAtom);
  const changeFilter = useSetAtom(filterAtom);
  const suggestion = suggestWiderFilter(filter, source.kind);
  const isSparse = state === 'ready' && selection.quakeIndexes.length < MIN_DENSE_QUAKE_COUNT;
  if (!isSparse || suggestion?.changes.range === undefined) return null;

  return (
    <Pill
      text={suggestion.label}
      leading={<Icon icon={CalendarRange} color="accent" size="sm" />}
      onPress={() => changeFilter(suggestion.changes)}
      style={style}
    />
  );
}
