import { atom } from 'jotai';
import type { AppServices } from '../../types/services';

const injectedServicesAtom = atom<AppServices | null>(null);

/** Gives atoms the services that components get from `useServices`. */
export const servicesAtom = atom(
  (get) => {
    const services = get(injectedServicesAtom);
    if (services === null) throw new Error('servicesAtom was read outside createAppStore');
    return services;
  },
  (_get, set, services: AppServices) => set(injectedServicesAtom, services),
);
