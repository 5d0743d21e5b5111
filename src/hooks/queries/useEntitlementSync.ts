import { useQueries, useQuery } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import { applyValidation, mergeStoreEntitlement } from '../../services/billing/entitlementUpdates';
import { fetchValidation } from '../../services/billing/fetchValidation';
import { HOUR_MS, MINUTE_MS } from '../../services/time/durations';
import { entitlementAtom } from '../atoms/entitlementAtoms';
import { useServices } from '../DependencyContext';

export const ENTITLEMENT_QUERY_KEY = ['billing', 'entitlement'];
export const VALIDATION_QUERY_KEY = ['billing', 'validation'];

/** Detects renewals, refunds and approvals. The stores answer from a cache on the device. */
export const STORE_POLL_INTERVAL_MS = MINUTE_MS;

const VALIDATION_INTERVAL_MS = HOUR_MS;

/** Grants from the store's owned purchases, then has the server validate each of them. */
export function useEntitlementSync(): void {
  const services = useServices();
  const [entitlement, updateEntitlement] = useAtom(entitlementAtom);

  useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    async queryFn({ signal }) {
      const storeEntitlement = await services.billing.getEntitlement();
      if (!signal.aborted) {
        updateEntitlement((current) => mergeStoreEntitlement(current, storeEntitlement));
      }
      return storeEntitlement;
    },
    refetchInterval: STORE_POLL_INTERVAL_MS,
    // Offline, a store's cache omits a subscription whose renewal it has not received.
    networkMode: 'online',
  });

  useQueries({
    queries: entitlement.purchases.map((purchase) => ({
      queryKey: [...VALIDATION_QUERY_KEY, purchase.token],
      async queryFn() {
        const validation = await fetchValidation(services, purchase);
        updateEntitlement((current) => applyValidation(current, purchase.token, validation));
        return validation;
      },
      retry: true,
      // A subscription is validated on every return to the app, because it is managed outside it.
      staleTime: purchase.planId === 'monthly' ? 0 : VALIDATION_INTERVAL_MS,
      refetchInterval: VALIDATION_INTERVAL_MS,
    })),
  });
}
