import type { FileStore } from '../../src/types/storage';

const CACHE_NAME = 'olai-files';

async function findFile(filename: string): Promise<Response | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return cache.match(`/${filename}`);
}

/** Stores files with the Cache API, whose writes are atomic. */
export const browserFileStore: FileStore = {
  async readText(filename) {
    const file = await findFile(filename);
    return file ? file.text() : null;
  },

  async readBytes(filename) {
    const file = await findFile(filename);
    return file ? new Uint8Array(await file.arrayBuffer()) : null;
  },

  async writeFile(filename, content) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${filename}`, new Response(content.slice()));
  },

  async deleteFile(filename) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${filename}`);
  },
};
