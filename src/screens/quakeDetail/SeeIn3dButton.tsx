import { useSetAtom } from 'jotai';
import Box from 'lucide-react-native/icons/box';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isQuakeDrawable } from '../../services/scene/scenePositions';
import { ISLAND_SPACE } from '../../services/scene/sceneSpaces';
import type { Quake } from '../../types/quake';

/** Absent for a quake of unknown depth, which has no position in a scene. */
export function SeeIn3dButton({ quake }: { quake: Quake }): ReactElement | null {
  const navigation = useAppNavigation();
  const setSelectedQuake = useSetAtom(selectedQuakeAtom);
  if (quake.depthKm === null) return null;

  function openScene(): void {
    setSelectedQuake(quake);
    const routeName = isQuakeDrawable(quake, ISLAND_SPACE) ? 'Cloud' : 'Globe';
    // Returns to a scene that is already in the stack, instead of creating another GL context.
    navigation.navigate(routeName, undefined, { pop: true });
  }

  return <Button label="See it in 3D" variant="secondary" icon={Box} onPress={openScene} />;
}
