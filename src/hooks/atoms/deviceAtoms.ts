import { atom } from 'jotai';

/** The device time, refreshed by `useDeviceState` and on every feed response. */
export const nowAtom = atom(0);

export const isOnlineAtom = atom(true);

/** False while the app is in the background. */
export const isAppActiveAtom = atom(true);
