import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { settingsRecord } from '../../services/storage/settingsRecord';

async function selectFilterOption(name: string) {
  await userEvent.press(await screen.findByRole('button', { name: 'Filter by type and period' }));
  await userEvent.press(await screen.findByRole('radio', { name }));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it('says as of when the current eruption is ongoing, while offline', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);

  await renderApp(services, 'timeline');

  expect(await screen.findByText('Ongoing as of Jan 1, 2027')).toBeVisible();
});

it('lists only the selected volcano', async () => {
  await renderApp(createFakeServices(), 'timeline');

  await userEvent.press(await screen.findByRole('radio', { name: 'Hualālai' }));

  expect(screen.getAllByText(/^Hualālai · /)).toHaveLength(2);
  expect(screen.queryByText(/^Kīlauea · /)).toBeNull();
});

it('marks the uncertain eruptions of a linked volcano', async () => {
  await renderApp(createFakeServices(), 'timeline?volcanoId=kamaehuakanaloa');

  expect(await screen.findAllByText('Uncertain eruption')).toHaveLength(4);
});

it('shows all volcanoes when a link names an unknown one', async () => {
  await renderApp(createFakeServices(), 'timeline?volcanoId=constructor');

  expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
});

it('summarizes the filtered chart for screen readers', async () => {
  await renderApp(createFakeServices(), 'timeline');

  await selectFilterOption('Explosive');

  expect(
    await screen.findByRole('img', { name: /Kīlauea: 3 eruptions\. Mauna Loa: 0 eruptions/ }),
  ).toBeVisible();
});

it('clears a filter that matches nothing in one tap', async () => {
  await renderApp(createFakeServices(), 'timeline?volcanoId=hualalai');
  await selectFilterOption('Since 2000');

  await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Huʻehuʻe flow')).toBeVisible();
});

it.each([
  ['km', '220 million m³ of lava over 48 km²'],
  ['mi', '290 million cu yd of lava over 19 sq mi'],
] as const)('shows sizes for the %s setting', async (units, expectedText) => {
  const services = createFakeServices();
  await services.recordStore.updateRecord(settingsRecord, (settings) => ({ ...settings, units }));

  await renderApp(services, 'timeline?volcanoId=maunaLoa');

  expect(await screen.findByText(expectedText)).toBeVisible();
});
