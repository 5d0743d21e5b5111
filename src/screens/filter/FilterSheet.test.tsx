import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createQuake } from '../../../dev/factories/createQuake';
import { grantLifetimeAccess } from '../../../dev/testing/paidAccess';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { encodeCatalog } from '../../services/catalog/catalogFormat';
import { createCatalog } from '../../services/catalog/createCatalog';

const BUNDLED_QUAKES = [
  createQuake({ time: Date.parse('1938-01-22T22:02-10:00'), lat: 21, lon: -156 }),
  createQuake({ time: Date.parse('2018-05-04T12:32-10:00'), id: 'hv2018' }),
  createQuake({ time: Date.parse('2021-10-02T12:00-10:00') }),
  createQuake({ time: Date.parse('2021-10-04T12:00-10:00') }),
  createQuake({ time: Date.parse('2021-10-10T12:00-10:00') }),
];

let services;

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function selectRange(name) {
  await pressControl('button', /^Time range/);
  await pressControl('radio', name);
  await pressControl('button', 'Done');
}

describe('with the bundled source active', () => {
  beforeEach(async () => {
    services = createServicesWithQuakes([createQuake()]);
    services.readBundledCatalog = () =>
      encodeCatalog(createCatalog(BUNDLED_QUAKES, 'bundled'), services.computeSha256);
    await grantLifetimeAccess(services);
    await renderApp(services, 'source');
    await pressControl('radio', /^Bundled since 1900, 5 quakes, 1938–2021/);
  });

  it('ends 7 days at the newest quake and keeps the source', async () => {
    await selectRange('7 days');

    expect(await screen.findByLabelText('Earthquakes: 2')).toBeVisible();
    expect(screen.getByLabelText('Data source: Historic, Since 1900')).toBeVisible();
  });

  it('counts every quake in the file for All', async () => {
    await selectRange('24 hours');

    await selectRange('All');

    expect(await screen.findByLabelText('Earthquakes: 5')).toBeVisible();
  });

  it('restores the live filter on returning to a live source', async () => {
    await pressControl('button', /^Data source/);

    await pressControl('radio', /^All quakes/);

    expect(await screen.findByLabelText('Region: Big Island')).toBeVisible();
    expect(screen.getByLabelText('Time range: 24 h')).toBeVisible();
  });

  it('applies a custom end date', async () => {
    await pressControl('button', /^Time range/);

    fireEvent(screen.getByLabelText('End date'), 'change', Date.parse('2021-10-02T08:00-10:00'));
    await pressControl('button', 'Done');

    expect(await screen.findByLabelText('Earthquakes: 3')).toBeVisible();
  });

  it('keeps the dates of a shortcut after a restart', async () => {
    await selectRange('Kīlauea 2018');

    await restartApp(services);

    expect(screen.getByLabelText('Time range: Apr 30 – Sep 5, 2018')).toBeVisible();
  });

  it('exports only the filtered quakes', async () => {
    await selectRange('Kīlauea 2018');
    await pressControl('button', /^See all/);

    await pressControl('button', 'Export earthquakes');
    await pressControl('button', /^GeoJSON/);

    await waitFor(() => expect(services.fileExchange.sharedFiles).toHaveLength(1));
    const { features } = JSON.parse(services.fileExchange.sharedFiles[0].text);
    expect(features).toMatchObject([{ id: 'hv2018' }]);
  });
});
