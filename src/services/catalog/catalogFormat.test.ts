import fc from 'fast-check';
import { createQuakes } from '../../../dev/factories/createQuake';
import { fileQuakesArbitrary } from '../../../dev/factories/fileQuakesArbitrary';
import { CatalogFormatError, decodeCatalog, encodeCatalog } from './catalogFormat';
import { computeWebSha256 } from './computeWebSha256';
import { createCatalog } from './createCatalog';

const decodeFile = (bytes) => decodeCatalog(bytes, 'file', computeWebSha256);
const createFile = () => encodeCatalog(createCatalog(createQuakes(3), 'file'), computeWebSha256);

it('decodes the catalog that it encoded', async () => {
  await fc.assert(
    fc.asyncProperty(fileQuakesArbitrary, async (quakes) => {
      const catalog = createCatalog(quakes, 'file');

      expect(await decodeFile(await encodeCatalog(catalog, computeWebSha256))).toEqual(catalog);
    }),
    { seed: 1 },
  );
});

it('decodes a file at an unaligned offset of a larger buffer', async () => {
  const paddedBytes = Uint8Array.of(0, ...(await createFile()));

  expect(await decodeFile(paddedBytes.subarray(1))).toMatchObject({ count: 3 });
});

it('detects a change of any byte', async () => {
  const bytes = await createFile();

  for (const changedIndex of bytes.keys()) {
    const corruptBytes = bytes.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte));
    await expect(decodeFile(corruptBytes)).rejects.toBeInstanceOf(CatalogFormatError);
  }
});

it('detects truncation at any length', async () => {
  const bytes = await createFile();

  for (const length of bytes.keys()) {
    await expect(decodeFile(bytes.slice(0, length))).rejects.toBeInstanceOf(CatalogFormatError);
  }
});

it('refuses a later format version', async () => {
  const bytes = await createFile();
  bytes[4] = 2;

  await expect(decodeFile(bytes)).rejects.toThrow('version must be 1; received 2');
});
