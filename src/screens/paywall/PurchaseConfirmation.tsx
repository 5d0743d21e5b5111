import Box from 'lucide-react-native/icons/box';
import Earth from 'lucide-react-native/icons/earth';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RedundantSubscriptionNotice } from '../../components/billing/RedundantSubscriptionNotice';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useNow } from '../../hooks/useNow';
import { describeExpiry, PLAN_NAMES } from '../../services/billing/describePlan';
import type { ActivePlan } from '../../types/billing';

const PAID_FEATURES = [
  { icon: Box, title: '3D Cloud and Spin View', subtitle: 'Orbit the quakes under the island' },
  { icon: Layers, title: 'Cross-Section', subtitle: 'Slice through the volcanoes' },
  { icon: Earth, title: 'Globe', subtitle: 'Quakes worldwide, with their depths' },
  { icon: FolderOpen, title: 'Historic data', subtitle: 'Past quakes and your own files' },
];

export function PurchaseConfirmation({ activePlan }: { activePlan: ActivePlan }): ReactElement {
  const now = useNow();
  return (
    <ScrollContent>
      <View aria-live="polite">
        <StateMessage
          icon={LockOpen}
          title="Mahalo! Everything is unlocked"
          message={`${PLAN_NAMES[activePlan.planId]} · ${describeExpiry(activePlan, now)}`}
        />
      </View>
      <RedundantSubscriptionNotice />
      <ListGroup>
        {PAID_FEATURES.map((feature) => (
          <ListRow key={feature.title} iconColor="textSecondary" {...feature} />
        ))}
      </ListGroup>
    </ScrollContent>
  );
}
