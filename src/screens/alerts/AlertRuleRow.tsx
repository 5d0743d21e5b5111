import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RULE_TYPE_ICONS } from '../../components/alerts/ruleTypeIcons';
import { ListRow } from '../../components/ui/ListRow';
import { Toggle } from '../../components/ui/Toggle';
import { useAlertRuleActions } from '../../hooks/alerts/useAlertRuleActions';
import { lastAlertCheckAtom } from '../../hooks/atoms/alertAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { describeAlertRule } from '../../services/alerts/rules/describeAlertRule';
import { RULE_SOURCES } from '../../services/alerts/triggers/alertSources';
import { SPACING } from '../../styles/tokens';
import type { AlertSource } from '../../types/alertEvent';
import type { AlertRule } from '../../types/alertRule';

const STALE_REASONS: Record<AlertSource, string> = {
  quakes: 'no current quake data',
  tilt: 'no current tilt data',
  notices: 'no current HVO notices',
};

/** Returns why an enabled rule cannot fire now, or null. */
function usePauseReason({ enabled, type }: AlertRule): string | null {
  const { homePoint } = useSettings();
  const { staleSources } = useVisibleAtomValue(lastAlertCheckAtom);
  if (!enabled) return null;
  if (type === 'proximity' && homePoint === null) return 'no home point';
  return staleSources.includes(RULE_SOURCES[type]) ? STALE_REASONS[RULE_SOURCES[type]] : null;
}

export function AlertRuleRow({ rule }: { rule: AlertRule }): ReactElement {
  const navigation = useAppNavigation();
  const { toggleRule } = useAlertRuleActions();
  const { title, subtitle } = describeAlertRule(rule, useSettings().units);
  const pauseReason = usePauseReason(rule);
  // The toggle is beside the pressable row, because a screen reader cannot reach a nested control.
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <ListRow
          icon={RULE_TYPE_ICONS[rule.type]}
          iconColor={pauseReason === null ? 'accent' : 'warning'}
          title={title}
          subtitle={pauseReason === null ? subtitle : `Alert paused · ${pauseReason}`}
          trailing={null}
          onPress={() => navigation.navigate('AlertEditor', { ruleId: rule.id })}
        />
      </View>
      <Toggle
        label={title}
        value={rule.enabled}
        onChange={(enabled) => void toggleRule(rule, enabled)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  description: { flex: 1 },
});
