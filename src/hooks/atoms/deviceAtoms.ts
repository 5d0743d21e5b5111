import { atom } from 'jotai';

/** For comparisons with a time that this device recorded. */
export const deviceTimeAtom = atom(0);

/** What to add to a device clock that is set wrong; 0 for one that is right. */
export const clockOffsetMsAtom = atom(0);

/** The current time. `useDeviceState` and every feed response write the device's time to it. */
export const nowAtom = atom(
  (get) => get(deviceTimeAtom) + get(clockOffsetMsAtom),
  (_get, set, deviceTime: number) => set(deviceTimeAtom, deviceTime),
);

export const isOnlineAtom = atom(true);

/** False while the app is in the background. */
export const isAppActiveAtom = atom(true);
