import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { isQuakeDrawable } from '../../services/scene/scenePositions';
import type { Quake } from '../../types/quake';
import type { Hypocenter, SceneSpace } from '../../types/scene';
import { selectedQuakeAtom } from '../atoms/selectionAtoms';
import { useVisibleAtomValue } from '../useVisibleAtomValue';

export interface SceneSelection {
  /** The selected quake, if this scene can draw it. */
  highlightedQuake: (Quake & Hypocenter) | null;
  /** The number of quakes in the tapped point, or null if the selection was not a tap in this scene. */
  tappedCount: number | null;
  selectPoint: (quake: Quake, quakeCount: number) => void;
  clearSelection: () => void;
}

export function useSceneSelection(space: SceneSpace): SceneSelection {
  const selectedQuake = useVisibleAtomValue(selectedQuakeAtom);
  const setSelectedQuake = useSetAtom(selectedQuakeAtom);
  const [tappedPoint, setTappedPoint] = useState<{ id: string; quakeCount: number } | null>(null);
  return {
    highlightedQuake: selectedQuake && isQuakeDrawable(selectedQuake, space) ? selectedQuake : null,
    tappedCount:
      tappedPoint && tappedPoint.id === selectedQuake?.id ? tappedPoint.quakeCount : null,
    selectPoint(quake, quakeCount) {
      setTappedPoint({ id: quake.id, quakeCount });
      setSelectedQuake(quake);
    },
    clearSelection: () => setSelectedQuake(null),
  };
}
