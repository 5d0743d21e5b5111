import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { createFakeServices } from '../../dev/createFakeServices';
import { createQuake } from '../../dev/factories/createQuake';
import { startMockProviders } from '../../dev/providers/startMockProviders';
import { scripts } from '../../package.json';
import { createCatalog } from '../../src/services/catalog/createCatalog';
import { openHistoricSource } from '../../src/services/historic/openHistoricSource';
import { FDSN_QUERY_PATH } from '../../src/services/quakes/fetchFdsnPages';
import { fetchBundledQuakes } from './bundledCatalog';
import { readNotableQuakes } from './readNotableQuakes';

const runCommand = promisify(exec);
let providers;

beforeEach(async () => {
  providers = await startMockProviders();
});

afterEach(() => providers.stopProviders());

it('has a committed asset that matches the table of notable earthquakes', async () => {
  const { catalog } = await openHistoricSource(createFakeServices(), 'bundled');

  expect(catalog).toEqual(createCatalog(await readNotableQuakes(), 'bundled'));
});

it('fetches the quakes in Hawaii that are displayed as M3.0 or more', async () => {
  providers.fdsn.historyQuakeCount = 0;
  providers.usgs.hasBackgroundQuakes = false;
  const expectedQuake = createQuake({ mag: 2.96 });
  const alaskaQuake = createQuake({ mag: 5, lat: 61, lon: -150 });
  providers.usgs.addQuakes([expectedQuake, createQuake({ mag: 2.9 }), alaskaQuake]);

  expect(await fetchBundledQuakes(providers.url, 0)).toEqual([expectedQuake]);
});

it('exits with status 1 when USGS is down', async () => {
  providers.faults.set(FDSN_QUERY_PATH, 'down');

  const update = runCommand(`npm run data:update -- --usgs-url ${providers.url}`);

  await expect(update).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('503') });
});

describe('the EAS hook, when the update fails', () => {
  const runHook = (profile) =>
    runCommand(`npm() { return 1; }; ${scripts['eas-build-post-install']}`, {
      env: { EAS_BUILD_PROFILE: profile },
    });

  it('fails a production build', async () => {
    await expect(runHook('production')).rejects.toMatchObject({ code: 1 });
  });

  it('does not affect a preview build', async () => {
    await expect(runHook('preview')).resolves.toMatchObject({ stderr: '' });
  });
});
