import { useCallback } from 'react';
import type { RecordDefinition } from '../types/storage';
import { useServices } from './DependencyContext';
import { useShowToast } from './useShowToast';

/** The returned function updates the record, tells the user if that fails, and resolves to its success. */
export function useSaveRecord<Value>(
  definition: RecordDefinition<Value>,
): (computeValue: (currentValue: Value) => Value) => Promise<boolean> {
  const { recordStore } = useServices();
  const showToast = useShowToast();
  return useCallback(
    async (computeValue) => {
      try {
        await recordStore.updateRecord(definition, computeValue);
        return true;
      } catch {
        showToast({ message: 'That change couldn’t be saved. Free up storage and try again.' });
        return false;
      }
    },
    [definition, recordStore, showToast],
  );
}
