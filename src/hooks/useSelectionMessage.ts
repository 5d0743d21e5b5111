import { useSetAtom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { describeRange } from '../services/formatting/formatFilter';
import { REGIONS } from '../services/geometry/regions';
import { suggestWiderFilter } from '../services/quakes/suggestWiderFilter';
import { isOnlineAtom } from './atoms/deviceAtoms';
import { filterAtom, sourceAtom } from './atoms/sourceAtoms';
import { useFeedRetryAction } from './queries/useFeedRetryAction';
import { useAppNavigation } from './useAppNavigation';
import { useQuakeSelection } from './useQuakeSelection';
import { useVisibleAtomValue } from './useVisibleAtomValue';

interface SelectionMessage {
  icon: LucideIcon;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Returns the props of a `StateMessage` or `Notice` for a failed or empty selection, else null. */
export function useSelectionMessage(): SelectionMessage | null {
  const navigation = useAppNavigation();
  const { state } = useQuakeSelection();
  const source = useVisibleAtomValue(sourceAtom);
  const filter = useVisibleAtomValue(filterAtom);
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  const changeFilter = useSetAtom(filterAtom);
  const retryAction = useFeedRetryAction();

  if (state === 'error') {
    const cause = isOnline ? 'USGS can’t be reached' : 'You’re offline';
    return {
      icon: CloudOff,
      title: 'Couldn’t load earthquakes',
      message: `${cause}, and no earlier data is saved on this device.`,
      action: retryAction,
    };
  }
  if (state !== 'empty') return null;

  const query = filter.query.trim();
  const subject = query === '' ? 'Nothing recorded' : `Nothing matches “${query}”`;
  const scope = `${source.label}, ${REGIONS[filter.region].label}`;
  const suggestion = suggestWiderFilter(filter, source.kind);
  return {
    icon: SearchX,
    title: 'No earthquakes found',
    message: `${subject} ${describeRange(filter.range, source.kind)} (${scope}).`,
    action: suggestion
      ? { label: suggestion.label, onPress: () => changeFilter(suggestion.changes) }
      : { label: 'Change data source', onPress: () => navigation.navigate('DataSource') },
  };
}
