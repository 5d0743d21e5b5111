import { useAtomValue } from 'jotai';
import { settingsRecord } from '../services/storage/settingsRecord';
import type { Settings } from '../types/settings';
import { settingsAtom } from './atoms/settingsAtom';
import { useSaveRecord } from './useSaveRecord';

export function useSettings(): Settings {
  return useAtomValue(settingsAtom);
}

/** The returned function resolves to whether the changes were stored. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const saveRecord = useSaveRecord(settingsRecord);
  return (changes) => saveRecord((settings) => ({ ...settings, ...changes }));
}
