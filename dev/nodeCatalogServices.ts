import type { AppServices } from '../src/types/services';

/**
 * The calls are synchronous, so that they complete under Jest's fake timers. The modules are not
 * imported, because the browser entry bundles this file with the other fakes.
 */
export const nodeCatalogServices: Pick<AppServices, 'readBundledCatalog' | 'computeSha256'> = {
  async readBundledCatalog() {
    return process.getBuiltinModule('node:fs').readFileSync('assets/catalog/hawaii-since-1900.db');
  },

  async computeSha256(bytes) {
    const hash = process.getBuiltinModule('node:crypto').createHash('sha256');
    return new Uint8Array(hash.update(bytes).digest()).buffer;
  },
};
