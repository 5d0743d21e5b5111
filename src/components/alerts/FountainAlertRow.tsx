import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { useTransition, type ReactElement } from 'react';
import { useAlertRuleActions } from '../../hooks/alerts/useAlertRuleActions';
import { alertRulesAtom, monitoringStateAtom } from '../../hooks/atoms/alertAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DEFAULT_ALERT_REGION } from '../../services/alerts/rules/editAlertRules';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** Turns on a fountain alert in one tap, and afterwards leads to the Alerts tab. */
export function FountainAlertRow(): ReactElement {
  const navigation = useAppNavigation();
  const rules = useAtomValue(alertRulesAtom).filter(({ type }) => type === 'fountain');
  const isDenied = useAtomValue(monitoringStateAtom) === 'denied';
  const { addRule, toggleRule } = useAlertRuleActions();
  const [isSaving, startSaving] = useTransition();

  async function enableAlert(): Promise<void> {
    if (rules.length > 0) await toggleRule(rules[0], true);
    else await addRule({ type: 'fountain', region: DEFAULT_ALERT_REGION });
  }

  if (!rules.some(({ enabled }) => enabled)) {
    return (
      <ListRow
        icon={BellPlus}
        title="Alert me to lava fountains"
        subtitle="Usually 20–30 minutes after they start. A tilt alert takes about 2 hours."
        trailing={<Icon icon={Plus} color="accent" />}
        isDisabled={isSaving}
        onPress={() => startSaving(enableAlert)}
      />
    );
  }
  return (
    <ListRow
      icon={isDenied ? BellOff : BellRing}
      iconColor={isDenied ? 'warning' : 'success'}
      title={isDenied ? 'Notifications off' : 'Fountain alert is on'}
      subtitle={
        isDenied ? 'Your fountain alert is saved, but can’t notify you' : 'Edit it in Alerts'
      }
      onPress={() => navigation.popTo('Tabs', { screen: 'Alerts' })}
    />
  );
}
