import type { TextColumn, TextColumnName } from '../../types/catalog';
import { ensureCapacity } from './ensureCapacity';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** The values of a small dictionary repeat across rows, so each is decoded once. */
const MAX_CACHED_DICTIONARY_SIZE = 10_000;
/** A Map rehashes all of its entries when it grows, which would block at the size of a catalog. */
const MAX_MAP_SIZE = 65_536;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });
const valueCache = new WeakMap<TextColumn, (string | undefined)[]>();

interface DictionaryBuilder {
  hasValue(value: string): boolean;
  /** Returns the code of `value`, which is added if it is new. */
  encodeValue(value: string): number;
  /** Ends the builder's use, and frees its strings so that later garbage collections are short. */
  finishDictionary(): Omit<TextColumn, 'codes'>;
}

export function createDictionaryBuilder(): DictionaryBuilder {
  let codeByValue = new Map<string, number>();
  let fullMaps: Map<string, number>[] = [];
  let size = 0;
  let offsets = new Uint32Array(1);
  let bytes = new Uint8Array(0);

  function findInFullMaps(value: string): number | undefined {
    return fullMaps.find((map) => map.has(value))?.get(value);
  }

  function addValue(value: string): number {
    if (codeByValue.size === MAX_MAP_SIZE) {
      fullMaps.push(codeByValue);
      codeByValue = new Map();
    }
    const code = size++;
    const start = offsets[code];
    bytes = ensureCapacity(bytes, start + value.length * MAX_UTF8_BYTES_PER_CODE_UNIT, Uint8Array);
    offsets = ensureCapacity(offsets, code + 2, Uint32Array);
    offsets[code + 1] = start + textEncoder.encodeInto(value, bytes.subarray(start)).written;
    codeByValue.set(value, code);
    return code;
  }

  return {
    hasValue: (value) => codeByValue.has(value) || findInFullMaps(value) !== undefined,
    encodeValue: (value) => codeByValue.get(value) ?? findInFullMaps(value) ?? addValue(value),
    finishDictionary() {
      codeByValue.clear();
      fullMaps = [];
      return { offsets: offsets.slice(0, size + 1), bytes: bytes.slice(0, offsets[size]) };
    },
  };
}

/** Calls `createValue` for each text column. The order is a part of the catalog file format. */
export function mapTextColumns<Value>(
  createValue: (columnName: TextColumnName) => Value,
): Record<TextColumnName, Value> {
  return {
    id: createValue('id'),
    aliases: createValue('aliases'),
    placeOffset: createValue('placeOffset'),
    placeName: createValue('placeName'),
    urlTemplate: createValue('urlTemplate'),
    magType: createValue('magType'),
    type: createValue('type'),
    status: createValue('status'),
  };
}

export const TEXT_COLUMN_NAMES = Object.values(mapTextColumns((columnName) => columnName));

export function getDictionarySize({ offsets }: TextColumn): number {
  return offsets.length - 1;
}

export function decodeValue({ offsets, bytes }: TextColumn, code: number): string {
  return textDecoder.decode(bytes.subarray(offsets[code], offsets[code + 1]));
}

export function getRowText(column: TextColumn, rowIndex: number): string {
  const code = column.codes[rowIndex];
  const dictionarySize = getDictionarySize(column);
  if (dictionarySize > MAX_CACHED_DICTIONARY_SIZE) return decodeValue(column, code);
  let values = valueCache.get(column);
  if (!values) {
    values = new Array<string | undefined>(dictionarySize);
    valueCache.set(column, values);
  }
  return (values[code] ??= decodeValue(column, code));
}
