import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { estimateIntensity } from '../../services/quakes/estimateIntensity';
import { INTENSITY_COLORS } from '../../styles/intensityScale';
import { SPACING } from '../../styles/tokens';
import type { Quake } from '../../types/quake';

/** Modified Mercalli intensities I to X. */
const INTENSITY_LEVELS = [
  { name: 'Not felt (I)', effects: 'Almost nobody notices it.' },
  { name: 'Weak (II)', effects: 'A few people at rest may feel it.' },
  { name: 'Weak (III)', effects: 'Indoors it can feel like a passing truck.' },
  { name: 'Light (IV)', effects: 'Many people feel it. Dishes and windows rattle.' },
  { name: 'Moderate (V)', effects: 'Most people feel it. Small objects may fall.' },
  { name: 'Strong (VI)', effects: 'Everyone feels it. Slight damage is possible.' },
  { name: 'Very strong (VII)', effects: 'Standing is hard. Weaker buildings can be damaged.' },
  { name: 'Severe (VIII)', effects: 'Ordinary buildings can be badly damaged.' },
  { name: 'Violent (IX)', effects: 'Buildings can shift off their foundations.' },
  { name: 'Extreme (X)', effects: 'Many buildings can be destroyed.' },
];

export function ShakingEstimate({ quake }: { quake: Quake }): ReactElement | null {
  const { colors } = useTheme();
  const { homePoint } = useSettings();
  const intensity = homePoint && estimateIntensity(quake, homePoint);
  if (intensity === null) return null;

  const levelIndex = Math.round(intensity) - 1;
  const { name, effects } = INTENSITY_LEVELS[levelIndex];
  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleRow}>
        <AppText preset="caption" color="textSecondary">
          Estimated shaking at home
        </AppText>
        <AppText preset="bodyStrong">{name}</AppText>
      </View>
      <View style={styles.scale}>
        {INTENSITY_COLORS.map((color, index) => (
          <View
            key={color}
            style={[styles.step, { backgroundColor: index <= levelIndex ? color : colors.border }]}
          />
        ))}
      </View>
      <AppText preset="caption" color="textSecondary">
        {effects} This is a rough estimate; soft ground shakes more.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  scale: { flexDirection: 'row', gap: 3 },
  step: { flex: 1, height: 8, borderRadius: 4 },
});
