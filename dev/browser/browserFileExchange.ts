import type { FileExchange } from '../../src/types/fileExchange';
import { createPickedFile } from '../FakeFileExchange';

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The file dialog stands in for the picker, and a download for the share sheet. */
export const browserFileExchange: FileExchange = {
  async pickFile() {
    const file = await openFileDialog();
    return file ? createPickedFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
  },

  createSharedFile(filename) {
    const chunks: string[] = [];
    return {
      appendText: (text) => chunks.push(text),
      async openShareSheet(mimeType) {
        const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: filename }).click();
        URL.revokeObjectURL(href);
      },
    };
  },
};
