import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { buildPointCloud, MAX_UNGROUPED_COUNT } from '../../services/scene/buildPointCloud';
import type { QuakeColumns, SceneQuakes, SceneSpace } from '../../types/scene';
import { useServices } from '../DependencyContext';
import { useQuakeSelection } from '../useQuakeSelection';

/** A worklet receives a typed array's whole backing buffer, which can be an entire catalog file. */
function copyColumns({ times, lats, lons, depthsKm, magnitudes }: QuakeColumns): QuakeColumns {
  return {
    times: times.slice(),
    lats: lats.slice(),
    lons: lons.slice(),
    depthsKm: depthsKm.slice(),
    magnitudes: magnitudes.slice(),
  };
}

/**
 * Returns the point cloud of the selection, or null until there is one. A large selection is built
 * on the worklet runtime, and the previous result stays on screen meanwhile.
 */
export function useSceneQuakes({ bbox }: SceneSpace): SceneQuakes | null {
  const { runWorklet } = useServices();
  const { showBoundary } = useErrorBoundary();
  const { selection, state } = useQuakeSelection();
  const { catalog, quakeIndexes } = selection;
  const isLarge = quakeIndexes.length > MAX_UNGROUPED_COUNT;

  const smallResult = useMemo(() => {
    if (isLarge || state === 'loading') return null;
    return { catalog, pointCloud: buildPointCloud(catalog, quakeIndexes, bbox) };
  }, [isLarge, state, catalog, quakeIndexes, bbox]);
  const [latestResult, setLatestResult] = useState(smallResult);
  if (!isLarge && latestResult !== smallResult) setLatestResult(smallResult);

  useEffect(() => {
    if (!isLarge) return;
    let isStale = false;
    runWorklet(buildPointCloud, copyColumns(catalog), quakeIndexes.slice(), bbox).then(
      (pointCloud) => {
        if (!isStale) setLatestResult({ catalog, pointCloud });
      },
      showBoundary,
    );
    return () => {
      isStale = true;
    };
  }, [isLarge, catalog, quakeIndexes, bbox, runWorklet, showBoundary]);

  return latestResult;
}
