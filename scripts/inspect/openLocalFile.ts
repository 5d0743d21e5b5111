import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import path from 'node:path';
import type { PickedFile } from '../../src/types/fileExchange';

export function openLocalFile(filePath: string): PickedFile {
  const descriptor = openSync(filePath, 'r');
  return {
    name: path.basename(filePath),
    byteCount: fstatSync(descriptor).size,
    readBytes(maxByteCount) {
      const bytes = new Uint8Array(maxByteCount);
      return bytes.subarray(0, readSync(descriptor, bytes));
    },
    closeFile: () => closeSync(descriptor),
  };
}
