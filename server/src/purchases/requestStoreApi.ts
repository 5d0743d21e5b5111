const REQUEST_TIMEOUT_MS = 6000;

/** Resolves for any HTTP status, because the stores explain a rejected receipt in the body. */
export function requestStoreApi(
  url: string,
  bearerToken: string,
  method: 'GET' | 'POST' = 'GET',
): Promise<Response> {
  return fetch(url, {
    method,
    headers: { Authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}
