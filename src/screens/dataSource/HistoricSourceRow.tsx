import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { RadioRow } from '../../components/ui/RadioRow';
import { sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import type { HistoricSourceId } from '../../types/dataSource';

interface HistoricSourceRowProps {
  /** The source that the row selects; a row without one is an action. */
  sourceId?: HistoricSourceId;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** While paid features are locked, the row has a lock mark and opens the Paywall instead. */
export function HistoricSourceRow({ sourceId, ...rowProps }: HistoricSourceRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isUnlocked = useIsUnlocked();
  const source = useAtomValue(sourceAtom);

  if (!isUnlocked) {
    return (
      <ListRow
        {...rowProps}
        label={`${rowProps.title}, locked, ${rowProps.subtitle}`}
        trailing={<Icon icon={Lock} color="textTertiary" />}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  if (sourceId === undefined) return <ListRow {...rowProps} />;
  return <RadioRow {...rowProps} isSelected={source.id === sourceId} />;
}
