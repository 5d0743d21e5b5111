import type { Fetch } from '../../types/services';

const DEFAULT_TIMEOUT_MS = 20_000;

export class HttpError extends Error {
  readonly status: number;

  constructor(url: string, status: number) {
    super(`${new URL(url).host} responded with HTTP status ${status}`);
    this.status = status;
  }
}

export interface RequestOptions extends RequestInit {
  /** Covers the response body too. */
  timeoutMs?: number;
}

/** Rejects on a network failure, on timeout, and with `HttpError` for a status of 400 or more. */
export async function fetchResponse(
  fetch: Fetch,
  url: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...init }: RequestOptions = {},
): Promise<Response> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, {
    ...init,
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
  });
  if (response.status >= 400) throw new HttpError(url, response.status);
  return response;
}
