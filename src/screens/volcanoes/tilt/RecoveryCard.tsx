import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Meter } from '../../../components/ui/Meter';
import { formatDecimal } from '../../../services/formatting/formatNumber';
import { formatHst } from '../../../services/formatting/formatTime';
import {
  computeTiltRecovery,
  type TiltRecovery,
} from '../../../services/observatory/findTiltTrends';
import { SPACING } from '../../../styles/tokens';
import type { TiltSample } from '../../../types/observatory';

const TITLE = 'Recovered since the last deflation';

function RecoveryMeter({ deflation, regainedMicrorad, fraction }: TiltRecovery): ReactElement {
  const percentText = `${Math.round(fraction * 100)}%`;
  return (
    <View style={styles.recovery}>
      <View accessible aria-label={`${TITLE}: ${percentText}`} style={styles.titleRow}>
        <AppText preset="captionStrong" style={styles.title}>
          {TITLE}
        </AppText>
        <AppText preset="headerTitle">{percentText}</AppText>
      </View>
      <Meter fraction={fraction} color="accent" />
      <AppText preset="footnote" color="textTertiary">
        {formatDecimal(regainedMicrorad)} of the {formatDecimal(-deflation.changeMicrorad)} µrad
        lost by {formatHst(deflation.to.time, 'MMM D')}. Not a forecast.
      </AppText>
    </View>
  );
}

export function RecoveryCard({ samples }: { samples: TiltSample[] }): ReactElement {
  const recovery = useMemo(() => computeTiltRecovery(samples), [samples]);
  return (
    <Card>
      {recovery ? (
        <RecoveryMeter {...recovery} />
      ) : (
        <AppText preset="captionStrong">What tilt shows</AppText>
      )}
      <AppText preset="caption" color="textSecondary">
        The ground tilts outward as magma collects. A steep drop often comes with an eruption.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  recovery: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
