import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../../types/fileExchange';

/** Where expo-document-picker puts its copies on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'exports';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const deviceFileExchange: FileExchange = {
  async pickFile() {
    // A copy remains if the app was closed during an import.
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // There is no type filter, because file providers report no consistent type for .geojson.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    let handle: FileHandle | undefined;
    return {
      name,
      byteCount: file.size,
      readBytes(maxByteCount) {
        handle ??= file.open(FileMode.ReadOnly);
        return handle.readBytes(maxByteCount);
      },
      closeFile() {
        handle?.close();
        if (file.exists) file.delete();
      },
    };
  },

  createSharedFile(filename) {
    // The receiving app can read a file after the sheet closes, so it stays until the next export.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, filename);
    file.create({ intermediates: true });
    const textEncoder = new TextEncoder();
    return {
      appendText(text) {
        // With storage full on iOS, a handle throws, whereas `file.write` with `append` crashes.
        const handle = file.open(FileMode.Append);
        try {
          handle.writeBytes(textEncoder.encode(text));
        } finally {
          handle.close();
        }
      },
      openShareSheet: (mimeType) => shareAsync(file.uri, { mimeType }),
    };
  },
};
