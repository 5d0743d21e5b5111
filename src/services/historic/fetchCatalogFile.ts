import { z } from 'zod';
import type { LoadOptions } from '../../types/dataSource';
import type { AppServices } from '../../types/services';
import { fetchResponse } from '../http/fetchResponse';
import { HOUR_MS, SECOND_MS } from '../time/durations';
import { CATALOG_LENGTH_HEADER, CATALOG_PATH } from './catalogApi';

const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_CATALOG_BYTES = 200_000_000;

const lengthSchema = z.coerce.number().int().positive().max(MAX_CATALOG_BYTES);

async function readBody(
  response: Response,
  onProgress: LoadOptions['onProgress'],
): Promise<Uint8Array> {
  const totalBytes = lengthSchema.parse(response.headers.get(CATALOG_LENGTH_HEADER));
  if (response.body === null) throw new Error(`The response from ${CATALOG_PATH} has no body`);
  const reader = response.body.getReader();
  const bytes = new Uint8Array(totalBytes);
  let loadedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes.set(chunk.value, loadedBytes);
    loadedBytes += chunk.value.length;
    onProgress({ stage: 'reading', loadedBytes, totalBytes });
  }
  if (loadedBytes < totalBytes) {
    throw new Error(`The response ended after ${loadedBytes} of ${totalBytes} bytes`);
  }
  return bytes;
}

/** Downloads the server's catalog file. Resolves to null if its ETag is still `cachedEtag`. */
export async function fetchCatalogFile(
  { fetch, config }: AppServices,
  cachedEtag: string | null,
  { signal, onProgress }: LoadOptions,
): Promise<{ bytes: Uint8Array; etag: string | null } | null> {
  const idleController = new AbortController();
  const abortRequest = (): void => idleController.abort();
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  try {
    const response = await fetchResponse(fetch, config.serverUrl + CATALOG_PATH, {
      headers: cachedEtag === null ? {} : { 'If-None-Match': cachedEtag },
      signal: AbortSignal.any([signal, idleController.signal]),
      timeoutMs: HOUR_MS,
    });
    if (response.status === 304) return null;
    const bytes = await readBody(response, (progress) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      onProgress(progress);
    });
    return { bytes, etag: response.headers.get('ETag') };
  } finally {
    clearTimeout(idleTimer);
  }
}
