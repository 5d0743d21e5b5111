import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import {
  formatEruptionDates,
  formatEruptionSize,
  formatEruptionStatus,
} from '../../services/eruptions/formatEruption';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import type { Eruption, EruptionDating } from '../../types/eruption';

const YEAR_COLUMN_WIDTH = 52;

function YearColumn({ dating }: { dating: EruptionDating }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const width = YEAR_COLUMN_WIDTH * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return (
    <View aria-hidden style={[styles.yearColumn, { width }]}>
      <AppText preset="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {dating.kind === 'radiocarbon' ? dating.yearBce : dating.start.year}
      </AppText>
      {dating.kind === 'radiocarbon' && (
        <AppText preset="label" color="textSecondary">
          BCE
        </AppText>
      )}
      <View style={[styles.line, { backgroundColor: colors.border }]} />
    </View>
  );
}

export function EruptionRow({ eruption }: { eruption: Eruption }): ReactElement {
  const { colors } = useTheme();
  const { units } = useSettings();
  const size = formatEruptionSize(eruption, units);
  const status = formatEruptionStatus(eruption);
  const statusColor = eruption.dating.kind === 'ongoing' ? 'warning' : 'textSecondary';
  return (
    <View style={styles.row}>
      <YearColumn dating={eruption.dating} />
      <Card accessible style={styles.card}>
        <AppText preset="footnote" color="textTertiary">
          {VOLCANOES[eruption.volcano].name} · {formatEruptionDates(eruption.dating)}
        </AppText>
        <AppText preset="bodyStrong">{eruption.title}</AppText>
        <AppText preset="caption" color="textSecondary">
          {eruption.summary}
        </AppText>
        {size !== null && (
          <AppText preset="footnote" color="textTertiary" style={styles.size}>
            {size}
          </AppText>
        )}
        {status !== null && (
          <View
            style={[styles.badge, { backgroundColor: applyOpacity(colors[statusColor], 0.12) }]}
          >
            <AppText preset="label" color={statusColor}>
              {status}
            </AppText>
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  yearColumn: { alignItems: 'center', paddingTop: SPACING.sm },
  line: { flex: 1, width: 2, marginTop: SPACING.sm, borderRadius: 1 },
  card: { flex: 1, gap: 2, paddingVertical: SPACING.md, marginBottom: SPACING.md },
  size: { marginTop: SPACING.xs },
  badge: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
});
