import { useAtomValue, useSetAtom } from 'jotai';
import Activity from 'lucide-react-native/icons/activity';
import Radio from 'lucide-react-native/icons/radio';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { RadioRow } from '../../components/ui/RadioRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { selectLiveSourceAtom, sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LIVE_SOURCE_IDS, LIVE_SOURCES } from '../../services/quakes/liveSources';
import type { LiveSourceId } from '../../types/dataSource';

const ROW_DETAILS = {
  all: { icon: Radio, subtitle: 'Every magnitude, updated each minute' },
  m25: { icon: Activity, subtitle: 'Magnitude 2.5 and above' },
  notable: {
    icon: Star,
    subtitle: 'Last 30 days: M3.5+ in Hawaiʻi and significant quakes worldwide',
  },
};

export function LiveSourceGroup({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const source = useAtomValue(sourceAtom);
  const selectLiveSource = useSetAtom(selectLiveSourceAtom);

  function selectSource(sourceId: LiveSourceId): void {
    selectLiveSource(sourceId);
    navigation.goBack();
  }

  return (
    <>
      <SectionHeader title="Live feeds" />
      <ListGroup>
        {LIVE_SOURCE_IDS.map((sourceId) => (
          <RadioRow
            key={sourceId}
            title={LIVE_SOURCES[sourceId].label}
            {...ROW_DETAILS[sourceId]}
            isSelected={source.id === sourceId}
            isDisabled={isDisabled}
            onPress={() => selectSource(sourceId)}
          />
        ))}
      </ListGroup>
    </>
  );
}
