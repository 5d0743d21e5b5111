import { createFakeServices } from '../../../dev/createFakeServices';
import { createQuakes } from '../../../dev/factories/createQuake';
import { serveCatalog } from '../../../dev/testing/serveCatalog';
import { CATALOG_PATH } from './catalogApi';
import { downloadCatalog } from './downloadCatalog';
import { CatalogWriteError, openSavedCatalog } from './savedCatalogs';

function runDownload(services, onProgress = () => undefined) {
  return downloadCatalog(services, { signal: new AbortController().signal, onProgress });
}

async function createServicesWithCopy() {
  const services = createFakeServices();
  serveCatalog(services, createQuakes(2));
  await runDownload(services);
  return services;
}

async function readSavedCount(services) {
  return (await openSavedCatalog(services, 'download')).catalog.count;
}

afterEach(() => jest.useRealTimers());

it('reports the received bytes, then the parsing stage', async () => {
  const services = createFakeServices();
  const onProgress = jest.fn();
  serveCatalog(services, createQuakes(2));

  const { source } = await runDownload(services, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'reading', loadedBytes: source.bytes, totalBytes: source.bytes },
    { stage: 'parsing' },
  ]);
});

it('replaces the saved copy with a newer file', async () => {
  const services = await createServicesWithCopy();
  serveCatalog(services, createQuakes(3));

  await runDownload(services);

  expect(await readSavedCount(services)).toBe(3);
  expect(services.fileStore.files.size).toBe(1);
});

it('does not transfer an unchanged file again', async () => {
  const { notes } = await runDownload(await createServicesWithCopy());

  expect(notes).toEqual(['Your copy is already up to date.']);
});

it('transfers an unchanged file again if the saved copy is corrupt', async () => {
  const services = await createServicesWithCopy();
  services.fileStore.files.forEach((bytes) => bytes.fill(0, 100));

  await runDownload(services);

  expect(await readSavedCount(services)).toBe(2);
});

it.each([
  ['interrupted', (bytes) => bytes.slice(0, 100)],
  ['corrupt', (bytes) => bytes.fill(0, 100)],
])('keeps the previous copy when the transfer is %s', async (_fault, transformBody) => {
  const services = await createServicesWithCopy();
  serveCatalog(services, createQuakes(3), transformBody);

  await expect(runDownload(services)).rejects.toThrow();

  expect(await readSavedCount(services)).toBe(2);
});

it.each([
  ['fileStore', 'writeFile'],
  ['keyValueStore', 'setItem'],
])('keeps the previous copy when %s.%s fails', async (storeName, methodName) => {
  const services = await createServicesWithCopy();
  serveCatalog(services, createQuakes(3));
  jest.spyOn(services[storeName], methodName).mockRejectedValue(new Error('ENOSPC'));

  await expect(runDownload(services)).rejects.toThrow(CatalogWriteError);

  expect(await readSavedCount(services)).toBe(2);
});

it('aborts a request that receives nothing for 30 seconds', async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  services.network.addRoute(CATALOG_PATH, () => new Promise(() => undefined));

  void runDownload(services);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(services.network.requests[0].init.signal.aborted).toBe(true);
});
