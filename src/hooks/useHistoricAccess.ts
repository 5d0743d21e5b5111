import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { isUnlockedAtom } from './atoms/entitlementAtoms';
import { closeHistoricViewAtom, historicViewAtom } from './atoms/sourceAtoms';
import { dismissLoadResultAtom } from './atoms/sourceLoadAtoms';
import { toastAtom } from './useShowToast';

const hasAccessLapsedAtom = atom((get) => get(historicViewAtom) !== null && !get(isUnlockedAtom));

const revokeAccessAtom = atom(null, (_get, set) => {
  set(closeHistoricViewAtom);
  set(dismissLoadResultAtom);
  set(toastAtom, { message: 'Your access has ended, so Ōlaʻi is showing live data.' });
});

/** Returns to the live source when paid access lapses. Saved catalogs stay on the device. */
export function useHistoricAccess(): void {
  const hasAccessLapsed = useAtomValue(hasAccessLapsedAtom);
  const revokeAccess = useSetAtom(revokeAccessAtom);
  useEffect(() => {
    if (hasAccessLapsed) revokeAccess();
  }, [hasAccessLapsed, revokeAccess]);
}
