import { readDeviceBundledCatalog } from './readDeviceBundledCatalog';

const mockDownloadAsset = jest.fn();
const mockFiles = new Map([['file:///cache/catalog.db', Uint8Array.of(1, 2)]]);

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => mockFiles.get(uri) })),
}));

it('reads the local copy of the asset', async () => {
  mockDownloadAsset.mockResolvedValue({ localUri: 'file:///cache/catalog.db' });

  expect(await readDeviceBundledCatalog()).toEqual(Uint8Array.of(1, 2));
});

it('rejects if the asset has no local copy', async () => {
  mockDownloadAsset.mockResolvedValue({ localUri: null, name: 'catalog' });

  await expect(readDeviceBundledCatalog()).rejects.toThrow('Asset catalog has no localUri');
});
