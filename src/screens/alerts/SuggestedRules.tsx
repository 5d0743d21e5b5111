import Plus from 'lucide-react-native/icons/plus';
import { useState, useTransition, type ReactElement } from 'react';
import { AlertExplanation } from '../../components/alerts/AlertExplanation';
import { RULE_TYPE_ICONS } from '../../components/alerts/ruleTypeIcons';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useAlertRuleActions } from '../../hooks/alerts/useAlertRuleActions';
import { useSettings } from '../../hooks/useSettings';
import { describeAlertRule } from '../../services/alerts/rules/describeAlertRule';
import { DEFAULT_ALERT_REGION } from '../../services/alerts/rules/editAlertRules';
import type { AlertRule, AlertRuleDraft } from '../../types/alertRule';

const SUGGESTIONS: { draft: AlertRuleDraft; subtitle: string }[] = [
  {
    draft: { type: 'mag', minMag: 4, region: DEFAULT_ALERT_REGION },
    subtitle: 'Quakes felt widely on the island',
  },
  {
    draft: { type: 'fountain', region: DEFAULT_ALERT_REGION },
    subtitle: 'When a fountaining episode starts',
  },
  {
    draft: { type: 'lava', region: DEFAULT_ALERT_REGION },
    subtitle: 'New lava, or a volcano warning',
  },
];

/** Offers one-tap rules while there are none. After one is added, the rest stay until dismissed. */
export function SuggestedRules({ rules }: { rules: AlertRule[] }): ReactElement | null {
  const { units } = useSettings();
  const { addRule } = useAlertRuleActions();
  const [isInUse, setIsInUse] = useState(false);
  const [isSaving, startSaving] = useTransition();
  const suggestions = SUGGESTIONS.filter(({ draft }) =>
    rules.every(({ type }) => type !== draft.type),
  );
  if (suggestions.length === 0 || (rules.length > 0 && !isInUse)) return null;

  function addSuggestion(draft: AlertRuleDraft): void {
    setIsInUse(true);
    startSaving(async () => {
      await addRule(draft);
    });
  }

  return (
    <>
      {rules.length === 0 ? (
        <AlertExplanation
          title="Know when the island moves"
          text="Alerts are free and work with the app closed. Pick one below, or tap + to make your own."
        />
      ) : (
        <SectionHeader
          title="Suggested"
          action={{ label: 'Hide', onPress: () => setIsInUse(false) }}
        />
      )}
      <ListGroup>
        {suggestions.map(({ draft, subtitle }) => {
          const { title } = describeAlertRule(draft, units);
          return (
            <ListRow
              key={draft.type}
              icon={RULE_TYPE_ICONS[draft.type]}
              title={title}
              subtitle={subtitle}
              label={`Turn on: ${title}, ${subtitle}`}
              trailing={<Icon icon={Plus} color="accent" />}
              isDisabled={isSaving}
              onPress={() => addSuggestion(draft)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
