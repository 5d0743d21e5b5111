import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { computeStatistics } from '../../services/catalog/computeStatistics';
import { formatInteger } from '../../services/formatting/formatNumber';
import { formatMagnitude } from '../../services/formatting/formatQuake';
import { SPACING } from '../../styles/tokens';
import { TEXT_PRESETS } from '../../styles/typography';
import { AppText } from '../ui/AppText';
import { Skeleton } from '../ui/Skeleton';

/** The count, average magnitude and maximum magnitude of the current selection. */
export function StatisticsRow(): ReactElement {
  const { selection, state } = useQuakeSelection();
  const { count, averageMagnitude, maxMagnitude } = computeStatistics(selection);
  const isLoading = state === 'loading';
  const averageLabel = useIsNarrowScreen() ? 'Avg. mag.' : 'Avg. magnitude';
  const metrics = [
    { label: 'Earthquakes', value: count === 0 ? '—' : formatInteger(count) },
    { label: averageLabel, value: formatMagnitude(averageMagnitude) },
    { label: 'Strongest', value: formatMagnitude(maxMagnitude) },
  ];

  return (
    <View style={styles.row}>
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${isLoading ? 'loading' : value}`}
          style={styles.metric}
        >
          {isLoading ? (
            <Skeleton width={52} height={TEXT_PRESETS.metric.lineHeight} />
          ) : (
            <AppText preset="metric">{value}</AppText>
          )}
          <AppText preset="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  metric: { flexGrow: 1 },
});
