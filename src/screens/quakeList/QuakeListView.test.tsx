import { screen, userEvent } from '@testing-library/react-native';
import { createQuake } from '../../../dev/factories/createQuake';
import { renderApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { MINUTE_MS } from '../../services/time/durations';

it('lists the strongest quake first when sorted by magnitude', async () => {
  const quakes = [createQuake({ mag: 3.2 }), createQuake({ time: Date.now() - MINUTE_MS })];
  await renderApp(createServicesWithQuakes(quakes), 'quakes');

  await userEvent.press(screen.getByRole('radio', { name: 'Strongest' }));

  const [firstRow] = await screen.findAllByRole('button', { name: /of Volcano/ });
  expect(firstRow).toHaveAccessibleName(/^Magnitude 3\.2/);
});

it('asks for a home point before sorting by distance', async () => {
  await renderApp(createServicesWithQuakes([createQuake()]), 'quakes');

  await userEvent.press(screen.getByRole('radio', { name: 'Nearest' }));

  expect(screen.getByRole('button', { name: 'Set home point' })).toBeOnTheScreen();
});
