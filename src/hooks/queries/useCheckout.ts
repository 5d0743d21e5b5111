import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { addPurchase, mergeStoreEntitlement } from '../../services/billing/entitlementUpdates';
import type { Entitlement, PlanId, PurchaseResult } from '../../types/billing';
import { entitlementAtom, isUnlockedAtom } from '../atoms/entitlementAtoms';
import { useServices } from '../DependencyContext';
import { ENTITLEMENT_QUERY_KEY, VALIDATION_QUERY_KEY } from './useEntitlementSync';

const CHECKOUT_MUTATION_KEY = ['billing', 'checkout'];

type CheckoutRequest = { action: 'purchase'; planId: PlanId } | { action: 'restore' };

export type CheckoutOutcome =
  PurchaseResult['status'] | 'restored' | 'nothingToRestore' | 'unreachable';

export interface Checkout {
  /** The action of this caller that is in progress. */
  runningAction: CheckoutRequest['action'] | null;
  /** The outcome of this caller's last action. */
  outcome: CheckoutOutcome | null;
  /** Whether any caller's action is in progress; two split panes can both show the plans. */
  isBusy: boolean;
  purchasePlan(planId: PlanId): void;
  restorePurchases(): void;
}

/** Purchases and restores plans. Calls `onUnlock` after either succeeds, even once unmounted. */
export function useCheckout(onUnlock?: () => void): Checkout {
  const { billing } = useServices();
  const store = useStore();
  const queryClient = useQueryClient();

  async function updateEntitlement(update: (current: Entitlement) => Entitlement): Promise<void> {
    // A check that started earlier would overwrite this update with an older list of purchases.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    store.set(entitlementAtom, update);
    void queryClient.invalidateQueries({ queryKey: VALIDATION_QUERY_KEY });
  }

  async function runPurchase(planId: PlanId): Promise<CheckoutOutcome> {
    const result = await billing.purchase(planId);
    if (result.status === 'purchased') {
      await updateEntitlement((current) => addPurchase(current, result.purchase));
    }
    return result.status;
  }

  async function runRestore(): Promise<CheckoutOutcome> {
    const storeEntitlement = await billing.restore();
    await updateEntitlement((current) => mergeStoreEntitlement(current, storeEntitlement));
    return store.get(isUnlockedAtom) ? 'restored' : 'nothingToRestore';
  }

  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
    mutationFn: (request: CheckoutRequest) =>
      request.action === 'purchase' ? runPurchase(request.planId) : runRestore(),
    onSuccess(outcome) {
      if (outcome === 'purchased' || outcome === 'restored') onUnlock?.();
    },
    // The default mode would defer an offline purchase and start it unprompted on reconnection.
    networkMode: 'always',
  });

  return {
    runningAction: isPending ? variables.action : null,
    outcome: isError ? 'unreachable' : (data ?? null),
    isBusy: useIsMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0,
    purchasePlan: (planId) => mutate({ action: 'purchase', planId }),
    restorePurchases: () => mutate({ action: 'restore' }),
  };
}
