import { act } from '@testing-library/react-native';
import { STORE_POLL_INTERVAL_MS } from '../../src/hooks/queries/useEntitlementSync';
import { entitlementRecord } from '../../src/services/billing/entitlementRecord';
import type { FakeServices } from '../createFakeServices';

/** Makes the app launch as it does after a lifetime purchase. Call it before `renderApp`. */
export async function grantLifetimeAccess({ billing, recordStore }: FakeServices): Promise<void> {
  const purchase = await billing.grantPlan('lifetime');
  await recordStore.updateRecord(entitlementRecord, () => ({ purchases: [purchase] }));
}

/** Ends every plan and advances the fake timers to the running app's next check of the store. */
export async function lapseAccess({ billing }: FakeServices): Promise<void> {
  await billing.lapsePurchases();
  await act(() => jest.advanceTimersByTimeAsync(STORE_POLL_INTERVAL_MS));
}
