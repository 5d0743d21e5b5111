import type { NetworkMonitor } from '../src/types/services';

export interface FakeRequest {
  path: string;
  url: URL;
  init: RequestInit;
}

type RequestHandler = (request: FakeRequest) => Response | Promise<Response>;

/** Connectivity and HTTP in memory. A path without a handler gets status 503. */
export class FakeNetwork implements NetworkMonitor {
  readonly requests: FakeRequest[] = [];
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly routes: { pathPrefix: string; handleRequest: RequestHandler }[] = [];

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /** The route added last takes precedence. */
  addRoute(pathPrefix: string, handleRequest: RequestHandler): void {
    this.routes.unshift({ pathPrefix, handleRequest });
  }

  async fetch(urlText: string, init: RequestInit = {}): Promise<Response> {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const url = new URL(urlText);
    const request = { path: url.pathname, url, init };
    this.requests.push(request);
    const route = this.routes.find(({ pathPrefix }) => request.path.startsWith(pathPrefix));
    return route ? route.handleRequest(request) : new Response(null, { status: 503 });
  }
}
