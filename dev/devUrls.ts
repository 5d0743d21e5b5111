export const DEFAULT_APP_PORT = 8081;

interface DevUrls {
  appUrl: string;
  serverUrl: string;
  providersUrl: string;
}

/** The server and the mock providers listen on the two ports after the bundler's. */
export function getDevUrls(hostname: string, appPort: number): DevUrls {
  return {
    appUrl: `http://${hostname}:${appPort}`,
    serverUrl: `http://${hostname}:${appPort + 1}`,
    providersUrl: `http://${hostname}:${appPort + 2}`,
  };
}
