import { nowAtom } from './atoms/deviceAtoms';
import { useVisibleAtomValue } from './useVisibleAtomValue';

/** Returns the current time, accurate to the clock interval of `useDeviceState`. */
export function useNow(): number {
  return useVisibleAtomValue(nowAtom);
}
