import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import {
  bundledSourceAtom,
  savedDownloadAtom,
  savedFileAtom,
} from '../../hooks/atoms/historicAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import { describeCoverage } from '../../services/historic/describeCoverage';
import { MAX_FILE_MEGABYTES } from '../../services/import/importQuakeFile';
import { HistoricSourceRow } from './HistoricSourceRow';
import { SavedSourceRow } from './SavedSourceRow';
import { useHistoricActions } from './useHistoricActions';

const FILE_LIMITS = `.json or .geojson, up to ${MAX_FILE_MEGABYTES}\u00A0MB`;

export function HistoricSourceGroup({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const isUnlocked = useIsUnlocked();
  const bundledSource = useAtomValue(bundledSourceAtom);
  const savedDownload = useAtomValue(savedDownloadAtom);
  const savedFile = useAtomValue(savedFileAtom);
  const { openSource, downloadCatalog, importFile, deleteSource } = useHistoricActions();
  const unlockAction = { label: 'Unlock', onPress: () => navigation.navigate('Paywall') };

  return (
    <>
      <SectionHeader title="Historic" action={isUnlocked ? undefined : unlockAction} />
      <ListGroup>
        <HistoricSourceRow
          sourceId="bundled"
          icon={History}
          title="Bundled since 1900"
          subtitle={
            bundledSource ? `${describeCoverage(bundledSource)} · Works offline` : 'Works offline'
          }
          isDisabled={isDisabled}
          onPress={() => openSource('bundled')}
        />
        {savedDownload ? (
          <SavedSourceRow
            source={savedDownload.source}
            icon={Download}
            isDisabled={isDisabled}
            onPress={() => openSource('download')}
            onRefresh={isUnlocked ? downloadCatalog : undefined}
            onDelete={() => deleteSource('download')}
          />
        ) : (
          <HistoricSourceRow
            sourceId="download"
            icon={Download}
            title="Download larger file"
            subtitle="Every recorded quake in Hawaiʻi. Saved on this device after the first time"
            isDisabled={isDisabled}
            onPress={downloadCatalog}
          />
        )}
        {savedFile && (
          <SavedSourceRow
            source={savedFile.source}
            icon={FileText}
            isDisabled={isDisabled}
            onPress={() => openSource('file')}
            onDelete={() => deleteSource('file')}
          />
        )}
        <HistoricSourceRow
          icon={FolderOpen}
          title="Load from file"
          subtitle={savedFile ? `${FILE_LIMITS}. Replaces the file above` : FILE_LIMITS}
          isDisabled={isDisabled}
          onPress={importFile}
        />
      </ListGroup>
    </>
  );
}
