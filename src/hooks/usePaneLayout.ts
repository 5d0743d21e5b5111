import { atom, useAtomValue, useStore } from 'jotai';
import { createDefaultLayout, paneLayoutRecord } from '../services/panes/paneLayout';
import type { PaneLayout } from '../types/panes';
import { createRecordAtom } from './atoms/createRecordAtom';
import { isUnlockedAtom } from './atoms/entitlementAtoms';
import { useSaveRecord } from './useSaveRecord';

const storedLayoutAtom = createRecordAtom(paneLayoutRecord);

const paneLayoutAtom = atom(
  (get) => get(storedLayoutAtom) ?? createDefaultLayout(get(isUnlockedAtom)),
);

export function usePaneLayout(): PaneLayout {
  return useAtomValue(paneLayoutAtom);
}

/** The returned function resolves to whether the changes were stored. */
export function useSavePaneLayout(): (changes: Partial<PaneLayout>) => Promise<boolean> {
  const store = useStore();
  const saveRecord = useSaveRecord(paneLayoutRecord);
  return (changes) => saveRecord(() => ({ ...store.get(paneLayoutAtom), ...changes }));
}
