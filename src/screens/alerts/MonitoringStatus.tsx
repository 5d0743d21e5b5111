import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { lastAlertCheckAtom, monitoringStateAtom } from '../../hooks/atoms/alertAtoms';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import type { MonitoringState } from '../../services/alerts/monitoring/getMonitoringState';
import { formatAge } from '../../services/formatting/formatTime';
import type { ColorName } from '../../styles/themes';
import { RADII, SPACING } from '../../styles/tokens';

const STATUSES: Record<MonitoringState, { text: string; color: ColorName }> = {
  off: { text: 'No alerts on', color: 'textTertiary' },
  pending: { text: 'Syncing', color: 'textTertiary' },
  active: { text: 'Monitoring', color: 'success' },
  unconfirmed: { text: 'Not synced', color: 'warning' },
  localOnly: { text: 'On this device', color: 'warning' },
  denied: { text: 'Logging only', color: 'warning' },
  offline: { text: 'Offline', color: 'warning' },
  stale: { text: 'Paused', color: 'warning' },
  failed: { text: 'Check failed', color: 'danger' },
};

export function MonitoringStatus(): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const { text, color } = STATUSES[useVisibleAtomValue(monitoringStateAtom)];
  const { checkedAt } = useVisibleAtomValue(lastAlertCheckAtom);
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText preset="caption" color="textSecondary" style={styles.text}>
        {checkedAt === null ? text : `${text} · checked ${formatAge(checkedAt, now)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
  text: { flexShrink: 1 },
});
