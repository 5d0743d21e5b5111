import { atom, useStore } from 'jotai';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createZodResolver } from '../../hooks/createZodResolver';
import { useServices } from '../../hooks/DependencyContext';
import { enqueueFeedback } from '../../services/feedback/feedbackQueue';
import { feedbackDraftSchema } from '../../services/feedback/feedbackSchemas';
import type { FeedbackDraft } from '../../types/feedback';

/** Keeps unsent text while the screen is closed. */
const draftAtom = atom<FeedbackDraft>({ category: 'idea', message: '' });

interface FeedbackForm {
  control: Control<FeedbackDraft>;
  isSubmitting: boolean;
  submitForm(): void;
}

export function useFeedbackForm(): FeedbackForm {
  const services = useServices();
  const store = useStore();
  const { control, formState, getValues, handleSubmit, reset, setError } = useForm<FeedbackDraft>({
    resolver: createZodResolver(feedbackDraftSchema),
    defaultValues: store.get(draftAtom),
  });

  useEffect(() => () => store.set(draftAtom, getValues()), [getValues, store]);

  async function saveDraft(draft: FeedbackDraft): Promise<void> {
    try {
      await enqueueFeedback(services, draft);
      reset({ category: draft.category, message: '' });
      Keyboard.dismiss();
    } catch {
      setError('message', {
        message: 'Your message couldn’t be saved. Free up storage and try again.',
      });
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void handleSubmit(saveDraft)(),
  };
}
