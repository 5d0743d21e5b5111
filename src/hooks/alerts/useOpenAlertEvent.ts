import type { AlertEvent } from '../../types/alertEvent';
import { useAppNavigation } from '../useAppNavigation';

/** The returned function opens the quake, swarm, tilt chart or volcano of an event. */
export function useOpenAlertEvent(): (event: AlertEvent) => void {
  const navigation = useAppNavigation();
  return ({ kind, subjectIds: [subjectId], volcanoId }) => {
    if (kind === 'quake') navigation.navigate('QuakeDetail', { quakeId: subjectId });
    if (kind === 'swarm') navigation.navigate('Swarm', { swarmId: subjectId });
    if (kind === 'tilt') {
      navigation.popTo('Tabs', { screen: 'Volcanoes', params: { section: 'tilt' } });
    }
    if (volcanoId) navigation.navigate('VolcanoDetail', { volcanoId });
  };
}
