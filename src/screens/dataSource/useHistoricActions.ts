import { useStore } from 'jotai';
import { deleteSavedSourceAtom } from '../../hooks/atoms/historicAtoms';
import { sourceAtom } from '../../hooks/atoms/sourceAtoms';
import {
  dismissLoadResultAtom,
  downloadCatalogAtom,
  importFileAtom,
  openSourceAtom,
  sourceLoadAtom,
} from '../../hooks/atoms/sourceLoadAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useShowToast } from '../../hooks/useShowToast';
import type { HistoricSourceId, SavedSourceId } from '../../types/dataSource';

interface HistoricActions {
  openSource(sourceId: HistoricSourceId): Promise<void>;
  downloadCatalog(): Promise<void>;
  importFile(): Promise<void>;
  deleteSource(sourceId: SavedSourceId): Promise<void>;
}

/** No action rejects; each shows its own failure. */
export function useHistoricActions(): HistoricActions {
  const store = useStore();
  const navigation = useAppNavigation();
  const showToast = useShowToast();

  /** A load continues after the user leaves Data Source, and must not end unnoticed. */
  function announceResult(): void {
    if (navigation.isFocused()) return;
    const load = store.get(sourceLoadAtom);
    const action = { label: 'Details', onPress: () => navigation.navigate('DataSource') };
    if (load.state === 'done') showToast({ message: `Now showing ${load.name}`, action });
    if (load.state === 'failed') showToast({ message: load.failure.title, action });
  }

  return {
    async openSource(sourceId) {
      const isOpen =
        store.get(sourceAtom).id === sourceId || (await store.set(openSourceAtom, sourceId));
      if (isOpen && navigation.isFocused()) navigation.goBack();
    },
    downloadCatalog: () => store.set(downloadCatalogAtom).then(announceResult),
    importFile: () => store.set(importFileAtom).then(announceResult),
    deleteSource(sourceId) {
      store.set(dismissLoadResultAtom);
      return store.set(deleteSavedSourceAtom, sourceId);
    },
  };
}
