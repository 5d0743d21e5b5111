import type { Fetch } from '../../types/services';
import { fetchResponse } from './fetchResponse';

/** Posts `body` as JSON. Rejects as `fetchResponse` does. */
export function postJson(
  fetch: Fetch,
  url: string,
  body: object,
  timeoutMs?: number,
): Promise<Response> {
  return fetchResponse(fetch, url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    timeoutMs,
  });
}
