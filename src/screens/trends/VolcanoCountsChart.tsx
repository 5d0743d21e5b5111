import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from '../../components/charts/ChartCard';
import { AppText } from '../../components/ui/AppText';
import { Meter } from '../../components/ui/Meter';
import type { AreaCount } from '../../services/charts/countByArea';
import { formatCount, formatInteger } from '../../services/formatting/formatNumber';
import { getSeismicAreaName } from '../../services/geometry/findSeismicArea';
import { SPACING } from '../../styles/tokens';

export function VolcanoCountsChart({ areaCounts }: { areaCounts: AreaCount[] }): ReactElement {
  const maxCount = Math.max(1, areaCounts[0].count);
  return (
    <ChartCard title="Earthquakes by volcano" subtitle="Grouped by approximate area">
      {areaCounts.map(({ areaId, count }) => (
        <View
          key={areaId}
          accessible
          aria-label={`${getSeismicAreaName(areaId)}: ${formatCount(count, 'quake')}`}
          style={styles.area}
        >
          <View style={styles.labels}>
            <AppText preset="caption">{getSeismicAreaName(areaId)}</AppText>
            <AppText preset="captionStrong">{formatInteger(count)}</AppText>
          </View>
          <Meter fraction={count / maxCount} color="data" />
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  area: { gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
