import type { Page } from '@playwright/test';
import { createFeedBody, SUMMARY_PATH } from '../../dev/providers/usgs/createFeedBody';
import { E2E_URLS } from '../../dev/testing/e2eUrls';
import { parseFeedId } from '../../src/services/quakes/parseFeed';
import type { Quake } from '../../src/types/quake';

export const FEED_URL_PATTERN = `**${SUMMARY_PATH}/*`;

/** Cuts the page off from the providers and the server, but not from its own bundle. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  for (const origin of [E2E_URLS.providersUrl, E2E_URLS.serverUrl]) {
    if (isEnabled) await page.route(`${origin}/**`, (route) => route.abort());
    else await page.unroute(`${origin}/**`);
  }
  function applyOnlineState(isOnline: boolean) {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  }
  await page.addInitScript(applyOnlineState, !isEnabled);
  await page.evaluate(applyOnlineState, !isEnabled);
}

/** Answers this page's feed requests from `quakes` instead of the mock USGS server. */
export async function routeQuakes(page: Page, quakes: Quake[]) {
  await page.route(FEED_URL_PATTERN, (route) => {
    const feedId = parseFeedId(route.request().url())!;
    return route.fulfill({ json: createFeedBody(feedId, quakes, Date.now()) });
  });
}
