import { focusManager, onlineManager } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { isAppActiveAtom, isOnlineAtom, nowAtom } from './atoms/deviceAtoms';
import { useServices } from './DependencyContext';

const CLOCK_INTERVAL_MS = 30_000;

/** Publishes the clock, the network state and the foreground state to atoms and TanStack Query. */
export function useDeviceState(): void {
  const store = useStore();
  const { network } = useServices();

  useEffect(() => {
    const timer = setInterval(() => store.set(nowAtom, Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store]);

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        store.set(isOnlineAtom, isOnline);
        onlineManager.setOnline(isOnline);
      }),
    [network, store],
  );

  useEffect(() => {
    function publishAppState(appState: AppStateStatus): void {
      const isActive = appState !== 'background';
      store.set(nowAtom, Date.now());
      store.set(isAppActiveAtom, isActive);
      focusManager.setFocused(isActive);
    }
    publishAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', publishAppState);
    return () => subscription.remove();
  }, [store]);
}
