import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Columns } from '../../components/ui/Columns';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TabHeader } from '../../components/ui/TabHeader';
import { alertLogAtom, alertRulesAtom } from '../../hooks/atoms/alertAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { SPACING } from '../../styles/tokens';
import { AlertLog } from './AlertLog';
import { AlertMap } from './AlertMap';
import { AlertRuleRow } from './AlertRuleRow';
import { MonitoringNotice } from './MonitoringNotice';
import { MonitoringStatus } from './MonitoringStatus';
import { SuggestedRules } from './SuggestedRules';

export function AlertsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isLargeScreen = useIsLargeScreen();
  const rules = useVisibleAtomValue(alertRulesAtom);
  const log = useVisibleAtomValue(alertLogAtom);
  const hasLogSection = rules.length > 0 || log.length > 0;

  const addButton = (
    <IconButton
      icon={Plus}
      label="Add alert"
      isAccented
      onPress={() => navigation.navigate('AlertEditor')}
    />
  );
  const ruleSection = (
    <>
      {isLargeScreen && hasLogSection && <SectionHeader title="Your alerts" />}
      <MonitoringNotice />
      {rules.length > 0 && (
        <ListGroup>
          {rules.map((rule) => (
            <AlertRuleRow key={rule.id} rule={rule} />
          ))}
        </ListGroup>
      )}
      <SuggestedRules rules={rules} />
    </>
  );

  return (
    <Screen
      header={<TabHeader title="Alerts" subtitle={<MonitoringStatus />} action={addButton} />}
    >
      <ScrollContent isFullWidth={hasLogSection}>
        <Columns
          first={ruleSection}
          second={
            <>
              {hasLogSection && <AlertLog log={log} />}
              <AppText preset="footnote" color="textTertiary" align="center" style={styles.note}>
                This is not an early-warning service: alerts follow USGS reports by a few minutes.
                In an emergency, follow Hawaiʻi County Civil Defense.
              </AppText>
            </>
          }
        />
        {isLargeScreen && hasLogSection && <AlertMap rules={rules} log={log} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg },
});
