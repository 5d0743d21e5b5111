import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';

test('searches the FAQ after the app is reopened in airplane mode', async ({ page }) => {
  await page.goto('/');
  await setAirplaneMode(page, true);
  await page.goto('/faq');

  await page.getByRole('searchbox').pressSequentially('tsunmai');
  await page.getByRole('button', { name: 'What should I do in a tsunami warning?' }).click();

  await expect(page.getByText(/^Take your household and pets/)).toBeVisible();
});

test('filters the timeline by volcano, type and period', async ({ page }) => {
  await page.goto('/timeline');

  await page.getByRole('radio', { name: 'Kīlauea' }).click();
  await page.getByRole('button', { name: 'Filter by type and period' }).click();
  await page.getByRole('radio', { name: 'Explosive' }).click();
  await page.getByRole('radio', { name: '1900–1949' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText(/^Kīlauea · .* to /)).toHaveText([
    'Kīlauea · May 10 to May 27, 1924',
  ]);
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1194, height: 834 } });

  test('shows an answer beside the search results', async ({ page }) => {
    await page.goto('/faq');
    await page.getByRole('searchbox').fill('loihi');

    await page.getByRole('button', { name: 'What is Kamaʻehuakanaloa?' }).click();

    await expect(page.getByRole('heading', { name: 'What is Kamaʻehuakanaloa?' })).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
});
