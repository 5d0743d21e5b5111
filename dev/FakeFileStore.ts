import type { FileStore } from '../src/types/storage';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();

  async readText(filename: string): Promise<string | null> {
    const bytes = this.files.get(filename);
    return bytes ? new TextDecoder().decode(bytes) : null;
  }

  async readBytes(filename: string): Promise<Uint8Array | null> {
    return this.files.get(filename)?.slice() ?? null;
  }

  async writeFile(filename: string, content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
    this.files.set(filename, bytes);
  }

  async deleteFile(filename: string): Promise<void> {
    this.files.delete(filename);
  }
}
