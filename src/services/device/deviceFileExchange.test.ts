import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { deviceFileExchange } from './deviceFileExchange';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    create() {
      mockFiles.set(this.uri, []);
    }
    open() {
      const unreadBytes = [...mockFiles.get(this.uri)];
      return {
        readBytes: (length) => unreadBytes.splice(0, length),
        writeBytes: (bytes) => mockFiles.get(this.uri).push(...bytes),
        close: () => undefined,
      };
    }
    delete() {
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
  }
  return { Paths: { cache: 'cache' }, FileMode: {}, File: Entry, Directory: Entry };
});

function pickFileWith(bytes) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const uri = 'cache/DocumentPicker/copy.json';
    mockFiles.set(uri, bytes);
    return { canceled: false, assets: [{ name: 'quakes.json', uri }] };
  });
  return deviceFileExchange.pickFile();
}

beforeEach(() => {
  mockFiles.clear();
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

it('resolves to null when the picker is closed', async () => {
  expect(await deviceFileExchange.pickFile()).toBeNull();
});

it('reports the original name and the size of the picked file', async () => {
  expect(await pickFileWith([1, 2, 3])).toMatchObject({ name: 'quakes.json', byteCount: 3 });
});

it('reads the picked file sequentially', async () => {
  const file = await pickFileWith([1, 2, 3]);

  expect([file.readBytes(2), file.readBytes(2)]).toEqual([[1, 2], [3]]);
});

it('deletes the copy of a closed file', async () => {
  const file = await pickFileWith([1]);

  file.closeFile();

  expect(mockFiles.size).toBe(0);
});

it('deletes a copy that an interrupted import left', async () => {
  await pickFileWith([1]);

  await deviceFileExchange.pickFile();

  expect(mockFiles.size).toBe(0);
});

it('shares the appended text as one UTF-8 file', async () => {
  const file = deviceFileExchange.createSharedFile('quakes.csv');
  file.appendText('Pā');
  file.appendText('hala');

  await file.openShareSheet('text/csv');

  const [uri] = shareAsync.mock.lastCall;
  expect(Buffer.from(mockFiles.get(uri)).toString()).toBe('Pāhala');
});

it('deletes the previous export', () => {
  deviceFileExchange.createSharedFile('first.csv');

  deviceFileExchange.createSharedFile('second.csv');

  expect([...mockFiles.keys()]).toEqual(['cache/exports/second.csv']);
});
