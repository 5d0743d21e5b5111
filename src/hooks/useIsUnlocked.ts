import { useAtomValue } from 'jotai';
import { isUnlockedAtom } from './atoms/entitlementAtoms';

/** Returns whether the paid features are available. */
export function useIsUnlocked(): boolean {
  return useAtomValue(isUnlockedAtom);
}
