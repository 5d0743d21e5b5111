import { atom, useAtomValue, useStore, type Atom } from 'jotai';
import { createContext, useContext, useMemo } from 'react';

/** False inside a hidden tab or a screen that another covers. A sheet does not cover a screen. */
export const ScreenVisibilityContext = createContext(true);

/** Reads `sourceAtom`, but holds the last value while the screen is hidden so that it does no work. */
export function useVisibleAtomValue<Value>(sourceAtom: Atom<Value>): Awaited<Value> {
  const store = useStore();
  const isVisible = useContext(ScreenVisibilityContext);
  const subscribedAtom = useMemo(
    () => (isVisible ? sourceAtom : atom(store.get(sourceAtom))),
    [isVisible, sourceAtom, store],
  );
  return useAtomValue(subscribedAtom);
}
