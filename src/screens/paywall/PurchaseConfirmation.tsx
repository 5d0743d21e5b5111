import Box from 'lucide-react-native/icons/box';
import Earth from 'lucide-react-native/icons/earth';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RedundantSubscriptionNotice } from '../../components/billing/RedundantSubscriptionNotice';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { describeExpiry, PLAN_NAMES } from '../../services/billing/describePlan';
import { SPACING } from '../../styles/tokens';
import type { ActivePlan } from '../../types/billing';
import { IslandIllustration } from './IslandIllustration';

const CONFIRMATION = 'Everything is unlocked.';

const PAID_FEATURES = [
  { icon: Box, title: '3D Cloud and Spin View', subtitle: 'Orbit the quakes under the island' },
  { icon: Layers, title: 'Cross-Section', subtitle: 'Slice through the volcanoes' },
  { icon: Earth, title: 'Globe', subtitle: 'Quakes worldwide, with their depths' },
  { icon: FolderOpen, title: 'Historic data', subtitle: 'Past quakes and your own files' },
];

export function PurchaseConfirmation({ activePlan }: { activePlan: ActivePlan }): ReactElement {
  const now = useNow();
  useAnnouncement(CONFIRMATION);
  return (
    <ScrollContent>
      <View style={styles.illustration}>
        <IslandIllustration />
      </View>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <AppText preset="title" align="center">
          Mahalo!
        </AppText>
        <AppText align="center">{CONFIRMATION}</AppText>
        <AppText preset="caption" color="textSecondary" align="center">
          {PLAN_NAMES[activePlan.planId]} · {describeExpiry(activePlan, now)}
        </AppText>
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

const styles = StyleSheet.create({
  illustration: { flex: 1, minHeight: 100, maxHeight: 400 },
  message: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
