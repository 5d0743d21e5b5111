import { createStore } from 'jotai';
import type { AppServices } from '../../types/services';
import { recordRevisionAtom } from './createRecordAtom';
import { nowAtom } from './deviceAtoms';
import { servicesAtom } from './servicesAtom';

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(services: AppServices): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(nowAtom, Date.now());
  services.recordStore.subscribe(() => store.set(recordRevisionAtom, (revision) => revision + 1));
  return store;
}
