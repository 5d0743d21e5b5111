import { getDevUrls } from '../devUrls';

export const E2E_PORT = Number(process.env.E2E_PORT ?? 8181);

export const E2E_URLS = getDevUrls('localhost', E2E_PORT);
