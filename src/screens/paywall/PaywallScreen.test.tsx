import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../services/time/durations';

let services;

beforeEach(() => {
  jest.setSystemTime(Date.parse('2027-01-09T08:00:00-10:00'));
  services = createFakeServices();
});

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function startPurchase(billingSettings = {}) {
  await renderApp(services, 'plans');
  const unlockButton = await screen.findByRole('button', { name: /^Unlock for/ });
  Object.assign(services.billing, billingSettings);
  await userEvent.press(unlockButton);
}

it('shows a skeleton while the prices load', async () => {
  services.billing.connection = 'unresponsive';

  await renderApp(services, 'plans');

  expect(screen.getByLabelText('Loading prices')).toBeVisible();
});

it('loads the prices on a retry after the store was unavailable', async () => {
  services.billing.connection = 'unreachable';
  await renderApp(services, 'plans');
  await screen.findByText('The store is unavailable');
  services.billing.connection = 'reachable';

  await pressButton('Try again');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

it('states the renewal terms with the localized price', async () => {
  services.billing.plans[1].localizedPrice = '¥450';
  await renderApp(services, 'plans');

  await userEvent.press(await screen.findByRole('radio', { name: /^Monthly, ¥450 a month/ }));

  expect(screen.getByText(/^Renews at ¥450 a month unless you cancel/)).toBeVisible();
});

it('disables the controls during a purchase', async () => {
  await startPurchase({ connection: 'unresponsive' });

  expect(await screen.findByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^Day pass/ })).toBeDisabled();
});

it('confirms the purchase of the selected plan with its expiry', async () => {
  await renderApp(services, 'plans');
  await userEvent.press(await screen.findByRole('radio', { name: /^Day pass/ }));

  await pressButton('Unlock for $0.99');

  expect(await screen.findByText('Day pass · Ends Jan 10, 8:00 AM HST')).toBeVisible();
});

it('confirms a pending purchase once it is approved', async () => {
  await startPurchase({ purchaseStatus: 'pending' });
  await screen.findByText('Waiting for approval');

  await services.billing.grantPlan('lifetime');
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(screen.getByText('Everything is unlocked.')).toBeVisible();
});

it.each([
  [{ purchaseStatus: 'refused' }, 'Purchase declined'],
  [{ connection: 'unreachable' }, 'Couldn’t reach the store'],
])('explains a purchase that fails with %j', async (billingSettings, expectedText) => {
  await startPurchase(billingSettings);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows no error after a cancellation', async () => {
  await startPurchase({ purchaseStatus: 'cancelled' });

  expect(await screen.findByRole('button', { name: 'Unlock for $19.99' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports that there is nothing to restore', async () => {
  await renderApp(services, 'plans');

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});

it('leads a subscriber who buys Lifetime to the subscription settings', async () => {
  services.openSubscriptionSettings = jest.fn(async () => undefined);
  await services.billing.grantPlan('monthly');
  await renderApp(services, 'settings');
  await pressButton(/^Monthly/);
  await pressButton('Upgrade for $19.99');

  await pressButton('Cancel Monthly');

  expect(services.openSubscriptionSettings).toHaveBeenCalled();
});

it('shows a restored plan and its renewal date in Settings', async () => {
  await renderApp(services, 'settings');
  await services.billing.grantPlan('monthly');

  await pressButton('Restore purchases');

  expect(await screen.findByRole('button', { name: 'Monthly, Renews Feb 8, 2027' })).toBeVisible();
});
