import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createQuake } from '../../../dev/factories/createQuake';
import { grantLifetimeAccess, lapseAccess } from '../../../dev/testing/paidAccess';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { VALIDATION_PATH } from '../../services/billing/purchaseSchemas';
import { DAY_MS, MINUTE_MS } from '../../services/time/durations';

const PATH = 'cross-section';

let services;

beforeEach(() => {
  services = createServicesWithQuakes([createQuake()]);
});

function findViewControl() {
  return screen.findByLabelText('Swath width');
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function purchaseLifetimePlan() {
  await userEvent.press(await screen.findByRole('button', { name: 'Unlock for $19.99' }));
}

it('shows Cross-Section as a Preview with the plans until Lifetime is purchased', async () => {
  await renderApp(services, PATH);
  expect(await screen.findByText('Preview')).toBeVisible();

  await purchaseLifetimePlan();

  expect(await findViewControl()).toBeVisible();
  expect(screen.queryByText('Preview')).toBeNull();
});

it('hides the previewed view from screen readers', async () => {
  await renderApp(services, PATH);

  await screen.findByLabelText(/^Cross-section of/, { includeHiddenElements: true });
  expect(screen.queryByLabelText(/^Cross-section of/)).toBeNull();
});

it('unlocks after a purchase while storage is full', async () => {
  await renderApp(services, PATH);
  jest.spyOn(services.recordStore, 'updateRecord').mockRejectedValue(new Error('Disk full'));

  await purchaseLifetimePlan();

  expect(await findViewControl()).toBeVisible();
});

it('unlocks at launch from the store while the server does not respond', async () => {
  services.network.addRoute(VALIDATION_PATH, () => new Promise(() => undefined));
  await services.billing.grantPlan('monthly');

  await renderApp(services, PATH);

  expect(await findViewControl()).toBeVisible();
});

it('stays unlocked after a restart while the store and the server are unreachable', async () => {
  await renderApp(services, PATH);
  await purchaseLifetimePlan();
  await findViewControl();
  services.billing.connection = 'unreachable';

  await restartApp(services, { path: PATH });
  await advanceTime(MINUTE_MS);

  expect(await findViewControl()).toBeVisible();
});

it('keeps a subscription offline during the grace period', async () => {
  await services.billing.grantPlan('monthly');
  await renderApp(services, PATH);
  await findViewControl();
  jest.setSystemTime(Date.now() + 32 * DAY_MS);

  await restartApp(services, { path: PATH, isOnline: false });
  await advanceTime(MINUTE_MS);

  expect(await findViewControl()).toBeVisible();
});

it('returns an open view to Preview when a day pass expires offline', async () => {
  await services.billing.grantPlan('daily', Date.now() - DAY_MS + MINUTE_MS);
  await renderApp(services, PATH);
  await findViewControl();
  act(() => services.network.setOnline(false));

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Preview')).toBeVisible();
});

it('returns an open view to Preview when the store reports a lapse', async () => {
  await grantLifetimeAccess(services);
  await renderApp(services, PATH);

  await lapseAccess(services);

  expect(screen.getByText('Preview')).toBeVisible();
});

it('retries validation until the server responds, and applies its revocation', async () => {
  const handleValidation = jest.fn(() => new Response(null, { status: 503 }));
  services.network.addRoute(VALIDATION_PATH, handleValidation);
  await grantLifetimeAccess(services);
  await renderApp(services, PATH);
  await waitFor(() => expect(handleValidation).toHaveBeenCalledTimes(4));

  handleValidation.mockImplementation(() => new Response('{"status":"revoked"}'));

  expect(await screen.findByText('Preview')).toBeVisible();
});
