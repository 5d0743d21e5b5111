import type { TextColumn } from '../../types/catalog';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function createTextColumn(rowValues: string[]): TextColumn {
  const codeByValue = new Map<string, number>();
  const codes = new Uint32Array(rowValues.length);
  let codeUnitCount = 0;
  rowValues.forEach((value, rowIndex) => {
    let code = codeByValue.get(value);
    if (code === undefined) {
      code = codeByValue.size;
      codeByValue.set(value, code);
      codeUnitCount += value.length;
    }
    codes[rowIndex] = code;
  });

  const offsets = new Uint32Array(codeByValue.size + 1);
  const bytes = new Uint8Array(codeUnitCount * MAX_UTF8_BYTES_PER_CODE_UNIT);
  codeByValue.forEach((code, value) => {
    const { written } = textEncoder.encodeInto(value, bytes.subarray(offsets[code]));
    offsets[code + 1] = offsets[code] + written;
  });
  return { codes, offsets, bytes: bytes.slice(0, offsets[codeByValue.size]) };
}

function decodeValue({ offsets, bytes }: TextColumn, code: number): string {
  return textDecoder.decode(bytes.subarray(offsets[code], offsets[code + 1]));
}

export function getRowText(column: TextColumn, rowIndex: number): string {
  return decodeValue(column, column.codes[rowIndex]);
}

/** Returns the dictionary of `column`, indexed by code. */
export function decodeDictionary(column: TextColumn): string[] {
  return Array.from({ length: column.offsets.length - 1 }, (_, code) => decodeValue(column, code));
}
