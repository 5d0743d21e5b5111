import { useIsFetching } from '@tanstack/react-query';
import Activity from 'lucide-react-native/icons/activity';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { monitoringDataStatusAtom } from '../../hooks/atoms/dataStatusAtoms';
import { useFeedRetryAction } from '../../hooks/queries/useFeedRetryAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { isDataUnreachable } from '../../services/quakes/getDataStatus';
import { RADII } from '../../styles/tokens';

/** Only current data shows that a swarm has ended; a cached feed can predate it. */
export function MissingSwarm(): ReactElement {
  const navigation = useAppNavigation();
  const status = useVisibleAtomValue(monitoringDataStatusAtom);
  const retryAction = useFeedRetryAction();
  const isFetching = useIsFetching({ queryKey: ['feed', 'day'] }) > 0;

  if (isDataUnreachable(status)) {
    return (
      <StateMessage
        icon={CloudOff}
        title="Couldn’t load this swarm"
        message="USGS can’t be reached right now."
        action={retryAction}
      />
    );
  }
  if (isFetching || status.state !== 'ready' || status.freshness !== 'current') {
    return <Skeleton height={220} radius={RADII.card} />;
  }
  return (
    <StateMessage
      icon={Activity}
      title="This swarm is no longer active"
      message="A swarm ends after 12 hours without a new quake."
      action={{ label: 'See recent earthquakes', onPress: () => navigation.replace('QuakeList') }}
    />
  );
}
