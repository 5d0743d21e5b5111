import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createAlertEvent, createAlertRule } from '../../../dev/factories/createAlertRule';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { seedAlertRules, serveDevices } from '../../../dev/testing/serveDevices';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { alertRulesRecord } from '../../services/alerts/rules/alertRulesRecord';
import { liveViewRecord } from '../../services/storage/liveViewRecord';
import { MINUTE_MS } from '../../services/time/durations';

async function createServicesWithRules(rules = [createAlertRule()]) {
  const services = createServicesWithQuakes([]);
  await seedAlertRules(services, rules);
  return services;
}

async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function injectQuake({ pushGateway }, quake = createQuake({ mag: 3.4, time: Date.now() })) {
  await act(async () => pushGateway.injectQuake(quake));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('the editor', () => {
  it('notifies once for an M3.4 after a magnitude 3.0 rule is added, also on replay', async () => {
    const services = await createServicesWithRules([]);
    await renderApp(services, 'alerts');
    await pressControl('Add alert');
    await pressControl('Save alert');
    await screen.findByRole('switch', { name: 'Magnitude 3.0 or more' });
    const quake = createQuake({ mag: 3.4, time: Date.now() });

    await injectQuake(services, quake);
    await restartApp(services);
    await injectQuake(services, quake);

    expect(services.pushGateway.notifications).toMatchObject([{ title: 'M3.4 earthquake' }]);
  });

  it('blocks saving a proximity rule without a home point', async () => {
    const services = await createServicesWithRules([]);
    await renderApp(services, 'alerts/editor');
    await pressControl('Proximity', 'radio');

    await pressControl('Save alert');

    expect(await screen.findByText('Not saved. Set a home point first.')).toBeVisible();
    expect(services.recordStore.getRecord(alertRulesRecord)).toEqual([]);
  });

  it('saves an edited threshold and quiet hours', async () => {
    await renderApp(await createServicesWithRules(), 'alerts');
    await pressControl(/^Magnitude 3.0 or more/);

    await userEvent.paste(screen.getByLabelText('Minimum magnitude'), '4,5');
    await pressControl('Quiet hours', 'switch');
    const time = Date.parse('2020-01-01T21:30-10:00');
    await act(async () => fireEvent(screen.getByLabelText('Quiet hours start'), 'change', time));
    await pressControl('Save alert');

    const name = /^Magnitude 4.5 or more.*quiet 9:30 PM–6 AM/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('counts the loaded quakes that the rule would have matched', async () => {
    const quakes = [2.9, 3, 4].map((mag) => createQuake({ mag }));

    await renderApp(createServicesWithQuakes(quakes), 'alerts/editor');

    expect(await screen.findByText(/alerted you 2 times in the last 24 hours/)).toBeOnTheScreen();
  });

  it('asks before it discards changes', async () => {
    await renderApp(await createServicesWithRules([]), 'alerts/editor');
    await pressControl('Swarm', 'radio');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving this alert?')).toBeOnTheScreen();
  });
});

it('asks for permission only when the first rule is saved', async () => {
  const services = await createServicesWithRules([]);
  await renderApp(services, 'alerts');
  expect(services.pushGateway.registerCalls).toEqual([]);

  await pressControl(/^Turn on: Lava fountains/);

  await screen.findByRole('switch', { name: 'Lava fountains' });
  expect(services.pushGateway.registerCalls).toContainEqual({ shouldPrompt: true });
});

it('restores a deleted rule on Undo', async () => {
  await renderApp(await createServicesWithRules(), 'alerts');
  await pressControl(/^Magnitude 3.0 or more/);
  await pressControl('Delete alert');
  await screen.findByText('Know when the island moves');

  await pressControl('Undo');

  expect(await screen.findByRole('switch', { name: 'Magnitude 3.0 or more' })).toBeChecked();
});

it('notifies of a quake that the displayed source excludes', async () => {
  const services = await createServicesWithRules();
  await services.recordStore.updateRecord(liveViewRecord, (view) => ({
    ...view,
    sourceId: 'notable',
  }));
  await renderApp(services, 'alerts');

  await injectQuake(services);

  expect(services.pushGateway.notifications).toHaveLength(1);
});

it('hides a push for a quake that the app has already notified of', async () => {
  const services = await createServicesWithRules();
  await renderApp(services, 'alerts');
  await injectQuake(services);
  const [notification] = services.pushGateway.notifications;

  const push = { ...notification, event: { ...notification.event, id: 'fromServer' } };
  await act(() => services.pushGateway.receivePush(push));

  expect(services.pushGateway.notifications).toHaveLength(1);
});

it('clears "Notifications off" on return from the system settings', async () => {
  const services = await createServicesWithRules();
  services.pushGateway.isPermissionGranted = false;
  AppState.addEventListener.mockClear();
  await renderApp(services, 'alerts');
  await screen.findByText('Notifications off');
  const emitAppState = (state) =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );

  await emitAppState('background');
  services.pushGateway.isPermissionGranted = true;
  await emitAppState('active');

  await waitFor(() => expect(screen.queryByText('Notifications off')).toBeNull());
});

it('says that the rules are unconfirmed until a retry reaches the server', async () => {
  const services = await createServicesWithRules();
  await renderApp(services, 'alerts');
  await screen.findByText('Changes haven’t reached our server');

  serveDevices(services);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText('Monitoring · checked just now')).toBeOnTheScreen();
});

it('shows a tilt rule as paused while tilt is stale', async () => {
  const services = await createServicesWithRules([
    createAlertRule({ type: 'tilt', tiltDeltaMicrorad: 2 }),
  ]);
  serveDevices(services, { monitoredSources: ['quakes', 'notices'] });

  await renderApp(services, 'alerts');

  expect(await screen.findByText('Alert paused · no current tilt data')).toBeOnTheScreen();
});

it('lists an alert that the server silenced while the app was closed', async () => {
  const services = await createServicesWithRules();
  serveDevices(services, { events: [createAlertEvent({ delivery: 'quietHours' })] });

  await renderApp(services, 'alerts');

  expect(await screen.findByText('5 min ago · silenced by quiet hours')).toBeOnTheScreen();
});

it('sends a local test while the server is unreachable', async () => {
  const services = await createServicesWithRules();
  await renderApp(services, 'alerts');

  await pressControl('Send a test');

  await screen.findByText(/^Test sent from this device only/);
  expect(services.pushGateway.notifications).toMatchObject([{ title: 'Test alert' }]);
});

it.each([
  ['quake', 'I felt it'],
  ['swarm', '10 quakes in 1 hour, up to M2.0'],
])('opens the %s of the notification that launched the app', async (kind, expectedText) => {
  const quakes = createQuakes(10);
  const services = createServicesWithQuakes(quakes);
  const event = createAlertEvent({ kind, subjectIds: [quakes[3].id] });
  services.pushGateway.openNotification({ event });

  await renderApp(services, 'alerts');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
