import type { FileExchange, PickedFile, SharedFile } from '../src/types/fileExchange';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  let offset = 0;
  return {
    name,
    byteCount: bytes.length,
    readBytes(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
    closeFile: () => undefined,
  };
}

export class FakeFileExchange implements FileExchange {
  /** What the user chooses in the picker; null closes it. */
  nextPickedFile: PickedFile | null = null;
  readonly sharedFiles: { filename: string; mimeType: string; text: string }[] = [];

  async pickFile(): Promise<PickedFile | null> {
    return this.nextPickedFile;
  }

  createSharedFile(filename: string): SharedFile {
    const chunks: string[] = [];
    return {
      appendText: (text) => chunks.push(text),
      openShareSheet: async (mimeType) => {
        this.sharedFiles.push({ filename, mimeType, text: chunks.join('') });
      },
    };
  }
}
