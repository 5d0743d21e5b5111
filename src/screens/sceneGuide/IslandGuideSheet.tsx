import Layers from 'lucide-react-native/icons/layers';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useSettings } from '../../hooks/useSettings';
import { formatDistance } from '../../services/formatting/formatDistance';
import { ISLAND_EXAGGERATION } from '../../services/scene/scenePositions';
import { DotGuideRow, GestureGuideRow } from './guideRows';

export function IslandGuideSheet(): ReactElement {
  const { units } = useSettings();
  return (
    <Sheet title="Beneath the island">
      <ListGroup>
        <GestureGuideRow />
        <DotGuideRow />
        <ListRow
          icon={MoveVertical}
          iconColor="textSecondary"
          title="The view is stretched"
          subtitle={`Heights and depths are drawn ${ISLAND_EXAGGERATION} times their true size. The rings mark depth below sea level.`}
        />
        <ListRow
          icon={Layers}
          iconColor="textSecondary"
          title="What to look for"
          subtitle={`Shallow quakes gather under Kīlauea’s summit and rift zones. Its south flank slips about ${formatDistance(8, units)} down, and the Pāhala swarm lies in the mantle, about ${formatDistance(33, units)} down.`}
        />
      </ListGroup>
    </Sheet>
  );
}
