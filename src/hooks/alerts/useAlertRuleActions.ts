import { MAX_RULE_COUNT } from '../../services/alerts/rules/alertRuleSchema';
import { alertRulesRecord } from '../../services/alerts/rules/alertRulesRecord';
import {
  applyRuleDraft,
  createRule,
  setRuleEnabled,
  upsertRule,
} from '../../services/alerts/rules/editAlertRules';
import type { AlertRule, AlertRuleDraft } from '../../types/alertRule';
import { useServices } from '../DependencyContext';
import { useSaveRecord } from '../useSaveRecord';
import { useShowToast } from '../useShowToast';
import { useNotificationPermission } from './useNotificationPermission';

/** Each action resolves to whether it was stored, and tells the user if it was not. */
interface AlertRuleActions {
  addRule: (draft: AlertRuleDraft) => Promise<boolean>;
  editRule: (rule: AlertRule, draft: AlertRuleDraft) => Promise<boolean>;
  toggleRule: (rule: AlertRule, enabled: boolean) => Promise<boolean>;
  deleteRule: (rule: AlertRule) => Promise<boolean>;
}

export function useAlertRuleActions(): AlertRuleActions {
  const { createUuid, recordStore } = useServices();
  const { requestPermission } = useNotificationPermission();
  const saveRules = useSaveRecord(alertRulesRecord);
  const showToast = useShowToast();

  async function saveRule(rule: AlertRule): Promise<boolean> {
    if (upsertRule(recordStore.getRecord(alertRulesRecord), rule).length > MAX_RULE_COUNT) {
      showToast({ message: `You can have up to ${MAX_RULE_COUNT} alerts. Delete one first.` });
      return false;
    }
    const isSaved = await saveRules((rules) => upsertRule(rules, rule));
    if (isSaved && rule.enabled) void requestPermission();
    return isSaved;
  }

  async function deleteRule(rule: AlertRule): Promise<boolean> {
    const isSaved = await saveRules((rules) => rules.filter(({ id }) => id !== rule.id));
    const undoAction = { label: 'Undo', onPress: () => void saveRule(rule) };
    if (isSaved) showToast({ message: 'Alert deleted', action: undoAction });
    return isSaved;
  }

  return {
    addRule: (draft) => saveRule(createRule(draft, createUuid(), Date.now())),
    editRule: (rule, draft) => saveRule(applyRuleDraft(rule, draft, Date.now())),
    toggleRule: (rule, enabled) => saveRule(setRuleEnabled(rule, enabled, Date.now())),
    deleteRule,
  };
}
