import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertLevelBadge } from '../../../components/observatory/AlertLevelBadge';
import { AppText } from '../../../components/ui/AppText';
import { useStatusReport, useTiltReport } from '../../../hooks/queries/useObservatoryReports';
import { useNow } from '../../../hooks/useNow';
import { formatDecimal } from '../../../services/formatting/formatNumber';
import { formatAge } from '../../../services/formatting/formatTime';
import {
  describeActivity,
  findCurrentForecast,
  formatAlertLevel,
} from '../../../services/observatory/describeVolcanoStatus';
import { findForecastWindow } from '../../../services/observatory/findForecast';
import { formatTiltChange, summarizeTilt } from '../../../services/observatory/summarizeTilt';
import { SPACING } from '../../../styles/tokens';
import { ObservatoryTile } from './ObservatoryTile';
import { TiltSparkline } from './TiltSparkline';

function KilaueaTile(): ReactElement {
  const query = useStatusReport();
  const now = useNow();
  const status = query.data?.volcanoes.find(({ volcano }) => volcano === 'kilauea');
  const tileProps = { title: 'Kīlauea', section: 'status', query } as const;
  if (!query.data || !status) return <ObservatoryTile {...tileProps} />;

  const activityText = describeActivity(status) ?? 'See status';
  const forecastWindow = findForecastWindow(
    findCurrentForecast(query.data.notices, 'kilauea') ?? '',
  );
  const statement = status.activity ?? status.latestNotice;
  const sourceText = statement
    ? `HVO, ${formatAge(statement.published, now)}`
    : 'No notice is available';
  const detail = forecastWindow ? `HVO forecast: ${forecastWindow}` : sourceText;
  return (
    <ObservatoryTile
      {...tileProps}
      summary={`${formatAlertLevel(status.alertLevel)}, ${activityText}. ${detail}`}
      badge={<AlertLevelBadge alertLevel={status.alertLevel} />}
    >
      <AppText preset="heading">{activityText}</AppText>
      <AppText preset="caption" color="textSecondary" numberOfLines={3}>
        {detail}
      </AppText>
    </ObservatoryTile>
  );
}

function TiltTile(): ReactElement {
  const query = useTiltReport();
  const now = useNow();
  const summary = query.data && summarizeTilt(query.data, now);
  const tileProps = { title: 'Summit tilt', section: 'tilt', query } as const;
  if (!summary) return <ObservatoryTile {...tileProps} />;

  const { latest, dayChangeMicrorad, isStale, samples } = summary;
  const valueText = formatDecimal(latest.radialMicrorad);
  const changeText = `${dayChangeMicrorad === null ? '—' : formatTiltChange(dayChangeMicrorad)} in 24 h`;
  return (
    <ObservatoryTile
      {...tileProps}
      summary={`${valueText} microradians, ${changeText}`}
      staleTime={isStale ? latest.time : undefined}
    >
      <View>
        <View style={styles.value}>
          <AppText preset="metric">{valueText}</AppText>
          <AppText preset="caption" color="textSecondary">
            µrad
          </AppText>
        </View>
        <AppText preset="caption" color="textSecondary">
          {changeText}
        </AppText>
      </View>
      <TiltSparkline samples={samples} />
    </ObservatoryTile>
  );
}

export function ObservatoryTiles(): ReactElement {
  return (
    <View style={styles.tiles}>
      <KilaueaTile />
      <TiltTile />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
