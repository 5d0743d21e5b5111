import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { getPlanRank } from '../../services/billing/plans';
import type { Plan } from '../../types/billing';
import { activePlanAtom } from '../atoms/entitlementAtoms';
import { useServices } from '../DependencyContext';

interface OfferedPlans {
  /** Empty while loading and when the store is unavailable. */
  plans: Plan[];
  isLoading: boolean;
  reloadPlans(): void;
}

/** Returns the store's plans that rank above the active one, in ascending order of rank. */
export function useOfferedPlans(): OfferedPlans {
  const { billing } = useServices();
  const activePlan = useAtomValue(activePlanAtom);
  const { data, isPending, refetch } = useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: () => billing.getPlans(),
    // Offline, the default mode would pause the query instead of reporting the store unavailable.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
  const plans = (data ?? []).filter(
    ({ id }) => activePlan === null || getPlanRank(id) > getPlanRank(activePlan.planId),
  );
  return { plans, isLoading: isPending, reloadPlans: () => void refetch() };
}
