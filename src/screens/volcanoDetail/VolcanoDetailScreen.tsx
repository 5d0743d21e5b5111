import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { VOLCANO_IDS, VOLCANOES } from '../../services/geometry/volcanoes';
import { VolcanoDetail } from './VolcanoDetail';

export function VolcanoDetailScreen({
  route,
  navigation,
}: ScreenProps<'VolcanoDetail'>): ReactElement {
  const volcanoId = VOLCANO_IDS.find((id) => id === route.params.volcanoId);
  return (
    <Screen header={<ScreenHeader title={volcanoId ? VOLCANOES[volcanoId].name : 'Volcano'} />}>
      {volcanoId ? (
        <VolcanoDetail volcanoId={volcanoId} />
      ) : (
        <StateMessage
          icon={Mountain}
          title="Volcano not found"
          message="That link doesn’t name one of the five volcanoes that Ōlaʻi follows."
          action={{
            label: 'See all volcanoes',
            onPress: () => navigation.popTo('Tabs', { screen: 'Volcanoes' }),
          }}
        />
      )}
    </Screen>
  );
}
