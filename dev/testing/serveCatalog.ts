import { encodeCatalog } from '../../src/services/catalog/catalogFormat';
import { createCatalog } from '../../src/services/catalog/createCatalog';
import { CATALOG_LENGTH_HEADER, CATALOG_PATH } from '../../src/services/historic/catalogApi';
import type { Quake } from '../../src/types/quake';
import type { FakeServices } from '../createFakeServices';

type Bytes = Uint8Array<ArrayBuffer>;

/** Answers the catalog download with `quakes`. `transformBody` can damage the transfer. */
export function serveCatalog(
  { network, computeSha256 }: FakeServices,
  quakes: Quake[],
  transformBody = (bytes: Bytes): Bytes | ReadableStream => bytes,
): void {
  const etag = `"${quakes.map((quake) => quake.id).join()}"`;
  network.addRoute(CATALOG_PATH, async ({ init }) => {
    if (new Headers(init.headers).get('If-None-Match') === etag) {
      return new Response(null, { status: 304 });
    }
    const bytes = await encodeCatalog(createCatalog(quakes, 'download'), computeSha256);
    const headers = { ETag: etag, [CATALOG_LENGTH_HEADER]: String(bytes.length) };
    return new Response(transformBody(bytes), { headers });
  });
}
