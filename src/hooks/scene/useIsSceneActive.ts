import { useAtomValue } from 'jotai';
import { useContext } from 'react';
import { isAppActiveAtom } from '../atoms/deviceAtoms';
import { ScreenVisibilityContext } from '../useVisibleAtomValue';

/** False while the screen is hidden or the app is in the background. */
export function useIsSceneActive(): boolean {
  const isScreenVisible = useContext(ScreenVisibilityContext);
  const isAppActive = useAtomValue(isAppActiveAtom);
  return isScreenVisible && isAppActive;
}
