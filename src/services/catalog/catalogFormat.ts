import type { QuakeCatalog } from '../../types/catalog';
import type { ComputeSha256 } from '../../types/digest';
import type { SlicedTask } from '../../types/slicedTask';
import { runTaskInSlices } from '../scheduling/slicedTasks';
import { mapTextColumns, TEXT_COLUMN_NAMES } from './textColumn';

// docs/catalog.md describes the layout.

/** `OLAI` in ASCII, as a little-endian integer. */
const MAGIC_NUMBER = 0x49414c4f;
const FORMAT_VERSION = 1;
const HEADER_BYTES = 8;
/** Sections start at multiples of this, so that a Float64Array can view them without a copy. */
const ALIGNMENT_BYTES = 8;
const DIGEST_BYTES = 32;

export class CatalogFormatError extends Error {}

interface TypedArrayConstructor<Values> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Values;
  BYTES_PER_ELEMENT: number;
}

/** Returns the size of a section: its length prefix, its content and its padding. */
function getSectionSize(contentByteCount: number): number {
  return ALIGNMENT_BYTES * (1 + Math.ceil(contentByteCount / ALIGNMENT_BYTES));
}

function listSections({ text, ...catalog }: QuakeCatalog): ArrayBufferView[] {
  return [
    catalog.times,
    catalog.updatedTimes,
    catalog.lats,
    catalog.lons,
    catalog.depthsKm,
    catalog.magnitudes,
    ...TEXT_COLUMN_NAMES.flatMap((name) => [
      text[name].codes,
      text[name].offsets,
      text[name].bytes,
    ]),
  ];
}

/** Returns the whole file, with zeros in place of the digest. */
function* writeSections(sections: ArrayBufferView[]): SlicedTask<Uint8Array<ArrayBuffer>> {
  const bodySize = sections.reduce((size, section) => size + getSectionSize(section.byteLength), 0);
  const bytes = new Uint8Array(HEADER_BYTES + bodySize + DIGEST_BYTES);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, MAGIC_NUMBER, true);
  view.setUint32(4, FORMAT_VERSION, true);
  let offset = HEADER_BYTES;
  for (const { buffer, byteOffset, byteLength } of sections) {
    view.setUint32(offset, byteLength, true);
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset + ALIGNMENT_BYTES);
    offset += getSectionSize(byteLength);
    yield;
  }
  return bytes;
}

function readSections(buffer: ArrayBuffer, sourceId: string): QuakeCatalog {
  const view = new DataView(buffer);
  let offset = HEADER_BYTES;

  function readSection<Values>(ArrayType: TypedArrayConstructor<Values>): Values {
    const byteLength = view.getUint32(offset, true);
    const contentOffset = offset + ALIGNMENT_BYTES;
    offset += getSectionSize(byteLength);
    return new ArrayType(buffer, contentOffset, byteLength / ArrayType.BYTES_PER_ELEMENT);
  }

  const times = readSection(Float64Array);
  return {
    sourceId,
    count: times.length,
    times,
    updatedTimes: readSection(Float64Array),
    lats: readSection(Float64Array),
    lons: readSection(Float64Array),
    depthsKm: readSection(Float64Array),
    magnitudes: readSection(Int16Array),
    text: mapTextColumns(() => ({
      codes: readSection(Uint32Array),
      offsets: readSection(Uint32Array),
      bytes: readSection(Uint8Array),
    })),
  };
}

/** Returns a buffer of exactly `bytes`. It copies only a view into a larger buffer. */
function getExactBuffer(bytes: Uint8Array): ArrayBuffer {
  const { buffer } = bytes;
  const isExact = buffer instanceof ArrayBuffer && buffer.byteLength === bytes.length;
  return isExact ? buffer : new Uint8Array(bytes).buffer;
}

export async function encodeCatalog(
  catalog: QuakeCatalog,
  computeSha256: ComputeSha256,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await runTaskInSlices(writeSections(listSections(catalog)));
  const digestOffset = bytes.length - DIGEST_BYTES;
  bytes.set(new Uint8Array(await computeSha256(bytes.subarray(0, digestOffset))), digestOffset);
  return bytes;
}

/** The columns are views into `bytes`. Rejects with `CatalogFormatError` for an invalid file. */
export async function decodeCatalog(
  bytes: Uint8Array,
  sourceId: string,
  computeSha256: ComputeSha256,
): Promise<QuakeCatalog> {
  const buffer = getExactBuffer(bytes);
  const view = new DataView(buffer);
  const digestOffset = bytes.length - DIGEST_BYTES;
  if (digestOffset < HEADER_BYTES || view.getUint32(0, true) !== MAGIC_NUMBER) {
    throw new CatalogFormatError(`bytes (length ${bytes.length}) is not a catalog file`);
  }
  const version = view.getUint32(4, true);
  if (version !== FORMAT_VERSION) {
    throw new CatalogFormatError(`version must be ${FORMAT_VERSION}; received ${version}`);
  }
  const digest = new Uint8Array(await computeSha256(new Uint8Array(buffer, 0, digestOffset)));
  if (digest.some((byte, index) => byte !== bytes[digestOffset + index])) {
    throw new CatalogFormatError('SHA-256 mismatch: the catalog file is corrupt or truncated');
  }
  return readSections(buffer, sourceId);
}
