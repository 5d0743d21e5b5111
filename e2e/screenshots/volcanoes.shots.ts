import type { Page } from '@playwright/test';
import { createNotice, createStatusReport } from '../../dev/factories/createObservatoryReports';
import { E2E_URLS } from '../../dev/testing/e2eUrls';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/services/time/durations';
import type { TiltReport } from '../../src/types/observatory';
import { setAirplaneMode } from '../support/network';
import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

const { serverUrl } = E2E_URLS;

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function goBack(page: Page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

async function serveEruptionStatus(page: Page) {
  const eruptionReport = createStatusReport([
    createNotice({ published: Date.now() - 2 * DAY_MS }),
    createNotice({ phase: 'unknown', sentence: 'Both vents glowed overnight.' }),
    createNotice({
      volcano: 'maunaLoa',
      title: 'Mauna Loa activity notice',
      alertLevel: 'warning',
      colorCode: 'red',
      phase: 'fountaining',
      sentence: 'Fountains are feeding lava flows high on the Northeast Rift Zone.',
      published: Date.now() - 12 * MINUTE_MS,
    }),
  ]);
  await page.route(`${serverUrl}/status`, (route) => route.fulfill({ json: eruptionReport }));
}

defineScreenshots('volcano warning', async (page, captureScreen) => {
  await serveEruptionStatus(page);
  await page.goto('/');
  await page.getByRole('button', { name: /^Mauna Loa is at warning/ }).waitFor();
  await page.getByRole('button', { name: /^Summit tilt: .* microradians/ }).waitFor();
  await captureScreen('dashboard-warning');
});

defineScreenshots('volcanoes', async (page, captureScreen) => {
  await page.goto('/');
  await page
    .getByRole('button', { name: /^Summit tilt: .* microradians/ })
    .scrollIntoViewIfNeeded();
  await captureScreen('dashboard-observatory');
  await page.getByRole('button', { name: /^Kīlauea (daily update|activity notice)/ }).click();
  await page.getByRole('article').waitFor();
  await captureScreen('notice');
  await goBack(page);
  await page.getByRole('tab', { name: 'Volcanoes' }).click();
  await page.getByText(/quakes in 7 days/).waitFor();
  await captureScreen('volcanoes-status');
  await page.getByText('tsunami.gov').scrollIntoViewIfNeeded();
  await captureScreen('volcanoes-status-scrolled');
  await page.getByRole('button', { name: /^Kīlauea, / }).click();
  await page.getByRole('button', { name: 'All cams' }).waitFor();
  await captureScreen('volcano-detail');
  await page.getByRole('button', { name: 'Eruption history' }).scrollIntoViewIfNeeded();
  await captureScreen('volcano-detail-scrolled');
  await goBack(page);
  await selectOption(page, 'Tilt');
  await captureScreen('volcanoes-tilt');
  await selectOption(page, '7 d');
  await page.getByRole('img', { name: /^Chart of summit tilt/ }).hover();
  await page.mouse.down();
  await captureScreen('volcanoes-tilt-touched');
  await page.mouse.up();
  await selectOption(page, 'News');
  await captureScreen('volcanoes-news');
  await selectOption(page, 'Cams');
  await captureScreen('volcanoes-cams');
  await page.getByText(/^Stale/).scrollIntoViewIfNeeded();
  await captureScreen('volcanoes-cams-stale');
  await page.getByRole('button', { name: /^Kīlauea caldera camera/ }).click();
  await page.getByText(/^Captured/).waitFor();
  await captureScreen('camera');
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen('camera-zoomed');
});

defineStateScreenshots('observatory states', async (page, captureScreen) => {
  await page.route(`${serverUrl}/status`, () => undefined);
  await page.route(`${serverUrl}/cameras`, (route) => route.abort());
  await page.goto('/volcanoes');
  await page.getByLabel('Loading volcano status').waitFor();
  await captureScreen('volcanoes-loading');
  await selectOption(page, 'Cams');
  await page.getByText('Couldn’t load the cameras').waitFor();
  await captureScreen('volcanoes-error');

  await serveEruptionStatus(page);
  await page.route(`${serverUrl}/tilt`, async (route) => {
    const report: TiltReport = await (await page.request.get(`${serverUrl}/tilt`)).json();
    const plots = report.plots.map((plot) => ({
      ...plot,
      isRejected: plot.id === 'month',
      samples: plot.samples.filter(({ time }) => time < Date.now() - 3 * HOUR_MS),
    }));
    await route.fulfill({ json: { ...report, plots } });
  });
  await page.goto('/volcanoes');
  await page.getByRole('img', { name: /^Map of Mauna Loa: \d+/ }).waitFor();
  await captureScreen('volcanoes-eruption');
  await selectOption(page, 'Tilt');
  await page.getByText('Values unavailable').waitFor();
  await captureScreen('volcanoes-tilt-rejected');
  await selectOption(page, '7 d');
  await setAirplaneMode(page, true);
  await captureScreen('volcanoes-tilt-offline');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^Summit tilt/ }).scrollIntoViewIfNeeded();
  await captureScreen('dashboard-observatory-offline');
});

defineStateScreenshots('submarine volcano', async (page, captureScreen) => {
  await page.goto('/volcanoes/kamaehuakanaloa');
  await page.getByText(/^\d+ quakes? in 7 days/).waitFor();
  await captureScreen('volcano-detail-submarine');
});

defineScreenshots('feedback', async (page, captureScreen) => {
  async function sendMessage(message: string) {
    await page.getByRole('textbox', { name: 'Message' }).fill(message);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
  }
  await page.goto('/feedback');
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  await captureScreen('feedback');
  await sendMessage('Could the tilt chart also show the last two days?');
  await page.getByText('Sent', { exact: true }).waitFor();
  await setAirplaneMode(page, true);
  await selectOption(page, 'Addition');
  await sendMessage('Please add the vog forecast for Kona.');
  await page.getByText('Queued').waitFor();
  await sendMessage('Mahalo');
  await captureScreen('feedback-states');
});
