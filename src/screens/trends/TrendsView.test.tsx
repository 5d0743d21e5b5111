import { screen } from '@testing-library/react-native';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { renderApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';

it.each([
  /^Earthquakes per hour\. Busiest from .*, with 3 quakes\.$/,
  'Depth over time of 3 quakes, none deeper than 10 km.',
  'Earthquakes by magnitude. Most common: magnitude 2.0 to 2.4.',
  'Kīlauea: 3 quakes',
])('summarizes a chart as %s', async (expectedSummary) => {
  await renderApp(createServicesWithQuakes(createQuakes(3)), 'trends');

  expect(await screen.findByLabelText(expectedSummary)).toBeOnTheScreen();
});

it('says how many quakes the depth plot omits', async () => {
  await renderApp(
    createServicesWithQuakes([createQuake(), createQuake({ depthKm: null })]),
    'trends',
  );

  expect(await screen.findByText('1 quake of unknown depth not shown.')).toBeOnTheScreen();
});
