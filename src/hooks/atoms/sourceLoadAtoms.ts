import { atom } from 'jotai';
import { describeLoadError } from '../../services/historic/describeLoadError';
import { DOWNLOAD_LABEL, downloadCatalog } from '../../services/historic/downloadCatalog';
import { getProgressPercent } from '../../services/historic/getProgressPercent';
import { loadPickedFile } from '../../services/historic/loadPickedFile';
import { openHistoricSource } from '../../services/historic/openHistoricSource';
import type {
  HistoricSourceId,
  LoadFailure,
  LoadOptions,
  LoadProgress,
  LoadResult,
} from '../../types/dataSource';
import { servicesAtom } from './servicesAtom';
import { showHistoricDataAtom } from './sourceAtoms';

interface LoadSubject {
  operation: 'download' | 'import';
  name: string;
}

/** A download or an import, which has a progress card. */
export type StagedLoad = LoadSubject &
  (
    | { state: 'running'; progress: LoadProgress; cancelLoad: () => void }
    | ({ state: 'done' } & Pick<LoadResult, 'source' | 'notes'>)
  );

/** `waiting` covers the file picker and the opening of a saved catalog. */
type SourceLoad =
  { state: 'idle' } | { state: 'waiting' } | { state: 'failed'; failure: LoadFailure } | StagedLoad;

export const sourceLoadAtom = atom<SourceLoad>({ state: 'idle' });

export const isSourceLoadingAtom = atom((get) =>
  ['waiting', 'running'].includes(get(sourceLoadAtom).state),
);

/** Publishes the stages of `loadData`, and changes the source only if it succeeds. */
const runStagedLoadAtom = atom(
  null,
  async (
    _get,
    set,
    subject: LoadSubject,
    loadData: (options: LoadOptions) => Promise<LoadResult>,
  ) => {
    const controller = new AbortController();
    const { signal } = controller;
    const cancelLoad = (): void => controller.abort();
    let publishedStep = '';

    // Progress arrives for every chunk, but only a new stage or percentage is worth a render.
    function onProgress(progress: LoadProgress): void {
      const step = `${progress.stage} ${getProgressPercent(progress)}`;
      if (step === publishedStep) return;
      publishedStep = step;
      set(sourceLoadAtom, { ...subject, state: 'running', progress, cancelLoad });
    }

    onProgress({ stage: 'starting' });
    try {
      const { source, catalog, notes } = await loadData({ signal, onProgress });
      set(showHistoricDataAtom, { source, catalog });
      set(sourceLoadAtom, { ...subject, state: 'done', source, notes });
    } catch (error) {
      const failure = describeLoadError(error, subject.operation);
      set(sourceLoadAtom, signal.aborted ? { state: 'idle' } : { state: 'failed', failure });
    }
  },
);

export const downloadCatalogAtom = atom(null, (get, set) =>
  set(runStagedLoadAtom, { operation: 'download', name: DOWNLOAD_LABEL }, (options) =>
    downloadCatalog(get(servicesAtom), options),
  ),
);

export const importFileAtom = atom(null, async (get, set) => {
  const services = get(servicesAtom);
  set(sourceLoadAtom, { state: 'waiting' });
  try {
    const file = await services.fileExchange.pickFile();
    if (file === null) return set(sourceLoadAtom, { state: 'idle' });
    await set(runStagedLoadAtom, { operation: 'import', name: file.name }, (options) =>
      loadPickedFile(services, file, options),
    );
  } catch (error) {
    set(sourceLoadAtom, { state: 'failed', failure: describeLoadError(error, 'import') });
  }
});

/** Shows a catalog that is already on the device. Resolves to whether it could be opened. */
export const openSourceAtom = atom(null, async (get, set, sourceId: HistoricSourceId) => {
  set(sourceLoadAtom, { state: 'waiting' });
  try {
    set(showHistoricDataAtom, await openHistoricSource(get(servicesAtom), sourceId));
    set(sourceLoadAtom, { state: 'idle' });
    return true;
  } catch (error) {
    set(sourceLoadAtom, { state: 'failed', failure: describeLoadError(error, 'open') });
    return false;
  }
});

export const dismissLoadResultAtom = atom(null, (get, set) => {
  if (!get(isSourceLoadingAtom)) set(sourceLoadAtom, { state: 'idle' });
});
