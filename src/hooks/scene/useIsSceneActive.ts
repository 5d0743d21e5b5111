import { useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { ScreenVisibilityContext } from '../useVisibleAtomValue';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * iOS is inactive under Control Center or a purchase sheet. expo-gl then queues every frame, and
 * draws the whole queue when the app is active again.
 */
function canDrawFrames(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** False while the screen is hidden, or the app is inactive or in the background. */
export function useIsSceneActive(): boolean {
  const isScreenVisible = useContext(ScreenVisibilityContext);
  const isAppActive = useSyncExternalStore(subscribeToAppState, canDrawFrames);
  return isScreenVisible && isAppActive;
}
