import { fetchResponse } from '../../../src/services/http/fetchResponse';

const USER_AGENT = 'Mozilla/5.0 (compatible; Olai)';

/** Sends a GET request, or a POST request if `jsonBody` is given. */
export function fetchFromProvider(url: string, jsonBody?: object): Promise<Response> {
  const headers = { 'User-Agent': USER_AGENT };
  if (!jsonBody) return fetchResponse(fetch, url, { headers });
  return fetchResponse(fetch, url, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(jsonBody),
  });
}
