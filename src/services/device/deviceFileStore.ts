import { File, Paths } from 'expo-file-system';
import type { FileStore } from '../../types/storage';

function getFile(filename: string): File {
  return new File(Paths.document, filename);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const deviceFileStore: FileStore = {
  async readText(filename) {
    const file = getFile(filename);
    return file.exists ? file.text() : null;
  },

  async readBytes(filename) {
    const file = getFile(filename);
    return file.exists ? file.bytes() : null;
  },

  async writeFile(filename, content) {
    // Synchronous calls keep two writes of one file from interleaving.
    const temporaryFile = getFile(`${filename}.tmp`);
    try {
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(content);
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
    temporaryFile.moveSync(getFile(filename), { overwrite: true });
  },

  async deleteFile(filename) {
    deleteIfPresent(getFile(filename));
  },
};
