import { atom } from 'jotai';
import { entitlementRecord } from '../../services/billing/entitlementRecord';
import {
  hasRedundantSubscription,
  selectActivePlan,
} from '../../services/billing/selectActivePlan';
import type { Entitlement } from '../../types/billing';
import { createRecordAtom } from './createRecordAtom';
import { deviceTimeAtom, nowAtom } from './deviceAtoms';
import { servicesAtom } from './servicesAtom';

const storedEntitlementAtom = createRecordAtom(entitlementRecord);

/** Takes precedence over the stored copy, so that a purchase unlocks even when storage is full. */
const updatedEntitlementAtom = atom<Entitlement | null>(null);

export const entitlementAtom = atom(
  (get) => get(updatedEntitlementAtom) ?? get(storedEntitlementAtom),
  (get, set, computeEntitlement: (currentEntitlement: Entitlement) => Entitlement) => {
    const entitlement = computeEntitlement(get(entitlementAtom));
    set(updatedEntitlementAtom, entitlement);
    get(servicesAtom)
      .recordStore.updateRecord(entitlementRecord, () => entitlement)
      // The next check of the store writes the record again.
      .catch(() => undefined);
  },
);

/** A purchase has times from both clocks, so access ends only when both have passed its end. */
const accessTimeAtom = atom((get) => Math.min(get(nowAtom), get(deviceTimeAtom)));

export const activePlanAtom = atom((get) =>
  selectActivePlan(get(entitlementAtom), get(accessTimeAtom)),
);

/** Whether the paid features are available. */
export const isUnlockedAtom = atom((get) => get(activePlanAtom) !== null);

export const hasRedundantSubscriptionAtom = atom((get) =>
  hasRedundantSubscription(get(entitlementAtom), get(accessTimeAtom)),
);
