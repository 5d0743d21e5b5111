import { File } from 'expo-file-system';
import { deviceFileStore } from './deviceFileStore';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    constructor(directory, filename) {
      this.uri = `${directory}/${filename}`;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create() {
      mockFiles.set(this.uri, '');
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
    async text() {
      return mockFiles.get(this.uri);
    }
    delete() {
      mockFiles.delete(this.uri);
    }
    moveSync(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
  },
}));

beforeEach(() => mockFiles.clear());

it('reads null for a missing file', async () => {
  expect(await deviceFileStore.readText('feed.json')).toBeNull();
});

it('replaces an existing file', async () => {
  await deviceFileStore.writeFile('feed.json', 'first');

  await deviceFileStore.writeFile('feed.json', 'second');

  expect(await deviceFileStore.readText('feed.json')).toBe('second');
});

it('leaves only the previous file when a write fails', async () => {
  await deviceFileStore.writeFile('feed.json', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(deviceFileStore.writeFile('feed.json', 'second')).rejects.toThrow('ENOSPC');

  expect([...mockFiles]).toEqual([['documents/feed.json', 'first']]);
});
