import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createFeature, createFeatureFile } from '../../../dev/factories/createFeatureFile';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { grantLifetimeAccess, lapseAccess } from '../../../dev/testing/paidAccess';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { serveCatalog } from '../../../dev/testing/serveCatalog';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { entitlementRecord } from '../../services/billing/entitlementRecord';
import { CATALOG_PATH } from '../../services/historic/catalogApi';

const LIVE_PILL = 'Data source: Live, All quakes';
const FILE_PILL = 'Data source: Historic, quakes.geojson';

let services;

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function pickFile(file) {
  services.fileExchange.nextPickedFile = file;
  await pressControl('button', /^Load from file/);
}

async function loadFile(features = [createFeature()]) {
  await pickFile(createFeatureFile(features));
  await screen.findByRole('button', { name: 'View earthquakes' });
}

/** Each read returns four bytes and takes longer than a slice, so the import spans many timers. */
function createSlowFile() {
  const file = createFeatureFile([createFeature()]);
  function readBytes() {
    jest.setSystemTime(Date.now() + 20);
    return file.readBytes(4);
  }
  return { ...file, readBytes, closeFile: jest.fn() };
}

beforeEach(() => {
  services = createServicesWithQuakes([createQuake()]);
});

it('opens the Paywall from a locked historic row', async () => {
  await renderApp(services, 'source');

  await pressControl('button', /^Bundled since 1900, locked/);

  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen();
});

describe('with paid access', () => {
  beforeEach(async () => {
    await grantLifetimeAccess(services);
    await renderApp(services, 'source');
  });

  it('refuses a .txt file and keeps the previous source', async () => {
    await pickFile(createFeatureFile([createFeature()], 'quakes.txt'));

    expect(await screen.findByText('That file type can’t be loaded')).toBeVisible();
    expect(screen.getByRole('radio', { name: /^All quakes/ })).toBeChecked();
  });

  it('shows the reading, parsing and done stages, then the filename in the pill', async () => {
    let finishWrite;
    const write = new Promise((resolve) => (finishWrite = resolve));
    jest.spyOn(services.fileStore, 'writeFile').mockReturnValue(write);

    await pickFile(createSlowFile());
    expect(screen.getByRole('progressbar', { name: 'Reading' })).toBeVisible();
    expect(await screen.findByRole('progressbar', { name: 'Parsing' })).toBeVisible();
    await act(async () => finishWrite());
    expect(await screen.findByRole('progressbar', { name: 'Done' })).toBeVisible();
    await pressControl('button', 'View earthquakes');

    expect(await screen.findByLabelText(FILE_PILL)).toBeVisible();
  });

  it('disables every source while a file loads', async () => {
    await pickFile(createSlowFile());

    expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(5);
    expect(screen.getByRole('button', { name: /^Load from file/ })).toBeDisabled();
  });

  it('closes the file and keeps the previous source when reading is cancelled', async () => {
    const file = createSlowFile();
    await pickFile(file);

    await pressControl('button', 'Cancel');

    expect(
      await screen.findByRole('radio', { name: /^All quakes/, disabled: false }),
    ).toBeChecked();
    expect(file.closeFile).toHaveBeenCalledTimes(1);
  });

  it('says how many features were skipped and why', async () => {
    await loadFile([createFeature(), createFeature({ mag: null })]);

    expect(screen.getByText(/^Skipped 1 feature with no recognized magnitude/)).toBeVisible();
  });

  it('announces a finished load on iOS, which has no live regions', async () => {
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await loadFile();

    expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('restores the imported file after a restart', async () => {
    await loadFile([createFeature(), createFeature()]);

    await restartApp(services);

    expect(screen.getByLabelText(FILE_PILL)).toBeVisible();
    expect(screen.getByLabelText('Earthquakes: 2')).toBeVisible();
  });

  it('opens on live data, with a message, if the saved file is corrupt', async () => {
    await loadFile();
    services.fileStore.files.get('catalog-file-a.db').fill(0, 20);

    await restartApp(services);

    expect(screen.getByLabelText(LIVE_PILL)).toBeVisible();
    expect(screen.getByText(/^Your historic source couldn’t be opened/)).toBeOnTheScreen();
  });

  it('deletes the imported file after a confirmation and returns to live data', async () => {
    await loadFile();

    await pressControl('button', 'Delete');
    await pressControl('button', 'Delete');

    await waitFor(() => expect(screen.getByRole('radio', { name: /^All quakes/ })).toBeChecked());
    expect(services.fileStore.files.has('catalog-file-a.db')).toBe(false);
  });

  it('returns to live data and keeps the file when access lapses', async () => {
    await loadFile();

    await lapseAccess(services);

    expect(await screen.findByRole('button', { name: /^quakes.geojson, locked/ })).toBeVisible();
    expect(screen.getByRole('radio', { name: /^All quakes/ })).toBeChecked();
  });

  it('opens on live data when access lapsed while the app was closed', async () => {
    await loadFile();
    await screen.unmountAsync();
    await services.billing.lapsePurchases();
    await services.recordStore.updateRecord(entitlementRecord, () => ({ purchases: [] }));

    await renderApp(services);

    expect(screen.getByLabelText(LIVE_PILL)).toBeVisible();
  });

  it('opens the downloaded catalog again without a request', async () => {
    serveCatalog(services, createQuakes(3));
    await pressControl('radio', /^Download larger file/);
    await screen.findByRole('button', { name: 'View earthquakes' });
    await loadFile();

    await pressControl('radio', /^Full catalog/);

    expect(await screen.findByLabelText('Earthquakes: 3')).toBeVisible();
    expect(services.network.requests.filter(({ path }) => path === CATALOG_PATH)).toHaveLength(1);
  });
});
