import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RULE_TYPE_ICONS } from '../../components/alerts/ruleTypeIcons';
import { Pill } from '../../components/ui/Pill';
import type { AlertFormValues } from '../../services/alerts/rules/alertForm';
import { ALERT_RULE_TYPES } from '../../services/alerts/rules/alertRuleSchema';
import type { AlertRuleType } from '../../types/alertRule';

const TYPE_LABELS: Record<AlertRuleType, string> = {
  mag: 'Magnitude',
  depth: 'Depth',
  proximity: 'Proximity',
  swarm: 'Swarm',
  tilt: 'Tilt',
  lava: 'Lava',
  fountain: 'Fountain',
};

/** Breaks the types into two even rows on a large screen too. */
const MAX_ROW_WIDTH = 400;

export function RuleTypeField(): ReactElement {
  const { field } = useController<AlertFormValues, 'type'>({ name: 'type' });
  return (
    <View role="radiogroup" aria-label="Alert type" style={styles.pills}>
      {ALERT_RULE_TYPES.map((type) => (
        <Pill
          key={type}
          text={TYPE_LABELS[type]}
          icon={RULE_TYPE_ICONS[type]}
          isSelected={type === field.value}
          onPress={() => field.onChange(type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: MAX_ROW_WIDTH, columnGap: 6 },
});
