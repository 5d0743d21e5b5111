import { atom } from 'jotai';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { TintedCard } from '../../components/ui/TintedCard';
import { sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { swarmsAtom } from '../../hooks/atoms/swarmAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { describeSwarm } from '../../services/quakes/describeSwarm';

/** Under historic statistics, a current swarm would read as part of that history. */
const displayedSwarmsAtom = atom((get) => (get(sourceAtom).kind === 'live' ? get(swarmsAtom) : []));

export function SwarmBanners(): ReactElement[] {
  const navigation = useAppNavigation();
  return useVisibleAtomValue(displayedSwarmsAtom).map((swarm) => {
    const { title, summary } = describeSwarm(swarm);
    return (
      <TintedCard key={swarm.id} tone="warning">
        <ListRow
          icon={Activity}
          iconColor="warning"
          title={title}
          subtitle={summary}
          onPress={() => navigation.navigate('Swarm', { swarmId: swarm.id })}
        />
      </TintedCard>
    );
  });
}
