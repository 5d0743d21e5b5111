import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { SECOND_MS } from '../../../src/services/time/durations';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface Http2Response {
  status: number;
  /** 0 without a Retry-After header in seconds. */
  retryAfterMs: number;
  /** The parsed JSON body, or null if the body is not JSON. */
  body: unknown;
}

type PostJson = (
  path: string,
  headers: OutgoingHttpHeaders,
  body: object,
) => Promise<Http2Response>;

function parseBody(text: string): unknown {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch {
    return null;
  }
}

/** The returned function multiplexes its requests on one connection, and reconnects as needed. */
export function createHttp2Client(origin: string): PostJson {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      currentSession = connect(origin);
      // Each open stream reports the same error to its own caller.
      currentSession.on('error', () => undefined).unref();
    }
    return currentSession;
  }

  return (path, headers, body) =>
    new Promise((resolve, reject) => {
      const session = getSession();
      const stream = session.request({
        ':method': 'POST',
        ':path': path,
        'content-type': 'application/json',
        ...headers,
      });
      // A connection that a middlebox has dropped fails in no other way.
      const timer = setTimeout(() => session.destroy(), REQUEST_TIMEOUT_MS);
      let head: Omit<Http2Response, 'body'> | undefined;
      let text = '';
      stream.on('response', (responseHeaders) => {
        const retryAfterMs = (Number(responseHeaders['retry-after']) || 0) * SECOND_MS;
        head = { status: Number(responseHeaders[':status']), retryAfterMs };
      });
      stream.setEncoding('utf8').on('data', (chunk: string) => (text += chunk));
      stream.on('error', reject).on('close', () => {
        clearTimeout(timer);
        if (head) resolve({ ...head, body: parseBody(text) });
        else reject(new Error(`${origin} closed the stream without a response`));
      });
      stream.end(JSON.stringify(body));
    });
}
