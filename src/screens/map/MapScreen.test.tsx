import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { renderApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { DAY_MS } from '../../services/time/durations';

const MARKER_LABEL = /^Magnitude \S+ earthquake$/;

it('shows the 1,000 strongest of 3,000 quakes, the largest included, with the cap notice', async () => {
  const quakes = createQuakes(3000, (index) => ({
    mag: index === 1234 ? 5.7 : 1 + (index % 20) / 10,
  }));

  await renderApp(createServicesWithQuakes(quakes), 'map');

  expect(await screen.findByText('Showing 1,000 strongest of 3,000')).toBeVisible();
  expect(screen.getAllByLabelText(MARKER_LABEL)).toHaveLength(1000);
  expect(screen.getByLabelText('Magnitude 5.7 earthquake')).toBeOnTheScreen();
});

it('draws a marker as an image on Android and as a child view on iOS', async () => {
  await renderApp(createServicesWithQuakes([createQuake()]), 'map');

  const marker = await screen.findByLabelText(MARKER_LABEL);

  expect(marker.props.image !== undefined).toBe(Platform.OS === 'android');
  expect(marker.children.length > 0).toBe(Platform.OS === 'ios');
});

it('opens Quake Detail from a marker', async () => {
  await renderApp(createServicesWithQuakes([createQuake({ depthKm: 7.5 })]), 'map');

  fireEvent.press(await screen.findByLabelText(MARKER_LABEL));

  expect(await screen.findByLabelText('Depth: 7.5 km below sea level')).toBeOnTheScreen();
});

it('switches to satellite imagery', async () => {
  await renderApp(createServicesWithQuakes([createQuake()]), 'map');

  await userEvent.press(screen.getByRole('button', { name: 'Show satellite map' }));

  expect(screen.getByTestId('map')).toHaveProp('mapType', 'hybrid');
});

it('draws the eight islands when the network is lost', async () => {
  const services = createServicesWithQuakes([createQuake()]);
  await renderApp(services, 'map');

  act(() => services.network.setOnline(false));

  expect(screen.getAllByTestId('polygon')).toHaveLength(8);
});

it('shows a search from the map on the Dashboard that it filters', async () => {
  const quakes = [createQuake({ place: '3 km S of Pāhala, Hawaii' }), createQuake()];
  await renderApp(createServicesWithQuakes(quakes), 'map');
  fireEvent.changeText(screen.getByLabelText('Search earthquakes'), 'pahala');
  await screen.findByText('Showing 1 earthquake');

  await userEvent.press(screen.getByLabelText('Home'));

  expect(await screen.findByLabelText('Earthquakes: 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear search for pahala' })).toBeOnTheScreen();
});

it('shows 30 days when Notable is chosen', async () => {
  const quakes = [
    createQuake({ mag: 5.2, time: Date.now() - 20 * DAY_MS }),
    createQuake({ mag: 3 }),
  ];
  await renderApp(createServicesWithQuakes(quakes), 'map');
  await userEvent.press(screen.getByRole('button', { name: /^Data source/ }));

  await userEvent.press(await screen.findByRole('radio', { name: /^Notable/ }));

  expect(await screen.findByLabelText('Magnitude 5.2 earthquake')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time range: 30 d' })).toBeOnTheScreen();
});
