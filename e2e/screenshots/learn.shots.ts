import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

defineScreenshots('learn', async (page, captureScreen) => {
  await page.goto('/faq');
  await page.getByRole('heading', { name: 'What to do now' }).waitFor();
  await captureScreen('faq');
  await page.getByRole('searchbox').fill('pahala deep');
  await page.getByText(/top answers$/).waitFor();
  await captureScreen('faq-search');
  await page.getByRole('button', { name: /deep earthquakes under Pāhala/ }).click();
  await captureScreen('faq-answer');
  await page.getByRole('button', { name: /and their sources$/ }).click();
  await captureScreen('faq-category');
  await page.goto('/timeline');
  await page.getByText('Halemaʻumaʻu fountains').waitFor();
  await captureScreen('timeline');
});

defineStateScreenshots('learn FAQ states', async (page, captureScreen) => {
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.goto('/faq/answer/0');
  await page.getByText('That page isn’t here').waitFor();
  await captureScreen('faq-not-found');
  await page.getByRole('button', { name: 'Browse all questions' }).click();
  for (const hazard of ['Earthquake', 'Tsunami', 'Eruption', 'Vog']) {
    await page.getByRole('button', { name: `${hazard}:` }).click();
    await captureScreen(`faq-guide-${hazard.toLowerCase()}`);
    await goBack();
  }
  await page.getByRole('button', { name: /^Hualālai/ }).click();
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await captureScreen('faq-sources');
  await goBack();
  await page.getByRole('searchbox').fill('xylophone');
  await page.getByText('No answers found').waitFor();
  await captureScreen('faq-search-empty');
});

defineStateScreenshots('learn timeline states', async (page, captureScreen) => {
  await page.goto('/timeline?volcanoId=kamaehuakanaloa');
  await page.getByText('Pele’s Pit').waitFor();
  await captureScreen('timeline-uncertain');
  await page.getByRole('radio', { name: 'Mauna Kea' }).click();
  await captureScreen('timeline-prehistoric');
  await page.getByRole('radio', { name: 'Kīlauea' }).click();
  await page.getByRole('button', { name: 'Filter by type and period' }).click();
  await page.getByRole('radio', { name: 'Rift zone or flank' }).click();
  await page.getByRole('radio', { name: '1950–1999' }).click();
  await captureScreen('timeline-filter');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen('timeline-filtered');
  await page.getByRole('radio', { name: 'Hualālai' }).click();
  await captureScreen('timeline-empty');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByText(/^Written records begin/).scrollIntoViewIfNeeded();
  await captureScreen('timeline-sources');
});
