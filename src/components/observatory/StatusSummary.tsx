import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { formatAge, formatRecentTime } from '../../services/formatting/formatTime';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { findCurrentForecast } from '../../services/observatory/describeVolcanoStatus';
import { RADII, SPACING } from '../../styles/tokens';
import type { NoticeSummary, VolcanoStatus } from '../../types/observatory';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { AlertLevelBadge } from './AlertLevelBadge';
import { PhaseMeter } from './PhaseMeter';

function Quotation({ caption, text }: { caption?: string; text: string }): ReactElement {
  return (
    <View style={styles.shrinking}>
      {caption !== undefined && (
        <AppText preset="captionStrong" color="textSecondary">
          {caption}
        </AppText>
      )}
      <AppText>“{text}”</AppText>
    </View>
  );
}

/** Quotes the latest notice, and dates the phase if an earlier notice stated it. */
function Quotations({ activity, latestNotice }: VolcanoStatus): ReactElement {
  const now = useNow();
  if (!latestNotice)
    return <AppText color="textSecondary">No notice is available right now.</AppText>;
  if (!activity || activity.published === latestNotice.published) {
    return <Quotation text={latestNotice.sentence || latestNotice.title} />;
  }
  return (
    <>
      <Quotation
        caption={`As of ${formatRecentTime(activity.published, now)}`}
        text={activity.sentence}
      />
      <Quotation caption="Latest notice" text={latestNotice.sentence || latestNotice.title} />
    </>
  );
}

interface StatusSummaryProps {
  status: VolcanoStatus;
  notices: NoticeSummary[];
  /** The volcano's name by default. */
  title?: string;
}

/** A volcano's level and phase, with HVO's own words. */
export function StatusSummary({
  status,
  notices,
  title = VOLCANOES[status.volcano].name,
}: StatusSummaryProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const { volcano, alertLevel, colorCode, activity, latestNotice } = status;
  const forecast = findCurrentForecast(notices, volcano);
  const details = [
    colorCode && colorCode !== 'unassigned' && `Aviation code ${colorCode}`,
    latestNotice && `HVO, ${formatAge(latestNotice.published, now)}`,
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText preset="heading" role="heading" style={styles.shrinking}>
            {title}
          </AppText>
          <AlertLevelBadge alertLevel={alertLevel} />
        </View>
        <AppText preset="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {activity && alertLevel !== 'unassigned' && <PhaseMeter activity={activity} />}
      <Quotations {...status} />
      {forecast !== null && forecast !== latestNotice?.sentence && (
        <View style={[styles.forecast, { backgroundColor: colors.background }]}>
          <Icon icon={CalendarClock} color="textSecondary" />
          <Quotation caption="HVO’s forecast" text={forecast} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SPACING.lg },
  heading: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
  forecast: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.field,
  },
});
