import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/DependencyContext';
import type { ExportFormat } from '../../services/export/exportFormats';
import { exportSelection } from '../../services/export/exportSelection';
import { runTaskInSlices } from '../../services/scheduling/slicedTasks';
import type { QuakeSelection } from '../../types/catalog';

interface Export {
  state: 'idle' | 'writing' | 'failed';
  percent: number;
  shareSelection(selection: QuakeSelection, format: ExportFormat): Promise<void>;
}

/** Writes a file and opens the share sheet. Unmounting cancels the export. */
export function useExport(): Export {
  const { fileExchange } = useServices();
  const [state, setState] = useState<Export['state']>('idle');
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareSelection(selection: QuakeSelection, format: ExportFormat): Promise<void> {
    controllerRef.current = new AbortController();
    setPercent(0);
    setState('writing');
    try {
      const task = exportSelection(fileExchange, selection, format, (completedFraction) =>
        setPercent(Math.floor(100 * completedFraction)),
      );
      const file = await runTaskInSlices(task, controllerRef.current.signal);
      await file.openShareSheet(format.mimeType);
      setState('idle');
    } catch {
      setState('failed');
    }
  }

  return { state, percent, shareSelection };
}
