import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface DiscardGuard {
  /** True after an attempt to leave with unsaved changes. */
  isPrompting: boolean;
  cancelPrompt: () => void;
  /** Leaves without a prompt. */
  closeScreen: () => void;
}

/** Intercepts the back button, the back gesture and Android's back key while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const [state, setState] = useState<'editing' | 'prompting' | 'closing'>('editing');

  usePreventRemove(isDirty && state !== 'closing', () => setState('prompting'));

  useEffect(() => {
    if (state === 'closing') navigation.goBack();
  }, [navigation, state]);

  return {
    isPrompting: state === 'prompting',
    cancelPrompt: () => setState('editing'),
    closeScreen: () => setState('closing'),
  };
}
