import Layers from 'lucide-react-native/icons/layers';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { DotGuideRow, GestureGuideRow } from './guideRows';

export function GlobeGuideSheet(): ReactElement {
  return (
    <Sheet title="Inside the Earth">
      <ListGroup>
        <GestureGuideRow />
        <DotGuideRow />
        <ListRow
          icon={MoveVertical}
          iconColor="textSecondary"
          title="Depth exaggeration"
          subtitle="1× is true scale. Higher settings pull deep quakes inward. The deepest are stretched a little less, so none passes the Earth’s center."
        />
        <ListRow
          icon={Layers}
          iconColor="textSecondary"
          title="What to look for"
          subtitle="Under Tonga, Japan and South America, quakes trace ocean plates as they sink. Turn one to the globe’s edge to see it from the side."
        />
      </ListGroup>
    </Sheet>
  );
}
