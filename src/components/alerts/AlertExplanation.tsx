import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { REGION_VIEWPORTS } from '../../services/geometry/regionViewports';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RingMap } from './RingMap';

const RING_RADII_KM = [12, 27, 47];

/** An illustrated card that explains alerts, or one type of them. */
export function AlertExplanation({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Card isPadded={false}>
      <RingMap
        bbox={REGION_VIEWPORTS.bigIsland}
        center={VOLCANOES.kilauea}
        radiiKm={RING_RADII_KM}
        summary="Illustration: rings spreading from Kīlauea across Hawaiʻi Island"
      />
      <View style={styles.text}>
        <AppText preset="heading" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, padding: SPACING.lg },
});
