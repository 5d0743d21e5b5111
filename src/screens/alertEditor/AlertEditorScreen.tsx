import { useStore } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useAlertRuleActions } from '../../hooks/alerts/useAlertRuleActions';
import { alertRulesAtom } from '../../hooks/atoms/alertAtoms';
import { createZodResolver } from '../../hooks/createZodResolver';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useShowToast } from '../../hooks/useShowToast';
import {
  createAlertFormSchema,
  createFormValues,
  createRuleDraft,
  type AlertFormValues,
} from '../../services/alerts/rules/alertForm';
import { CriteriaFields } from './CriteriaFields';
import { DiscardPrompt } from './DiscardPrompt';
import { MatchEstimate } from './MatchEstimate';
import { QuietHoursFields } from './QuietHoursFields';
import { RadiusMap } from './RadiusMap';
import { RegionField } from './RegionField';
import { RuleTypeField } from './RuleTypeField';
import { useDiscardGuard } from './useDiscardGuard';

export function AlertEditorScreen({ route }: ScreenProps<'AlertEditor'>): ReactElement {
  const store = useStore();
  const settings = useSettings();
  const showToast = useShowToast();
  const { addRule, editRule, deleteRule } = useAlertRuleActions();
  // Read once, so that the screen does not change while it closes after a deletion.
  const [rule] = useState(() =>
    store.get(alertRulesAtom).find(({ id }) => id === route.params?.ruleId),
  );
  const form = useForm<AlertFormValues>({
    defaultValues: createFormValues(rule, settings.units),
    resolver: createZodResolver(createAlertFormSchema(settings)),
    mode: 'onTouched',
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values: AlertFormValues): Promise<void> {
    const draft = createRuleDraft(values, settings.units, rule);
    const isSaved = await (rule ? editRule(rule, draft) : addRule(draft));
    if (isSaved) guard.closeScreen();
  }

  /** The invalid field shows its own error, but it can be scrolled out of view. */
  function reportErrors(errors: FieldErrors<AlertFormValues>): void {
    showToast({ message: `Not saved. ${Object.values(errors)[0]?.message}.` });
  }

  async function deleteAndClose(): Promise<void> {
    if (rule && (await deleteRule(rule))) guard.closeScreen();
  }

  const deleteButton = rule && (
    <IconButton icon={Trash} label="Delete alert" onPress={deleteAndClose} />
  );
  const footer = guard.isPrompting ? (
    <DiscardPrompt onDiscard={guard.closeScreen} onCancel={guard.cancelPrompt} />
  ) : (
    <Button
      label="Save alert"
      isBusy={form.formState.isSubmitting}
      onPress={() => void form.handleSubmit(saveValues, reportErrors)()}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={rule ? 'Edit alert' : 'New alert'} action={deleteButton} />}
        footer={footer}
      >
        <ScrollContent>
          <RuleTypeField />
          <CriteriaFields />
          <MatchEstimate />
          <RadiusMap />
          <RegionField />
          <QuietHoursFields />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
