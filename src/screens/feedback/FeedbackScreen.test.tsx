import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/createFakeServices';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';

const MESSAGE = 'Please add the vog forecast.';

let services: FakeServices;

function serveFeedback(status: number) {
  services.network.addRoute('/feedback', () => new Response(null, { status }));
}

function listPostedBodies() {
  return services.network.requests
    .filter(({ path }) => path === '/feedback')
    .map(({ init }) => JSON.parse(String(init.body)));
}

async function sendMessage(message = MESSAGE) {
  await userEvent.paste(screen.getByLabelText('Message'), message);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(() => {
  services = createServicesWithQuakes([]);
  serveFeedback(201);
});

it('sends the message in the selected category', async () => {
  await renderApp(services, 'feedback');

  await userEvent.press(screen.getByRole('radio', { name: 'Bug' }));
  await sendMessage();

  expect(await screen.findByText('Sent')).toBeVisible();
  expect(listPostedBodies()).toMatchObject([{ category: 'bug', message: MESSAGE }]);
});

it('queues a message offline and sends it on the next launch', async () => {
  services.network.setOnline(false);
  await renderApp(services, 'feedback');
  await sendMessage();
  expect(await screen.findByText('Queued')).toBeVisible();

  await restartApp(services, { path: 'feedback', isOnline: true });

  expect(await screen.findByText('Sent')).toBeVisible();
  expect(listPostedBodies()).toMatchObject([{ message: MESSAGE }]);
});

it('sends a queued message when the network returns', async () => {
  services.network.setOnline(false);
  await renderApp(services, 'feedback');
  await sendMessage();
  await screen.findByText('Queued');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Sent')).toBeVisible();
});

it('resends a rejected message on request', async () => {
  serveFeedback(400);
  await renderApp(services, 'feedback');
  await sendMessage();
  await screen.findByText('Not accepted');
  serveFeedback(201);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Sent')).toBeVisible();
});

it('refuses a message that is too short', async () => {
  await renderApp(services, 'feedback');

  await sendMessage('Mahalo');

  expect(await screen.findByText('Write at least 10 characters.')).toBeVisible();
  expect(listPostedBodies()).toEqual([]);
});

it('keeps the text when storage is full', async () => {
  await renderApp(services, 'feedback');
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  await sendMessage();

  expect(await screen.findByText(/Your message couldn’t be saved/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

it('keeps a draft after leaving the screen', async () => {
  await renderApp(services, 'settings');
  await userEvent.press(screen.getByRole('button', { name: /^Send feedback/ }));
  fireEvent.changeText(screen.getByLabelText('Message'), MESSAGE);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await userEvent.press(screen.getByRole('button', { name: /^Send feedback/ }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});
