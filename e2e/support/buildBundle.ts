import { E2E_URLS } from '../../dev/testing/e2eUrls';

/** Requests the bundle once, so that its first build counts against no test's timeout. */
export default async function buildBundle() {
  const html = await (await fetch(E2E_URLS.appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1].replaceAll('&amp;', '&');
  await (await fetch(E2E_URLS.appUrl + bundlePath)).arrayBuffer();
}
