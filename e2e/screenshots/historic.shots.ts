import type { Page } from '@playwright/test';
import { simulateQuakes } from '../../dev/factories/simulateQuakes';
import { createUsgsFeature } from '../../dev/providers/usgs/createUsgsFeature';
import type { AppServices } from '../../src/types/services';
import { loadQuakeFile, pickQuakeFile } from '../support/loadQuakeFile';
import { setAirplaneMode } from '../support/network';
import { grantLifetimeAccess, lapseAccess } from '../support/paidAccess';
import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

declare const olaiServices: AppServices;

function createInputFile(name: string, features: object[]) {
  const buffer = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  return { name, mimeType: 'application/geo+json', buffer };
}

const FIELD_FILE = createInputFile(
  'simulated-field-season.geojson',
  simulateQuakes(900)
    .map((quake, index) => (index % 75 === 0 ? { ...quake, mag: null } : quake))
    .map((quake, index) => (index % 200 === 1 ? { ...quake, depthKm: null } : quake))
    .map(createUsgsFeature),
);

/** Makes the next picked file slow down to one byte per read after 31.4 MB. */
function installSlowFile(page: Page) {
  return page.evaluate(() => {
    const encodeText = (text: string) => new TextEncoder().encode(text);
    const chunks = [
      encodeText('{"features":['),
      ...new Array(314).fill(encodeText(`${' '.repeat(99_997)}{},`)),
    ];
    olaiServices.fileExchange.pickFile = async () => ({
      name: 'kilauea-2018.geojson',
      byteCount: 50_200_000,
      readBytes() {
        const endTime = performance.now() + 2;
        while (performance.now() < endTime);
        return chunks.shift() ?? encodeText(' ');
      },
      closeFile: () => undefined,
    });
  });
}

defineScreenshots('historic sources', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await page.goto('/source');
  await page.getByText(/quakes, 19\d\d–/).waitFor();
  await captureScreen('data-source');
  await pickQuakeFile(page, FIELD_FILE);
  await page.getByText(/^Loaded/).waitFor();
  await captureScreen('data-source-imported');
  await page.getByRole('radio', { name: /^Download larger file/ }).click();
  await page.getByText(/^Loaded .* 19\d\d–/).waitFor();
  await page.getByText('Load from file').scrollIntoViewIfNeeded();
  await captureScreen('data-source-saved');
  await page.getByRole('button', { name: 'View earthquakes' }).click();
  await captureScreen('dashboard-historic');
  await page.getByRole('button', { name: /^Time range/ }).click();
  await page.getByRole('radio', { name: 'Kīlauea 2018' }).click();
  await captureScreen('filter-historic');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^See all/ }).click();
  await page.getByRole('button', { name: 'Export earthquakes' }).click();
  await captureScreen('export');
});

defineStateScreenshots('historic source states', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await page.goto('/source');
  await pickQuakeFile(page, createInputFile('notes.txt', []));
  await captureScreen('data-source-wrong-type');
  const timelessFeature = {
    geometry: { type: 'Point', coordinates: [-155, 19] },
    properties: { mag: 3 },
  };
  await pickQuakeFile(page, createInputFile('years.json', new Array(40).fill(timelessFeature)));
  await captureScreen('data-source-no-quakes');
  await pickQuakeFile(page, FIELD_FILE);
  await page.getByText(/^Loaded/).waitFor();
  await installSlowFile(page);
  await page.getByRole('button', { name: /^Load from file/ }).click();
  await page.getByText(/^Reading 31/).waitFor();
  await captureScreen('data-source-reading');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen('data-source-delete');
  await setAirplaneMode(page, true);
  await page.getByRole('radio', { name: /^Download larger file/ }).click();
  await page.getByText('The download didn’t finish').waitFor();
  await captureScreen('data-source-download-failed');
  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Data source/ }).click();
  await lapseAccess(page);
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
  await captureScreen('data-source-locked');
});

defineStateScreenshots('export states', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await loadQuakeFile(page, FIELD_FILE);
  const shareSheet = await page.evaluateHandle(() => {
    const result = Promise.withResolvers<void>();
    olaiServices.fileExchange.createSharedFile = () => ({
      appendText: () => undefined,
      openShareSheet: () => result.promise,
    });
    return result;
  });
  await page.getByRole('button', { name: /^See all/ }).click();
  await page.getByRole('button', { name: 'Export earthquakes' }).click();
  await page.getByRole('button', { name: /^CSV/ }).click();
  await captureScreen('export-writing');
  await shareSheet.evaluate((result) => result.reject(new Error('ENOSPC')));
  await captureScreen('export-failed');
});
