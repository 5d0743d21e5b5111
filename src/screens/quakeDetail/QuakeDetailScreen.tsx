import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { QuakeRowSkeleton } from '../../components/quakes/QuakeRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { RADII } from '../../styles/tokens';
import { QuakeDetail } from './QuakeDetail';
import { useQuakeLookup } from './useQuakeLookup';

export function QuakeDetailScreen({ route, navigation }: ScreenProps<'QuakeDetail'>): ReactElement {
  const lookup = useQuakeLookup(route.params.quakeId);
  if (lookup.state === 'ready') {
    return <QuakeDetail quake={lookup.quake} isWithdrawn={lookup.isWithdrawn} />;
  }

  return (
    <Screen header={<ScreenHeader title="Earthquake" />}>
      <ScrollContent>
        {lookup.state === 'loading' && (
          <>
            <Skeleton height={150} radius={RADII.card} />
            <QuakeRowSkeleton />
            <Skeleton height={240} radius={RADII.card} />
          </>
        )}
        {lookup.state === 'error' && (
          <StateMessage
            icon={CloudOff}
            title="Couldn’t load this earthquake"
            message="It isn’t saved on this device, and USGS can’t be reached."
            action={{ label: 'Try again', onPress: lookup.retryLookup }}
          />
        )}
        {lookup.state === 'missing' && (
          <StateMessage
            icon={SearchX}
            title="USGS doesn’t list this earthquake"
            message="Automatic reports are sometimes withdrawn after a seismologist reviews them."
            action={{
              label: 'See recent earthquakes',
              onPress: () => navigation.replace('QuakeList'),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
