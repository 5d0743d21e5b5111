import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ACTIVE_PHASE_LABELS } from '../../services/observatory/describeVolcanoStatus';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../styles/tokens';
import type { PhaseStatement } from '../../types/observatory';
import { AppText } from '../ui/AppText';

const STEPS = [
  { phase: 'inactive', color: 'text' },
  { phase: 'lavaActive', color: 'data' },
  { phase: 'fountaining', color: 'danger' },
] as const;

export function PhaseMeter({ activity }: { activity: PhaseStatement }): ReactElement {
  const { colors } = useTheme();
  const labels = {
    ...ACTIVE_PHASE_LABELS,
    inactive: activity.isPaused ? 'Paused' : 'Not erupting',
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Activity: ${labels[activity.phase]}`}
      style={styles.meter}
    >
      {STEPS.map(({ phase, color }) => {
        const isCurrent = phase === activity.phase;
        return (
          <View key={phase} style={styles.step}>
            <View style={[styles.bar, { backgroundColor: colors[isCurrent ? color : 'border'] }]} />
            <AppText
              preset={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'text' : 'textTertiary'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {labels[phase]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, gap: SPACING.xs },
  bar: { height: 6, borderRadius: 3 },
});
