import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createQuake } from '../../../dev/factories/createQuake';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { settingsRecord } from '../../services/storage/settingsRecord';

it('defaults to miles on a US device, inside place text too', async () => {
  await renderApp({ ...createServicesWithQuakes([createQuake()]), getRegionCode: () => 'US' });

  expect(await screen.findByText('4 mi SW of Volcano')).toBeOnTheScreen();
});

it('applies the chosen theme to the map after a restart', async () => {
  const services = createServicesWithQuakes([]);
  await renderApp(services, 'settings');
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await restartApp(services, { path: 'map' });

  expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
});

it('reports a setting that cannot be stored', async () => {
  const services = createServicesWithQuakes([]);
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));
  await renderApp(services, 'settings');

  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});

it('sets the home point from the device location', async () => {
  const services = createServicesWithQuakes([]);
  await renderApp(services, 'home-point');

  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save home point' }));

  expect(services.recordStore.getRecord(settingsRecord).homePoint).toEqual({
    lat: 19.443,
    lon: -155.234,
  });
});

it('sets the home point from a map pin when location is denied', async () => {
  const services = createServicesWithQuakes([]);
  await renderApp(
    { ...services, requestLocation: async () => ({ status: 'denied' }) },
    'home-point',
  );
  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await screen.findByText('Tap the map to drop a pin instead.');

  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate: { latitude: 19.5, longitude: -155 } },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Save home point' }));

  expect(services.recordStore.getRecord(settingsRecord).homePoint).toEqual({
    lat: 19.5,
    lon: -155,
  });
});
