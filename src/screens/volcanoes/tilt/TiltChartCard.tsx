import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useNow } from '../../../hooks/useNow';
import { useTheme } from '../../../hooks/useTheme';
import { formatDecimal } from '../../../services/formatting/formatNumber';
import { formatAge, formatRecentTime } from '../../../services/formatting/formatTime';
import { formatTiltChange, type TiltSummary } from '../../../services/observatory/summarizeTilt';
import { SPACING } from '../../../styles/tokens';
import type { TiltSample } from '../../../types/observatory';
import { TiltCardHeader } from './TiltCardHeader';
import { TiltChart } from './TiltChart';
import { TANGENTIAL_DASH } from './TiltPlotLayers';

function LegendItem({
  text,
  color,
  dash,
}: {
  text: string;
  color: string;
  dash?: string;
}): ReactElement {
  return (
    <View style={styles.legendItem}>
      <Svg width={16} height={2}>
        <Line x2={16} y1={1} y2={1} stroke={color} strokeWidth={2} strokeDasharray={dash} />
      </Svg>
      <AppText preset="footnote" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

interface TiltChartCardProps {
  summary: TiltSummary;
  samples: TiltSample[];
  rangeControl: ReactNode;
}

/** The chart under its latest value, which becomes the touched value while a finger is down. */
export function TiltChartCard({
  summary,
  samples,
  rangeControl,
}: TiltChartCardProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const [touchedSample, setTouchedSample] = useState<TiltSample | null>(null);
  const { latest, dayChangeMicrorad, isStale } = summary;
  const sample = touchedSample ?? latest;
  const changeText =
    dayChangeMicrorad === null
      ? '24-hour change unknown'
      : `${formatTiltChange(dayChangeMicrorad)} in 24 hours`;
  return (
    <Card>
      <View>
        <TiltCardHeader rangeControl={rangeControl}>
          <AppText preset="metric">
            {formatDecimal(sample.radialMicrorad)}
            <AppText preset="caption" color="textSecondary">
              {' µrad'}
            </AppText>
          </AppText>
        </TiltCardHeader>
        <AppText preset="caption" color="textSecondary">
          <AppText preset="captionStrong">
            {touchedSample ? `Tangential ${formatDecimal(sample.tangentialMicrorad)}` : changeText}
          </AppText>
          {` · ${formatRecentTime(sample.time, now)}`}
        </AppText>
        {isStale && (
          <AppText preset="captionStrong" color="warning">
            Stale · last reading {formatAge(latest.time, now)}
          </AppText>
        )}
      </View>
      <TiltChart samples={samples} touchedSample={touchedSample} onTouchSample={setTouchedSample} />
      <View style={styles.legend}>
        <LegendItem text="Radial" color={colors.accent} />
        <LegendItem text="Tangential" color={colors.textTertiary} dash={TANGENTIAL_DASH} />
        <AppText preset="footnote" color="textTertiary" align="right" style={styles.hint}>
          Touch for values
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  hint: { flexGrow: 1 },
});
