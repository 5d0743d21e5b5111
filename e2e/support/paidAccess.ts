import type { Page } from '@playwright/test';
import { createOwnedPurchase } from '../../dev/factories/createOwnedPurchase';
import { FAKE_PURCHASES_KEY, type FakeBilling } from '../../dev/FakeBilling';
import { entitlementRecord } from '../../src/services/billing/entitlementRecord';
import { seedRecord } from './storage';

declare const olaiServices: { billing: FakeBilling };

/** Makes the app launch as it does after a lifetime purchase. Call it before `page.goto`. */
export async function grantLifetimeAccess(page: Page) {
  const purchases = [createOwnedPurchase('lifetime')];
  await seedRecord(page, entitlementRecord, { purchases });
  await page.addInitScript(
    ([key, text]) => {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, text);
    },
    [FAKE_PURCHASES_KEY, JSON.stringify(purchases)],
  );
}

/** Ends every plan while the app is in the background, then returns to the app. */
export async function lapseAccess(page: Page) {
  await page.evaluate(async () => {
    await olaiServices.billing.lapsePurchases();
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export async function configureBilling(
  page: Page,
  settings: Partial<Pick<FakeBilling, 'purchaseStatus' | 'connection'>>,
) {
  await page.evaluate((values) => void Object.assign(olaiServices.billing, values), settings);
}
